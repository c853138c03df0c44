import { groupOf, LOW_READINESS, type Need, type RosterRow } from '@multisport/shared/coaching';
import { daysBetween, durationQuantity, shiftDate, type LocalDate } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { Column, Icon, Row, Tappable, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { radii, space, themedStyles, type Tone } from '@/theme';
import { markName, MARKS } from '../marks';
import { timeText } from '../workout-wording';

const NEEDS_SHOWN = 2;
const NOTE_CHARS = 48;
const URGENT: readonly Need['kind'][] = ['note', 'missedKey', 'lowReadiness', 'crossedEdit'];

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.md,
  },
  current: { backgroundColor: palette.field },
}));

function needText(need: Need, today: LocalDate): string {
  if (need.kind === 'notSynced') {
    return t('need.notSynced', {
      day: dateText(need.since, daysBetween(need.since, today) < 7 ? 'EEEE' : 'd MMM'),
    });
  }
  if (need.kind !== 'note') return t(`need.${need.kind}`, need);
  const letters = [...need.text.replace(/\s+/g, ' ')];
  return t('need.note', {
    text: letters.slice(0, NOTE_CHARS).join('') + (letters.length > NOTE_CHARS ? '…' : ''),
  });
}

export function needsText({ needs, today }: RosterRow, most = Infinity): string {
  const firstNote = needs.find(({ kind }) => kind === 'note');
  const told = needs.filter((need) => need.kind !== 'note' || need === firstNote);
  const texts = [...new Set(told.map((need) => needText(need, today)))];
  return joinParts(
    ...texts.slice(0, most),
    texts.length > most && t('moreNeeds', { count: texts.length - most }),
  );
}

export function needsTone({ needs: [first] }: RosterRow): Tone {
  return !first || first.kind === 'notSynced' ? 'softInk' : URGENT.includes(first.kind) ? 'bad' : 'caution';
}

function lastActivityText({ lastActivityOn, today }: RosterRow): string {
  if (!lastActivityOn) return t('neverTrained');
  const count = daysBetween(lastActivityOn, today);
  return t(count === 0 ? 'trainedToday' : count === 1 ? 'trainedYesterday' : 'trainedDaysAgo', { count });
}

function timeOfPlanText({ doneSec, plannedSec }: RosterRow): string {
  if (plannedSec === 0) return timeText(doneSec);
  const [done, planned] = [durationQuantity(doneSec), durationQuantity(plannedSec)];
  return t('timeOfPlan', {
    done: done.unit === planned.unit || !doneSec ? done.value : timeText(doneSec),
    planned: timeText(plannedSec),
  });
}

interface RosterRowViewProps {
  row: RosterRow;
  isCurrent: boolean;
  /** Set while athletes are being selected. */
  isChecked: boolean | undefined;
  onPress: (athleteId: string) => void;
}

export function RosterRowView({ row, isCurrent, isChecked, onPress }: RosterRowViewProps): ReactNode {
  const styles = useStyles();
  const { name, marks, compliance, readiness, weekStart } = row;
  const spokenMarks = marks.map((mark, day) =>
    t('dayMark', { day: dateText(shiftDate(weekStart, day), 'EEEE'), mark: markName(mark) }),
  );
  return (
    <Tappable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-current={isCurrent}
      onPress={() => onPress(row.athleteId)}
      style={[styles.row, isCurrent && styles.current]}
    >
      {isChecked !== undefined && (
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone={isChecked ? 'accent' : 'faintInk'}
          size={24}
        />
      )}
      <Column gap="xs" grow>
        <Row>
          <Text kind="strong" grow>
            {name}
          </Text>
          <Text kind="strong">
            {compliance.percent === null ? t('none') : t('percent', { value: compliance.percent })}
          </Text>
        </Row>
        <Row spread wrap gap="xs">
          <Row gap="xs" role="img" aria-label={spokenMarks.join(', ')}>
            {marks.map((mark, day) => (
              <Icon key={day} name={MARKS[mark].icon} tone={MARKS[mark].tone} size={17} />
            ))}
          </Row>
          <Text kind="caption">{timeOfPlanText(row)}</Text>
        </Row>
        {row.needs.length > 0 && (
          <Text kind="caption" tone={groupOf(row) === 'reviewed' ? 'softInk' : needsTone(row)}>
            {needsText(row, NEEDS_SHOWN)}
          </Text>
        )}
        <Row spread wrap gap="xs">
          <Text kind="caption" tone="faintInk">
            {lastActivityText(row)}
          </Text>
          <Text kind="caption" tone={readiness !== null && readiness < LOW_READINESS ? 'bad' : 'faintInk'}>
            {t('readiness', { score: readiness ?? t('none') })}
          </Text>
        </Row>
      </Column>
    </Tappable>
  );
}
