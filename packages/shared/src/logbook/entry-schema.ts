import { z } from 'zod';
import {
  dateField,
  distanceField,
  durationField,
  heartRateField,
  lapSchema,
  legSchema,
  LIMITS,
  nameField,
  noteField,
  numberField,
  poolSchema,
  resultSchema,
  rpeField,
  sessionSchema,
  setLogSchema,
  sportField,
  wholeField,
  type Sport,
} from '../records';
import { formatDuration, type LocalDate } from '../units';

const wattsField = numberField(1, 3000, 'Enter a power from 1 to 3,000 W.');
/** Beyond any world record, and so most likely `2:05` meant as hours. */
const TOP_M_PER_SEC: Partial<Record<Sport, number>> = {
  run: 12.5,
  bike: 35,
  swim: 3.5,
  hyrox: 12.5,
  triathlon: 35,
};
const recordedTime = sessionSchema.shape.durationSec;

/** Amounts are in stored units, so a value that nobody touched is saved exactly as it was. Null is blank. */
const entryShape = z.object({
  sport: sportField,
  title: nameField,
  date: dateField,
  /** `HH:mm` on the athlete's clock. */
  startTime: z.iso.time({ precision: -1, error: 'Enter a time of day, such as 18:30.' }).nullable(),
  durationSec: recordedTime.nullable(),
  elapsedSec: recordedTime.nullable(),
  distanceM: distanceField.nullable(),
  avgHr: heartRateField.nullable(),
  maxHr: heartRateField.nullable(),
  rpe: rpeField.nullable(),
  notes: noteField,
  pool: poolSchema.nullable(),
  avgWatts: wattsField.nullable(),
  weightedWatts: wattsField.nullable(),
  elevationGainM: numberField(0, 30_000, 'Enter a climb of at most 30,000 m.').nullable(),
  roxzoneSec: wholeField(0, LIMITS.durationSec, 'Enter a time of at most 12 h.').nullable(),
  sets: z.array(setLogSchema).max(2 * LIMITS.unrolledSteps),
  laps: z.array(lapSchema).max(2 * LIMITS.unrolledSteps),
  legs: z.array(legSchema),
  results: z.array(resultSchema),
});
export type Entry = z.infer<typeof entryShape>;

const sumOf = (parts: readonly { durationSec?: number }[]): number =>
  parts.reduce((sum, part) => sum + (part.durationSec ?? 0), 0);

/** The time that the legs, the splits or the score add up to, which a blank duration takes. */
export function impliedDurationSec({ legs, laps, sets, results, roxzoneSec }: Entry): number | undefined {
  const isAllTimed =
    laps.length > 0 && laps.every((lap) => !lap.estimated) && sets.every((set) => set.durationSec);
  const splitsSec = isAllTimed ? sumOf(laps) + sumOf(sets) + (roxzoneSec ?? 0) : 0;
  const scoresSec = results.reduce((sum, result) => sum + (result.timeSec ?? 0), 0);
  return Math.round((laps.length === 0 && sumOf(legs)) || splitsSec || scoresSec) || undefined;
}

/** The form's rules. A recorded Session may be longer than one that is typed in. */
export function entrySchema(today: LocalDate, { isRecorded = false } = {}): z.ZodType<Entry, Entry> {
  const crossChecks = (entry: Entry, context: z.RefinementCtx): void => {
    const refuse = (name: keyof Entry, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    const durationSec = entry.durationSec ?? impliedDurationSec(entry);
    if (entry.date > today) refuse('date', 'Choose today or an earlier day.');
    if (durationSec === undefined) refuse('durationSec', 'Enter how long it took, such as 45 or 1:05:30.');
    else if (!isRecorded) {
      const [issue] = durationField.safeParse(Math.round(durationSec)).error?.issues ?? [];
      if (issue) refuse('durationSec', issue.message);
      else if ((entry.distanceM ?? 0) / durationSec > (TOP_M_PER_SEC[entry.sport] ?? Infinity))
        refuse(
          'durationSec',
          `Too fast for this distance. It reads as ${formatDuration(durationSec)}; write hours like 2:05:00.`,
        );
    }
    if (entry.elapsedSec !== null && durationSec && entry.elapsedSec < durationSec)
      refuse('elapsedSec', 'The time with stops cannot be less than the duration.');
    if (entry.avgHr && entry.maxHr && entry.maxHr < entry.avgHr)
      refuse('maxHr', 'The highest heart rate cannot be below the average.');
  };
  // Checked even when a field is wrong, so that one press of Save shows every problem.
  return entryShape.superRefine(crossChecks, { when: () => true });
}
