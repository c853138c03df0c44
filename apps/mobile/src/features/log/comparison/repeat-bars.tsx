import type { StepReview } from '@multisport/shared/review';
import { formatClock, paceQuantity, quantityText, type DistanceContext } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePlanOutline } from '@/components/charts/meter';
import { Box, Column, Icon, Row, Text } from '@/components/ui';
import { amountText, effortQuantity, joinParts } from '@/features/workout-view';
import { logText as t } from '@/i18n/en/log';
import { radii, usePalette, useSurroundings } from '@/theme';
import { outcomeMark } from './outcome';

const HEIGHT = 64;
const MOST_BARS = 60;
const MOST_LABELS = 8;

const styles = StyleSheet.create({
  slot: { height: HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: radii.xs, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 2 },
  dense: { gap: 2 },
});

/** Larger is harder: watts, else speed, else heart rate. */
function strengthOf({ actual = {}, target, held }: StepReview): number | undefined {
  if (target && held !== undefined) return target.kind === 'secPerM' ? 1 / held : held;
  return actual.distanceM && actual.durationSec && !actual.estimated
    ? actual.distanceM / actual.durationSec
    : undefined;
}

function readingText({ planned, actual, target, held }: StepReview, context: DistanceContext): string {
  if (!actual) return '–';
  if (
    target &&
    held !== undefined &&
    (target.kind === 'watts' || (target.kind === 'bpm' && !planned.step.distanceM))
  )
    return String(Math.round(held));
  const { durationSec, distanceM, estimated } = actual;
  if (!durationSec || estimated) return '';
  return planned.step.distanceM || !distanceM
    ? formatClock(durationSec)
    : paceQuantity(durationSec / distanceM, context).value;
}

/** For a distance at a pace, the time to hit; else the range to hold. */
function targetText(
  { planned: { step }, target, held }: StepReview,
  context: DistanceContext,
): string | undefined {
  if (!target || target.kind === 'rpe' || (target.kind === 'bpm' && held === undefined)) return undefined;
  const { distanceM } = step;
  const times = new Set([target.low, target.high].map((secPerM) => formatClock(secPerM * (distanceM ?? 0))));
  return t('target', {
    range:
      target.kind === 'secPerM' && distanceM
        ? [...times].join('–')
        : quantityText(effortQuantity(target, context)),
  });
}

/** Each repeat as a bar, taller the harder it was. One that was not done is the plan's outline. */
export function RepeatBars({
  repeats,
  context,
  listsReadings,
}: {
  repeats: readonly StepReview[];
  context: DistanceContext;
  /** Under bars too narrow for labels, where no table follows. */
  listsReadings?: boolean;
}): ReactNode {
  const palette = usePalette();
  const { isWide } = useSurroundings();
  const outline = usePlanOutline();
  const [first] = repeats;
  if (!first || repeats.length > MOST_BARS) return null;
  const own = { ...context, sport: first.planned.sport };
  const strongest = Math.max(0, ...repeats.map((repeat) => strengthOf(repeat) ?? 0));
  // Bars of one height and colour would say nothing that the verdict has not.
  if (strongest === 0 && repeats.every(({ outcome }) => outcome === 'met')) return null;
  const hasLabels = repeats.length <= (isWide ? 1.25 : 1) * MOST_LABELS;
  // A tenth off the best halves a bar, since repeats differ by a few percent.
  const heightOf = (strength: number | undefined): number =>
    HEIGHT * (strongest ? Math.max(0.3, 1 - 5 * (1 - (strength ?? strongest * 0.95) / strongest)) : 0.5);
  const title = joinParts(
    t('repeatsTitle', { count: repeats.length, what: amountText(first.planned.step, own) }),
    targetText(first, own),
  );
  const readings = repeats.map((repeat) =>
    joinParts(repeat.actual && readingText(repeat, own), outcomeMark(repeat).name),
  );

  return (
    <Column gap="sm">
      <Text kind="captionStrong" tone="softInk">
        {title}
      </Text>
      <Row
        top
        gap="xs"
        role="img"
        aria-label={`${title}: ${readings.join(', ')}`}
        style={!hasLabels && styles.dense}
      >
        {repeats.map((repeat) => {
          const { icon, tone } = outcomeMark(repeat);
          const fill = repeat.actual ? { backgroundColor: palette[tone] } : outline;
          return (
            <Column key={repeat.planned.key} gap="xs" grow>
              <Box style={styles.slot}>
                <Box style={[styles.bar, fill, { height: heightOf(strengthOf(repeat)) }]}>
                  {repeat.actual && repeat.outcome !== 'met' && repeats.length <= 2 * MOST_LABELS && (
                    <Icon name={icon} size={14} tone="canvas" />
                  )}
                </Box>
              </Box>
              {hasLabels && (
                <Text kind="caption" centred>
                  {readingText(repeat, own)}
                </Text>
              )}
            </Column>
          );
        })}
      </Row>
      {listsReadings && !hasLabels && (
        <Text kind="caption">{joinParts(...repeats.map((repeat) => readingText(repeat, own)))}</Text>
      )}
    </Column>
  );
}
