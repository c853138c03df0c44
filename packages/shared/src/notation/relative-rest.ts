import { emptyDraft, type StepDraft } from './draft';
import { Unreadable } from './problems';

const r = String.raw;
const RATIO = r`(?<![\d:])[1-9] ?[:∶] ?[1-9](?![\d:])`;
/** It reads the same both ways, so it needs no word. */
const EVEN_RATIO = r`(?<=^|[a-z\d%,] \(?)1[:∶]1(?= ?(?:$|[,;)]))`;
const WORK_TO_REST = r`work(?: ?[:∶/-] ?|[ -]to[ -])rest(?: ratio)?`;
const PAUSE = 'rest|recovery|rec|jog';
/** A rest that is stated against the work before it: `rest 1:1`, `1:2 work to rest`, `equal jog`. */
export const RELATIVE_REST =
  r`(?:\b(?:${WORK_TO_REST}|${PAUSE}) ${RATIO}|${RATIO} (?:${WORK_TO_REST}|${PAUSE})\b` +
  r`|\bequal(?:[ -]time)? (?:${PAUSE})(?: recovery| jog)?\b|${EVEN_RATIO})(?: between(?: (?:reps|repeats|rounds|sets|efforts))?)?`;
const WHOLE_CLAUSE = new RegExp(`^${RELATIVE_REST}$`, 'i');

export const isRelativeRest = (text: string): boolean => WHOLE_CLAUSE.test(text);

/** Where the work's time is not known beforehand, the rest ends on a tap and says how long to make it. */
export function relativeRest(text: string, workSec: number | undefined): StepDraft {
  const [, work = '1', rest = '1'] = /(\d) ?∶ ?(\d)/.exec(text) ?? [];
  if (work !== '1' && !/work/i.test(text))
    throw new Unreadable(
      `“${text}” could put the work or the rest first.`,
      `Write the rest as a time, or “${work}:${rest} work to rest”.`,
    );
  const isActive = /jog|rec/i.test(text);
  const durationSec = workSec && Math.round((workSec * Number(rest)) / Number(work));
  return {
    ...emptyDraft(`${text} (${durationSec ?? 'open'})`),
    step: { ...(durationSec ? { durationSec } : { open: true }), ...(isActive && { role: 'recovery' }) },
    notes: durationSec ? [] : [`${work}:${rest} work to rest`],
    flags: isActive ? {} : { rest: true },
  };
}
