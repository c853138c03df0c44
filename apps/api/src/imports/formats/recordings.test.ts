import fc from 'fast-check';
import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';
import { describe, expect, it } from 'vitest';
import {
  fitActivity,
  fitOf,
  fitTime,
  fitTotals,
  gpxActivity,
  strongLog,
  tcxActivity,
  type FitMessage,
} from '../testing/files';
import { readBytes } from '../testing/read-bytes';

const START_MS = Date.UTC(2026, 2, 1, 7);
const part = (startSec: number, durationSec: number, mPerSec: number, fitSport?: number) => ({
  startMs: START_MS + startSec * 1000,
  durationSec,
  mPerSec,
  fitSport,
});
const timeAt = (second: number): number => fitTime(START_MS) + second;

describe('a FIT file', () => {
  it('makes a triathlon one Session with legs, and a ride with lifting two', async () => {
    const { drafts } = await readBytes(
      fitActivity(part(0, 100, 1, 5), part(100, 20, 2, 3), part(120, 300, 10, 2)),
    );
    expect(drafts).toHaveLength(1);
    expect(drafts[0]?.session).toMatchObject({
      sport: 'triathlon',
      durationSec: 420,
      distanceM: 3140,
      legs: [{ sport: 'swim', distanceM: 100 }, { sport: 'transition', durationSec: 20 }, { sport: 'bike' }],
      laps: [{ sport: 'swim' }, { role: 'transition', startSec: 100 }, { sport: 'bike', startSec: 120 }],
    });
    expect(drafts[0]?.points.at(-1)).toMatchObject({ t: 420, distanceM: expect.closeTo(3140, -1) });
    expect((await readBytes(fitActivity(part(0, 60, 8, 2), part(90, 60, 0, 10)))).drafts).toHaveLength(2);
  });

  it('reads a yard pool from its lengths', async () => {
    const lengths = [0, 20, 40, 60].map((second): FitMessage => [
      101,
      [2, 'Uint32', timeAt(second)],
      [4, 'Uint32', 20_000],
      [12, 'Enum', 1],
      [7, 'Enum', second < 60 ? 0 : 2],
    ]);
    const mixedLap: FitMessage = [
      19,
      ...fitTotals(part(0, 80, 1.143)),
      [32, 'Uint16', 4],
      [35, 'Uint16', 0],
      [38, 'Enum', 5],
    ];
    const swim: FitMessage = [
      18,
      ...fitTotals(part(0, 80, 1.143)),
      [5, 'Enum', 5],
      [44, 'Uint16', 2286],
      [46, 'Enum', 1],
    ];
    const [draft] = (await readBytes(fitOf([...lengths, mixedLap, swim]))).drafts;
    expect(draft?.session).toMatchObject({
      pool: { length: 25, unit: 'yd' },
      distanceM: 91.44,
      metrics: { lengths: 4 },
      laps: [{ strokeLengths: { freestyle: 3, breaststroke: 1 } }],
    });
    expect(draft?.points.at(-1)).toEqual({ t: 80, distanceM: 91.44 });
  });

  it('reads sets with their rests, and never takes a leg press for a squat', async () => {
    const set = (second: number, variant: number): FitMessage => [
      225,
      [6, 'Uint32', timeAt(second)],
      [3, 'Uint16', 5],
      [4, 'Uint16', 100 * 16],
      [5, 'Uint8', 1],
      [7, 'Uint16', 28],
      [8, 'Uint16', variant],
      [9, 'Uint16', 1],
    ];
    const rest: FitMessage = [225, [6, 'Uint32', timeAt(20)], [0, 'Uint32', 90_000], [5, 'Uint8', 0]];
    const gym: FitMessage = [18, ...fitTotals(part(0, 300, 0)), [5, 'Enum', 10], [6, 'Enum', 20]];
    const [draft] = (await readBytes(fitOf([set(0, 6), rest, set(110, 0), set(200, 55), gym]))).drafts;
    expect(draft?.session).toMatchObject({ sport: 'gym', activityType: 'strength training' });
    expect(draft?.sets).toMatchObject([
      { exerciseName: 'Back squat', reps: 5, loadKg: 100, loadUnit: 'kg', restTakenSec: 90 },
      { exerciseName: 'Leg press' },
      { exerciseName: 'Squat (variant 55)' },
    ]);
  });

  it('takes heart rate from a strap file chained after it, across a turn of its 12-bit clock', async () => {
    const bytes = (number: number, baseType: FitBaseType, ...values: number[]) => ({
      number,
      baseType,
      size: values.length,
      value: Uint8Array.from(values),
    });
    const whole = (number: number, value: number) => ({
      number,
      baseType: FitBaseType.Uint32,
      size: 4,
      value,
    });
    // At 3 s by the strap's clock, then at 0xfff and 0x400 in twelve bits: just before 4 s, and at 5 s.
    const strap = new FitEncoder()
      .writeMessage(132, [whole(253, timeAt(0)), whole(9, 3 * 1024), bytes(6, FitBaseType.Uint8, 90)])
      .writeMessage(132, [bytes(6, FitBaseType.Uint8, 91, 92), bytes(10, FitBaseType.Byte, 0xff, 0x0f, 0x40)])
      .close();
    const [draft] = (await readBytes(Buffer.concat([fitActivity(part(0, 3, 1, 5)), strap]))).drafts;
    expect(draft?.points.map(({ hr }) => hr)).toEqual([90, 91, 92, 92]);
  });

  it('does without a summary that was never written', async () => {
    const records = [0, 10, 20].map((second): FitMessage => [
      20,
      [253, 'Uint32', timeAt(second)],
      [5, 'Uint32', second * 300],
    ]);
    const [draft] = (await readBytes(fitOf([[12, [0, 'Enum', 1]], ...records]))).drafts;
    expect(draft?.session).toMatchObject({ sport: 'run', durationSec: 20, distanceM: 60 });
  });
});

it('measures a GPX within its segments, and counts an untimed one toward distance only', async () => {
  const point = (lat: number, time?: string): string =>
    `<trkpt lat="${lat}" lon="1">${time ? `<time>2026-03-01T${time}</time>` : ''}</trkpt>`;
  const segments = [point(1) + point(1.001), point(2, '07:10:00') + point(2.001, '07:10:20')];
  const [draft] = (
    await readBytes(
      `<gpx><trk><type>9</type><trkseg>${segments.join('</trkseg><trkseg>')}</trkseg></trk></gpx>`,
    )
  ).drafts;
  expect(draft?.session).toMatchObject({
    sport: 'run',
    startAt: '2026-03-01T07:10:00.000Z',
    durationSec: 20,
    distanceM: 222.39,
  });
  expect(draft?.points.map(({ distanceM }) => distanceM)).toEqual([0, 0, 0, 111.2]);
});

it('reads a TCX race with its transition', async () => {
  const lap = (tag: string, minute: number): string =>
    `<${tag} StartTime="2026-03-01T07:0${minute}:00Z"><TotalTimeSeconds>60</TotalTimeSeconds></${tag}>`;
  const race = `<FirstSport><Activity Sport="Biking">${lap('Lap', 0)}</Activity></FirstSport>
    <NextSport>${lap('Transition', 1)}<Activity Sport="Running">${lap('Lap', 2)}</Activity></NextSport>`;
  const { drafts } = await readBytes(
    `<TrainingCenterDatabase><MultiSportSession>${race}</MultiSportSession></TrainingCenterDatabase>`,
  );
  expect(drafts).toMatchObject([
    {
      session: {
        sport: 'triathlon',
        durationSec: 180,
        legs: [{ sport: 'bike' }, { sport: 'transition' }, { sport: 'run' }],
      },
    },
  ]);
});

it('answers any damage to a file with Sessions or a reason, never a crash', async () => {
  const outing = part(0, 4, 3, 1);
  const files = [
    fitActivity(outing),
    gpxActivity(outing, 'run'),
    tcxActivity(outing, 'Running'),
    strongLog(3, ['Squat']),
  ];
  const edits = fc.array(
    fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('09-e.",<')))),
    { minLength: 1, maxLength: 4 },
  );
  const property = fc.asyncProperty(fc.constantFrom(...files), edits, async (file, changes) => {
    const damaged = Buffer.from(file);
    for (const [at, byte] of changes) damaged[at % damaged.length] = byte;
    // A matching checksum lets the damage reach the code behind it.
    if (file === files[0])
      damaged.writeUInt16LE(FitEncoder.calculateCRC(damaged.subarray(0, -2)), damaged.length - 2);
    const { drafts, problem } = await readBytes(damaged, { sport: 'run', weightUnit: 'kg' });
    expect(drafts.length > 0).toBe(problem === undefined);
  });
  await fc.assert(property, { seed: 6, numRuns: 400 });
});
