import { withoutUnknowns } from '../streams';
import type { Athlete, Sport, Step } from '../records';
import { athleteLoadKg, HYROX_STATIONS } from '../workout';

const HYROX_RUN_M = 1000;

/** What a triathlon or a HYROX that was started empty can go on with. Other sports have no legs. */
export function legChoices(sport: Sport, athlete: Athlete): Step[] {
  if (sport === 'triathlon') {
    const legs = (['swim', 'bike', 'run'] as const).map((leg): Step => ({
      kind: 'interval',
      open: true,
      sport: leg,
    }));
    return [...legs, { kind: 'interval', open: true, role: 'transition' }];
  }
  if (sport !== 'hyrox') return [];
  const stations = HYROX_STATIONS.map(({ exerciseId, distanceM, reps, loadKgBy }): Step => {
    const step: Step = { kind: 'exercise', exerciseId, distanceM, reps };
    return withoutUnknowns({
      ...step,
      loadKg: athleteLoadKg({ ...step, loadKg: loadKgBy?.men, loadKgBy }, athlete),
    });
  });
  return [
    { kind: 'interval', sport: 'run', distanceM: HYROX_RUN_M },
    { kind: 'interval', open: true, role: 'transition' },
    ...stations,
  ];
}
