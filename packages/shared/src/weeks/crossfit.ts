import { markKey, scalingOf, type DatedMark } from '../bests';
import { MODALITIES, modalityOf, type Modality } from '../exercises';
import type { Block, BlockResult, Session } from '../records';
import { isWorkStep, workoutTimeline } from '../workout';
import { baseOf, WORKOUTS, type Gauge, type WeekBase } from './figure';
import { daysOf, spanOf, talliesOf, type Day, type Entry, type Tally, type WeekDates } from './span';
import { addTo, sumOf, type Amounts } from './sums';
import { marksUnder, recordsSetIn, type TrainingLog } from './training-log';

export const TIME_DOMAINS = ['short', 'medium', 'long'] as const;
export type TimeDomain = (typeof TIME_DOMAINS)[number];

export interface BoardLine extends Entry {
  /** Nothing for a workout that was logged without a score. */
  result?: BlockResult;
  /** The scored block's name, where the Session has several. */
  blockName?: string;
  /** The scored block and those on its clock, where the Session keeps its workout. */
  blocks: Block[];
  /** Exercise ids in the order met. A run is `running`. */
  movements: string[];
  isRecord: boolean;
  /** The attempt before this one, at the same benchmark and scaling. */
  lastAttempt?: DatedMark;
}

export interface CrossfitWeek extends WeekBase {
  view: 'crossfit';
  days: Day<'seconds'>[];
  board: BoardLine[];
  /** Each movement counts once in a workout. */
  modalities: Tally<Modality>[];
  timeDomains: Tally<TimeDomain>[];
}

const SHORT_UNDER_SEC = 8 * 60;
const LONG_OVER_SEC = 20 * 60;
const ENGINE_OF_SPORT: Partial<Record<string, string>> = {
  run: 'running',
  bike: 'cycling',
  swim: 'freestyle',
};

export const isCrossfit = (session: Session): boolean => session.sport === 'crossfit';

function movementsOf(session: Session, blockIndexes?: readonly number[]): string[] {
  const isWanted = ({ stepKey }: { stepKey?: string }): boolean =>
    !blockIndexes || !stepKey || blockIndexes.includes(parseInt(stepKey));
  const ids = [
    ...session.setsLogged.filter((set) => isWorkStep(set) && isWanted(set)).map((set) => set.exerciseId),
    ...(session.laps ?? [])
      .filter((lap) => isWorkStep(lap) && isWanted(lap))
      .map((lap) => lap.exerciseId ?? ENGINE_OF_SPORT[lap.sport ?? '']),
  ];
  return [...new Set(ids.filter((id) => id !== undefined))];
}

/** A scored block, and those that its clock runs on through. */
function blocksOnClock({ performed }: Session, blockIndex: number): number[] {
  const indexes = [blockIndex];
  while (performed?.blocks[blockIndex + indexes.length]?.joined) indexes.push(blockIndex + indexes.length);
  return indexes;
}

function movementsByModality(session: Session, log: TrainingLog): Amounts<Modality> {
  const counts: Amounts<Modality> = {};
  for (const id of movementsOf(session)) {
    const exercise = log.exerciseOf(id, session);
    if (exercise && exercise.pattern !== 'mobility') addTo(counts, modalityOf(exercise), 1);
  }
  return counts;
}

/** How long each scored piece's clock ran, or is expected to. A Session's length stands in where it has none. */
function clockTimesSec(session: Session, { athlete }: TrainingLog): number[] {
  const { performed, results, durationSec } = session;
  const pieces: Pick<BlockResult, 'blockIndex' | 'score' | 'timeSec'>[] =
    results ??
    performed?.blocks.flatMap(({ score }, blockIndex) => (score ? { blockIndex, score } : [])) ??
    [];
  if (pieces.length === 0) return [durationSec];
  return pieces
    .filter(({ score }) => score !== 'load')
    .map(({ blockIndex, timeSec }) => {
      if (timeSec || !performed) return timeSec ?? durationSec;
      const onClock = blocksOnClock(session, blockIndex);
      return sumOf(workoutTimeline(performed, athlete), (step) =>
        onClock.includes(step.blockIndex) ? step.workSec + step.waitSec : 0,
      );
    });
}

function piecesByTimeDomain(session: Session, log: TrainingLog): Amounts<TimeDomain> {
  const counts: Amounts<TimeDomain> = {};
  for (const seconds of clockTimesSec(session, log)) {
    addTo(counts, seconds < SHORT_UNDER_SEC ? 'short' : seconds > LONG_OVER_SEC ? 'long' : 'medium', 1);
  }
  return counts;
}

function boardLinesOf(entry: Entry, log: TrainingLog): BoardLine[] {
  const { session } = entry;
  const { results = [], benchmarkId } = session;
  if (results.length === 0)
    return [{ ...entry, blocks: [], movements: movementsOf(session), isRecord: false }];
  return results.map((result, index) => {
    const attempts =
      benchmarkId && index === 0 ? marksUnder(markKey('score', benchmarkId, scalingOf(result)), log) : [];
    return {
      ...entry,
      result,
      blockName: results.length > 1 ? session.performed?.blocks[result.blockIndex]?.name : undefined,
      blocks: blocksOnClock(session, result.blockIndex).flatMap(
        (onClock) => session.performed?.blocks[onClock] ?? [],
      ),
      movements: movementsOf(session, blocksOnClock(session, result.blockIndex)),
      isRecord: recordsSetIn(session, log).some(({ mark }) => mark.result === result),
      lastAttempt: attempts[attempts.findIndex(({ sessionId }) => sessionId === session.id) - 1],
    };
  });
}

const statedScalings = ({ results = [] }: Session): BlockResult[] =>
  results.filter(({ rx }) => rx !== undefined);

export const RX_SHARE: Gauge = {
  id: 'rxShare',
  of: (session) => statedScalings(session).filter(({ rx }) => rx).length,
  per: (session) => statedScalings(session).length,
  isUnplanned: true,
};
const WOD_RECORDS: Gauge = {
  id: 'wodRecords',
  of: (session, log) => (log.isPartial ? undefined : recordsSetIn(session, log).length),
  isUnplanned: true,
};

export function crossfitWeek(log: TrainingLog, week: WeekDates): CrossfitWeek {
  const span = spanOf(log, week, isCrossfit);
  return {
    ...baseOf(span, [WORKOUTS, RX_SHARE, WOD_RECORDS]),
    view: 'crossfit',
    days: daysOf(span, (session) => ({ seconds: session.durationSec })),
    board: span.done.flatMap((entry) => boardLinesOf(entry, log)),
    modalities: talliesOf(span, MODALITIES, movementsByModality),
    timeDomains: talliesOf(span, TIME_DOMAINS, piecesByTimeDomain),
  };
}
