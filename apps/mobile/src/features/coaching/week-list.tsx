import type { Sport } from '@multisport/shared/records';
import type { LocalDate } from '@multisport/shared/units';
import { Fragment, useState, type ReactNode } from 'react';
import { DropZone } from '@/components/drag';
import { Column, Row, Text } from '@/components/ui';
import { SportIcon } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { radii, space, TARGET_SIZE, themedStyles } from '@/theme';
import { Revealed } from './revealed';

export const useWeekStyles = themedStyles((palette) => ({
  day: { flexDirection: 'row', borderRadius: radii.sm },
  dayName: { minWidth: 40, minHeight: TARGET_SIZE, alignSelf: 'flex-start', justifyContent: 'center' },
  card: {
    minHeight: TARGET_SIZE,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    backgroundColor: palette.card,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.card,
  },
  chosen: { borderColor: palette.faintInk },
  quiet: { backgroundColor: 'transparent', borderColor: palette.line },
  rest: { minHeight: TARGET_SIZE, justifyContent: 'center', paddingHorizontal: space.sm },
}));

interface WeekListProps {
  label: string;
  dates: readonly LocalDate[];
  today: LocalDate;
  renderDay: (date: LocalDate) => ReactNode;
  /** Opens under its day. */
  detail?: { id: string; date: LocalDate; content: ReactNode };
}

export function WeekList({ label, dates, today, renderDay, detail }: WeekListProps): ReactNode {
  const styles = useWeekStyles();
  // What is open from the start must not scroll the week's figures away.
  const [firstId] = useState(detail?.id);
  const opened =
    detail?.id === firstId ? detail?.content : <Revealed key={detail?.id}>{detail?.content}</Revealed>;
  return (
    <Column gap="xs" role="group" aria-label={label}>
      {dates.map((date) => (
        <Fragment key={date}>
          <DropZone zoneId={date} role="group" aria-label={dateText(date, 'EEEE d MMMM')} style={styles.day}>
            <Column aria-hidden style={styles.dayName}>
              <Text kind="label" tone={date === today ? 'accent' : 'faintInk'}>
                {dateText(date, 'EEE')}
              </Text>
            </Column>
            <Column gap="xs" grow>
              {renderDay(date)}
            </Column>
          </DropZone>
          {detail?.date === date && opened}
        </Fragment>
      ))}
    </Column>
  );
}

export function RestDay(): ReactNode {
  return (
    <Column style={useWeekStyles().rest}>
      <Text kind="caption" tone="faintInk">
        {t('rest')}
      </Text>
    </Column>
  );
}

interface CardFaceProps {
  sport: Sport;
  title: string;
  marks?: ReactNode;
  children: ReactNode;
}

export function CardFace({ sport, title, marks, children }: CardFaceProps): ReactNode {
  return (
    <Row>
      <SportIcon sport={sport} size={22} />
      <Column gap="none" grow>
        <Text kind="strong">{title}</Text>
        {children}
      </Column>
      {marks && <Row gap="xs">{marks}</Row>}
    </Row>
  );
}
