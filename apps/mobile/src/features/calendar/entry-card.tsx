import { isChangeable, type DayEntry } from '@multisport/shared/calendar';
import type { Athlete } from '@multisport/shared/records';
import { durationQuantity, formatDistance, quantityText } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Draggable } from '@/components/drag';
import { Column, Icon, Row, Text } from '@/components/ui';
import {
  joinParts,
  SportIcon,
  sportName,
  STATUS_MARKS,
  statusName,
  useCoachLabel,
  workoutSizeText,
  workoutTitle,
} from '@/features/workout-view';
import { calendarText as t } from '@/i18n/en/calendar';
import { radii, space, TARGET_SIZE, tint, usePalette } from '@/theme';

const styles = StyleSheet.create({
  card: {
    minHeight: TARGET_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
  },
  wide: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  narrow: { paddingHorizontal: space.sm, paddingVertical: space.sm, gap: 2 },
});

function amountsText({ plan, sessions, sport }: DayEntry, athlete: Athlete): string {
  const [first] = sessions;
  if (!first) return plan ? workoutSizeText(plan.templateSnapshot, athlete) : '';
  const doneSec = sessions.reduce((sum, session) => sum + session.durationSec, 0);
  const distanceM = sessions.reduce((sum, session) => sum + (session.distanceM ?? 0), 0);
  const done = quantityText(durationQuantity(doneSec));
  const plannedSec = plan?.templateSnapshot.estDurationSec;
  return joinParts(
    plannedSec ? t('doneOfPlanned', { done, planned: quantityText(durationQuantity(plannedSec)) }) : done,
    distanceM && formatDistance(distanceM, { sport, units: athlete.units, pool: first.pool }),
  );
}

export const entryTitle = ({ plan, sessions, sport }: DayEntry): string =>
  workoutTitle(plan?.templateSnapshot ?? { sport, title: sessions[0]?.title ?? sportName(sport) });

export interface EntryActions {
  athlete: Athlete;
  onOpen: (entry: DayEntry) => void;
}

/** A plan is an outline in its sport's colour, and what was done is a fill. */
export function EntryCard({
  entry,
  athlete,
  onOpen,
  isNarrow,
}: EntryActions & { entry: DayEntry; isNarrow?: boolean }): ReactNode {
  const { plan, sport } = entry;
  const color = usePalette()[sport];
  const coachLabel = useCoachLabel({ assignedBy: plan?.assignedBy });
  const status = plan?.status ?? 'completed';
  const mark = STATUS_MARKS[status];
  const title = entryTitle(entry);
  const detail = joinParts(
    mark && status !== 'completed' && statusName(status),
    amountsText(entry, athlete),
    coachLabel,
  );
  const isDone = status === 'completed';
  const look = {
    backgroundColor: isDone ? tint(color, 0.14) : undefined,
    borderColor: isDone ? 'transparent' : tint(color, mark && status !== 'adapted' ? 0.25 : 0.7),
  };
  const markIcon = mark && <Icon name={mark.icon} tone={mark.tone} size={18} />;
  const words = (
    <Column gap="none" grow={!isNarrow}>
      <Text kind={isNarrow ? 'captionStrong' : 'strong'}>{title}</Text>
      <Text kind="caption">{detail}</Text>
    </Column>
  );

  return (
    <Draggable
      itemId={entry.id}
      isFixed={!plan || !isChangeable(plan)}
      aria-label={joinParts(
        title,
        detail,
        sportName(sport),
        isDone && (plan ? statusName(status) : t('logged')),
      )}
      onPress={() => onOpen(entry)}
      style={[styles.card, isNarrow ? styles.narrow : styles.wide, look]}
    >
      {isNarrow ? (
        <Row spread>
          <SportIcon sport={sport} size={18} />
          {markIcon}
        </Row>
      ) : (
        <SportIcon sport={sport} size={22} />
      )}
      {words}
      {!isNarrow && markIcon}
    </Draggable>
  );
}
