import { beats, lowerIsBetter, type DatedMark } from '@multisport/shared/bests';
import type { ExerciseFacts } from '@multisport/shared/exercises';
import type { Athlete, Sport } from '@multisport/shared/records';
import { formatClock, formatDecimal, loadFromKg, loadUnitOf, quantityText } from '@multisport/shared/units';
import type { MarkSeries } from '@multisport/shared/weeks';
import type { ReactNode } from 'react';
import { dateAxisFor, LineChart, xOfDate } from '@/components/charts';
import { Column, Figure, Icon, Item, Row, Section, Sheet, Text, useFirstFew } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { markText } from '@/i18n/en/marks';
import { progressText as t } from '@/i18n/en/progress';
import type { Tone } from '@/theme';
import { poolScale, roadScale } from './figure-wording';
import { markKindName, markName, markQuantity, setText } from './mark-wording';
import { useViewer } from './viewer';

const ATTEMPTS_SHOWN = 10;
const MOST_POINTS = 120;

/** A score that was marked neither Rx nor scaled, as a race's is not, goes by its name alone. */
export const markTitle = (mark: DatedMark, custom: readonly ExerciseFacts[]): string =>
  joinParts(markName(mark, custom), (!mark.result || mark.result.rx !== undefined) && markKindName(mark));

/** The number to draw for a mark, in the athlete's units. Nothing for a capped score, which has no time. */
function plottedValue({ kind, subject, value, result }: DatedMark, { units }: Athlete): number | undefined {
  if (result?.score === 'time') return result.capped ? undefined : result.timeSec;
  if (result?.score === 'roundsReps') return result.rounds;
  if (kind === 'estimatedMax' || kind === 'heaviest' || result?.score === 'load')
    return loadFromKg(value, loadUnitOf(units));
  if (kind !== 'longest') return value;
  return (
    (subject as Sport) === 'swim' ? poolScale(units === 'imperial' ? 'yd' : 'm') : roadScale(units)
  ).convert(value);
}

export function MarkChart({ series: { best, marks }, tone }: { series: MarkSeries; tone: Tone }): ReactNode {
  const { athlete, exercises } = useViewer().log;
  const isTime = lowerIsBetter(best.kind) || best.result?.score === 'time';
  const all = marks.flatMap((mark) => {
    const y = plottedValue(mark, athlete);
    return y === undefined ? [] : { x: xOfDate(mark.date), y };
  });
  // A long history is drawn by the best of each stretch, so that no peak is lost.
  const stretch = Math.ceil(all.length / MOST_POINTS);
  const points = all
    .filter((_, index) => index % stretch === 0)
    .map((first, index) =>
      all
        .slice(index * stretch, (index + 1) * stretch)
        .reduce((top, point) => (point.y < top.y === isTime ? point : top), first),
    );
  const unitOfRounds = best.result?.score === 'roundsReps' ? markText('roundsUnit') : undefined;
  return (
    <LineChart
      label={markTitle(best, exercises)}
      series={[{ tone, points }]}
      formatX={dateAxisFor(points)}
      formatY={isTime ? formatClock : (y) => formatDecimal(y, 1)}
      unit={isTime ? '' : (unitOfRounds ?? markQuantity({ ...best, set: undefined }, athlete).unit)}
      ticks={isTime ? 'clock' : 'whole'}
      isInverted={isTime}
    />
  );
}

/** One record's history: its line, and each attempt with a way to its Session. */
export function MarkSheet({
  series,
  tone,
  onClose,
}: {
  series: MarkSeries;
  tone: Tone;
  onClose: () => void;
}): ReactNode {
  const { log, onOpenSession } = useViewer();
  const { best, bestInRange, marks } = series;
  const newestFirst = marks.length > 0 ? [...marks].reverse() : [best];
  const [attempts, showAllButton] = useFirstFew(newestFirst, (_, index) => index < ATTEMPTS_SHOWN);
  const open = ({ date, sessionId }: DatedMark): void => {
    const session = log.sessionsOn(date).find(({ id }) => id === sessionId);
    onClose();
    if (session) onOpenSession(session);
  };
  return (
    <Sheet title={markTitle(best, log.exercises)} onClose={onClose}>
      <Row top>
        <Figure
          label={t('allTime')}
          {...markQuantity(best, log.athlete)}
          note={dateText(best.date, 'd MMM yyyy')}
        />
        {bestInRange && beats(best, bestInRange) && (
          <Figure
            label={t('inRange')}
            {...markQuantity(bestInRange, log.athlete)}
            note={dateText(bestInRange.date, 'd MMM yyyy')}
          />
        )}
      </Row>
      <MarkChart series={series} tone={tone} />
      {marks.some(({ result }) => result?.capped) && <Text kind="caption">{t('scoreAxis')}</Text>}
      <Section title={t('attempts')}>
        <Column gap="none">
          {attempts.map((mark) => (
            <Item
              key={mark.sessionId}
              bare
              title={dateText(mark.date, 'EEE d MMM yyyy')}
              detail={
                mark.set ? setText(mark.set, log.athlete, log.exerciseOf(mark.subject)) : mark.result?.note
              }
              trailing={
                <Row gap="xs">
                  {mark === best && <Icon name="trophy" tone="hyrox" size={16} />}
                  <Text kind="strong">{quantityText(markQuantity(mark, log.athlete))}</Text>
                </Row>
              }
              onPress={() => open(mark)}
            />
          ))}
          {showAllButton}
        </Column>
      </Section>
    </Sheet>
  );
}
