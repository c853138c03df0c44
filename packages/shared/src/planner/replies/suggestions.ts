import type { Athlete, Sport } from '../../records';

const BY_SPORT: Record<Sport, [workout: string, plan: string]> = {
  gym: ['45 min dumbbell upper body', '8-week strength plan, 3 days a week'],
  run: ['40 min tempo run', 'First half marathon in 12 weeks, 4 days a week'],
  bike: ['1 hour sweet spot ride', 'Train for a 100 km ride in 10 weeks'],
  swim: ['30 min technique swim', '6-week swim plan, 3 days a week'],
  crossfit: ['20 min AMRAP, no equipment', '4-week CrossFit plan, 4 days a week'],
  hyrox: ['1 hour HYROX workout', 'HYROX race in 12 weeks, 5 days a week'],
  functional: ['30 min kettlebell circuit', '4-week functional plan, 3 days a week'],
  triathlon: ['90 min brick', 'Sprint triathlon in 10 weeks, 5 days a week'],
};

/** Things to ask, in this athlete's own sports. */
export function suggestedPrompts({ sports = [] }: Athlete): string[] {
  const [first = 'gym', second = first] = sports;
  return [
    ...new Set([
      BY_SPORT[first][0],
      BY_SPORT[second][0],
      BY_SPORT[first][1],
      'Plan my week',
      'How was my week?',
    ]),
  ];
}
