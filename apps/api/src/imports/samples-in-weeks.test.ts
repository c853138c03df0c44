import { SPORTS } from '@multisport/shared/records';
import { weekStartOf } from '@multisport/shared/units';
import { indexTraining, weekOf, type FigureId, type View } from '@multisport/shared/weeks';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../testing';
import { HAS_SAMPLES, readSample } from './testing/samples';
import { uploadFile } from './testing/upload-file';

type Totals = Partial<Record<View, Partial<Record<FigureId, number>>>>;

const run = (runDistance: number): Totals => ({
  run: { runDistance },
  hyrox: { runDistance },
  triathlon: { runShare: 1 },
});
const ride = (rideTime: number, avgWatts: number): Totals => ({
  bike: { rideTime, workKj: (rideTime * avgWatts) / 1000 },
  triathlon: { triathlonTime: rideTime, bikeShare: 1 },
});
const swim = (swimDistance: number): Totals => ({
  swim: { swimDistance, swims: 1 },
  triathlon: { swimShare: 1 },
});

/** Every sport's view that a file belongs in, with totals from the samples' own `expected.json` and README. */
const EXPECTED: Record<string, Totals> = {
  'activities/run-10k-garmin-fr15.fit': run(10_011),
  'activities/run-10k-garmin-fr15.tcx': run(10_011),
  'activities/run-garmin-connect.gpx': run(4395),
  'activities/run-laps-garmin-fenix5x.fit': run(5383),
  'activities/run-power-garmin-fr965.fit': run(11_233),
  'activities/run-stryd.fit': run(6754),
  'activities/run-trail-suunto9.fit': run(6458),
  'activities/suunto-movescount.gpx?sport=run': run(8541),
  'activities/multi-track-partly-untimed.gpx?sport=run': run(14_897),
  'activities/ride-indoor-intervals-garmin-edge530.fit': ride(1071, 184),
  'activities/ride-power-garmin-edge810.fit': ride(4700, 276),
  'activities/ride-virtual-zwift.fit': ride(3190, 219),
  'activities/swim-open-water-garmin-fr945.fit': swim(1956),
  'activities/swim-pool-25yd-garmin-fr910xt.fit': swim(1371.6),
  'activities/swim-pool-50m-garmin-fr920xt.fit': swim(1350),
  'activities/swim-pool-50m-garmin-fr920xt.tcx?sport=swim': swim(1350),
  'activities/row-indoor-garmin-vivoactive-hr.fit': { functional: { workouts: 1 } },
  'activities/strength-no-sets-suunto-race2.fit': { all: { time: 4804 }, gym: { hardSets: undefined } },
  'activities/strength-sets-garmin-fr965.fit': { gym: { tonnage: 572 } },
  // Its 17 curls with 5 kg are with a pair of dumbbells, so they count twice.
  'activities/multisport-bike-strength-garmin-fr965.fit': { ...ride(600, 219), gym: { tonnage: 7961 + 85 } },
  'activities/triathlon-garmin-fr945.fit': {
    all: { time: 8928, workouts: 1 },
    swim: { swimDistance: 1505 },
    bike: { rideTime: 4304 },
    run: { runDistance: 9716 },
    hyrox: { runDistance: 9716, offStation: 0 },
    triathlon: { triathlonTime: 8928, bikeShare: 4304 / 8716, bricks: 1 },
  },
  'strength/hevy-kg.csv': { all: { time: 4200 }, gym: { tonnage: 1330, hardSets: 3 } },
  'strength/hevy-lb.csv': { gym: { tonnage: 725.75 } },
  'strength/strong-semicolon.csv': { gym: { tonnage: 825 } },
  'strength/strong-comma.csv?weightUnit=kg': { all: { time: 6720 }, gym: { tonnage: 1525 } },
};

describe.skipIf(!HAS_SAMPLES)('imported samples in the week views', () => {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());

  it.each(Object.entries(EXPECTED))('%s', async (request, expected) => {
    const [name = '', query] = request.split('?');
    const client = await server.signIn();
    const { sessions } = (await uploadFile(client, readSample(name), query)).body;
    const log = indexTraining({ athlete: client.user, sessions });
    const dates = { weekStart: weekStartOf(log.dates[0] ?? ''), today: '2027-01-06' };

    expect(SPORTS.filter((sport) => weekOf(sport, log, dates).done.length > 0)).toEqual(
      SPORTS.filter((sport) => sport in expected),
    );
    for (const [view, totals] of Object.entries(expected)) {
      const figures = weekOf(view as View, log, dates).headlines.flat();
      for (const [id, total] of Object.entries<number | undefined>(totals)) {
        const value = figures.find((figure) => figure.id === id)?.value;
        if (!total) expect(value, id).toBe(total);
        // Work is summed from the power stream, and the expected value is the device's own mean.
        else
          expect(Math.abs((value ?? 0) / total - 1), `${id} is ${value}`).toBeLessThan(
            id === 'workKj' ? 0.05 : 0.01,
          );
      }
    }
  });
});
