import { z } from 'zod';
import {
  dateField,
  exerciseIdField,
  heartRateField,
  idField,
  instantField,
  loadField,
  loadUnitField,
  nameField,
  noteField,
  numberField,
  repsField,
  rpeField,
  sportField,
  textField,
  wholeField,
  zoneField,
} from './fields';
import { LIMITS } from './limits';
import { thresholdsSchema } from './user';
import { poolSchema, workoutSchema } from './workout';
import type { SESSION_DETAIL_FIELDS } from './vocabulary';
import { STEP_ROLES, SCORE_KINDS } from './vocabulary';

const seconds = numberField(0, 31 * 86_400, 'Enter a time of at most 31 days.');
const metres = numberField(0, 10_000_000, 'Enter a distance of at most 10,000 km.');
const amount = numberField(0, 10_000_000);
/** The `key` of the unrolled step of `Session.performed` that this answers. */
const stepKey = textField(40).optional();
const MAX_ENTRIES = 2 * LIMITS.unrolledSteps;

/** One set of an exercise step. For a per-side exercise the amounts are one side's. */
export const setLogSchema = z.object({
  exerciseId: exerciseIdField,
  setNo: wholeField(0, MAX_ENTRIES),
  reps: repsField,
  loadKg: loadField,
  restTakenSec: seconds,
  stepKey,
  role: z.enum(STEP_ROLES).optional(),
  rir: numberField(0, 10).optional(),
  durationSec: seconds.optional(),
  distanceM: metres.optional(),
  calories: amount.optional(),
  loadUnit: loadUnitField.optional(),
  /** Done inside a scored block, so it is no evidence for a max or a usual rest. */
  scored: z.boolean().optional(),
  /** A watch could not tell which exercise it was, so it compares with no other set. */
  unidentified: z.boolean().optional(),
});
export type SetLog = z.infer<typeof setLogSchema>;

/** One interval step, or one lap of a device. */
export const lapSchema = z.object({
  durationSec: seconds,
  /** Seconds since the Session's start, pauses included. */
  startSec: seconds.optional(),
  distanceM: metres.optional(),
  stepKey,
  /** Set where it differs from the Session's. */
  sport: sportField.optional(),
  role: z.enum(STEP_ROLES).optional(),
  /** The stroke or the machine. */
  exerciseId: exerciseIdField.optional(),
  /** The zone that was planned. */
  zone: zoneField.optional(),
  avgHr: heartRateField.optional(),
  maxHr: heartRateField.optional(),
  avgWatts: amount.optional(),
  avgCadence: amount.optional(),
  strokes: amount.optional(),
  /** Lengths of each stroke, by exercise id or `drill`, where a watch's lap has no one stroke. */
  strokeLengths: z.record(z.string().max(40), amount).optional(),
  calories: amount.optional(),
  /** Nobody timed it: `durationSec` is the plan's estimate, so it is no evidence of a pace. */
  estimated: z.boolean().optional(),
});
export type Lap = z.infer<typeof lapSchema>;

const byZone = z.array(amount).length(5).optional();

/** What the week views need of the sensor streams, computed once when the Session is made. */
export const metricsSchema = z.object({
  elevationGainM: amount.optional(),
  calories: amount.optional(),
  avgWatts: amount.optional(),
  maxWatts: amount.optional(),
  weightedWatts: amount.optional(),
  workKj: amount.optional(),
  avgCadence: amount.optional(),
  lengths: amount.optional(),
  /** The route has GPS points, so it can be replayed. */
  hasPositions: z.boolean().optional(),
  roxzoneSec: seconds.optional(),
  hrZoneSec: byZone,
  powerZoneSec: byZone,
  /** Metres covered in each zone: by pace where a threshold is set, else by heart rate. */
  zoneDistanceM: byZone,
  /** Best mean power, keyed by the window in seconds. */
  bestWatts: z.record(textField(10), amount).optional(),
  /** Fastest time, keyed by the distance in whole metres. */
  bestEffortSec: z.record(textField(10), seconds).optional(),
});
export type SessionMetrics = z.infer<typeof metricsSchema>;

/** One part of a multi-sport Session. */
export const legSchema = z.object({
  sport: z.union([sportField, z.literal('transition')]),
  durationSec: seconds,
  distanceM: metres.optional(),
  avgHr: heartRateField.optional(),
  metrics: metricsSchema.optional(),
});
export type Leg = z.infer<typeof legSchema>;

/** The score of one block. */
export const resultSchema = z.object({
  blockIndex: wholeField(0, LIMITS.blocks),
  score: z.enum(SCORE_KINDS),
  timeSec: seconds.optional(),
  /** The cap ended it; `reps` is then how far the athlete got. */
  capped: z.boolean().optional(),
  rounds: repsField.optional(),
  /** With `rounds`, the reps beyond the last whole round. */
  reps: wholeField(0, 1_000_000).optional(),
  loadKg: loadField.optional(),
  roundSplitsSec: z.array(seconds).max(MAX_ENTRIES).optional(),
  repsByRound: z.array(repsField).max(MAX_ENTRIES).optional(),
  rx: z.boolean().optional(),
  note: noteField.optional(),
});
export type BlockResult = z.infer<typeof resultSchema>;

export const sessionSchema = z
  .object({
    id: idField,
    athleteId: idField,
    sport: sportField,
    title: nameField.optional(),
    startAt: instantField,
    /** The athlete's date at the start. Read it with `sessionDate`, which covers its absence. */
    localDate: dateField.optional(),
    /** Only the date was given, so the clock time in `startAt` means nothing. */
    startTimeUnknown: z.boolean().optional(),
    /** Leaves out pauses. */
    durationSec: seconds.min(1, 'Enter a time from 1 s to 12 h.'),
    elapsedSec: seconds.optional(),
    distanceM: metres.optional(),
    avgHr: heartRateField.optional(),
    maxHr: heartRateField.optional(),
    rpe: rpeField.optional(),
    loadScore: amount,
    /** Neither RPE nor heart rate was known. */
    loadEstimated: z.boolean().optional(),
    setsLogged: z.array(setLogSchema).max(MAX_ENTRIES),
    laps: z.array(lapSchema).max(MAX_ENTRIES).optional(),
    legs: z.array(legSchema).max(200).optional(),
    results: z.array(resultSchema).max(MAX_ENTRIES).optional(),
    metrics: metricsSchema.optional(),
    pool: poolSchema.optional(),
    benchmarkId: textField(80).optional(),
    source: z.enum(['manual', 'guided', 'device']),
    provider: textField(80).optional(),
    externalId: textField(200).optional(),
    /** Garmin's terms ask for it wherever its data is shown. */
    deviceName: textField(80).optional(),
    activityType: textField(80).optional(),
    routeId: idField.optional(),
    /** Sessions that overlap this one and that the athlete chose not to merge with it. */
    keptApartFrom: z.array(idField).max(100).optional(),
    notes: noteField.optional(),
    /** The plan that this was started from or linked to by hand. Automatic links live on the plan. */
    plannedWorkoutId: idField.optional(),
    linkMode: z.enum(['auto', 'explicit', 'none']).optional(),
    /** The workout as it was performed, which later edits of the plan leave alone. */
    performed: workoutSchema.optional(),
    /** The athlete's thresholds on that day. */
    thresholds: thresholdsSchema.optional(),
  })
  .refine((session) => session.source !== 'manual' || session.durationSec <= LIMITS.durationSec, {
    path: ['durationSec'],
    error: 'Enter a time from 1 s to 12 h.',
  });
export type Session = z.infer<typeof sessionSchema>;

/** Enough to list, total and match a Session. */
export type SessionSummary = Omit<Session, (typeof SESSION_DETAIL_FIELDS)[number]>;
