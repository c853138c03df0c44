import type { Sport } from '@multisport/shared/records';
import type { LocalDate } from '@multisport/shared/units';
import { Fragment, type ReactNode } from 'react';
import { DropZone } from '@/components/drag';
import { Column, Row, Text } from '@/components/ui';
import { SportIcon } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { radii, space, TARGET_SIZE, themedStyles, useSurroundings } from '@/theme';

export const useWeekStyles = themedStyles((palette) => ({
  columns: { alignItems: 'stretch' },
  column: { flex: 1, minWidth: 0, gap: space.xs, borderRadius: radii.sm },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.sm },
  filling: { flexGrow: 1 },
  dayName: { width: 44 },
  card: {
    flexGrow: 1,
    minHeight: TARGET_SIZE,
    padding: space.sm,
    backgroundColor: palette.card,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.card,
  },
  chosen: { borderColor: palette.faintInk },
  quiet: { backgroundColor: 'transparent', borderColor: palette.line },
  restDay: { flexGrow: 1, justifyContent: 'center', alignItems: 'center' },
  rest: { paddingVertical: space.xs, paddingHorizontal: space.sm },
}));

interface WeekGridProps {
  label: string;
  dates: readonly LocalDate[];
  today: LocalDate;
  renderDay: (date: LocalDate) => ReactNode;
  /** Opens under its day on a phone, and under the week on a wide window. */
  detail?: { date: LocalDate; content: ReactNode };
}

/** Seven days side by side, or on a phone one under the other. */
export function WeekGrid({ label, dates, today, renderDay, detail }: WeekGridProps): ReactNode {
  const styles = useWeekStyles();
  const { isWide } = useSurroundings();
  const days = dates.map((date) => (
    <Fragment key={date}>
      <DropZone
        zoneId={date}
        role="group"
        aria-label={dateText(date, 'EEEE d MMMM')}
        style={isWide ? styles.column : styles.row}
      >
        <Text
          aria-hidden
          kind="label"
          tone={date === today ? 'accent' : 'faintInk'}
          style={!isWide && styles.dayName}
        >
          {dateText(date, isWide ? 'EEE d' : 'EEE')}
        </Text>
        <Column gap="xs" grow={!isWide} style={isWide && styles.filling}>
          {renderDay(date)}
        </Column>
      </DropZone>
      {!isWide && detail?.date === date && detail.content}
    </Fragment>
  ));
  return (
    <Column gap={isWide ? 'sm' : 'xs'} role="group" aria-label={label}>
      {isWide ? (
        <Row gap="xs" style={styles.columns}>
          {days}
        </Row>
      ) : (
        days
      )}
      {isWide && detail?.content}
    </Column>
  );
}

export function RestDay(): ReactNode {
  const styles = useWeekStyles();
  const { isWide } = useSurroundings();
  return (
    <Column style={isWide ? styles.restDay : styles.rest}>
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
  /** Outside the grid, where it has a line to itself on any window. */
  isListed?: boolean;
  children: ReactNode;
}

export function CardFace({ sport, title, marks, isListed, children }: CardFaceProps): ReactNode {
  const isWide = useSurroundings().isWide && !isListed;
  const icon = <SportIcon sport={sport} size={isWide ? 18 : 22} />;
  const words = (
    <Column gap="none" grow={!isWide}>
      <Text kind={isWide ? 'captionStrong' : 'strong'}>{title}</Text>
      {children}
    </Column>
  );
  const signs = <Row gap="xs">{marks}</Row>;
  return isWide ? (
    <Column gap="xs">
      <Row spread>
        {icon}
        {signs}
      </Row>
      {words}
    </Column>
  ) : (
    <Row gap="md">
      {icon}
      {words}
      {signs}
    </Row>
  );
}
