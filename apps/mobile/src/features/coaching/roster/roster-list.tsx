import { filterRoster, groupOf, ROSTER_GROUPS, type RosterRow } from '@multisport/shared/coaching';
import { LIMITS, SPORTS, type Sport } from '@multisport/shared/records';
import { shiftDate } from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  MenuSheet,
  Pager,
  Row,
  Screen,
  SearchField,
  Text,
} from '@/components/ui';
import { SPORT_ICONS, sportName } from '@/features/workout-view';
import { commonText, dateRangeText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { space } from '@/theme';
import type { Fetched } from '../data/queries';
import { FetchState } from '../fetch-state';
import { AssignFlow } from './assign-sheet';
import { InviteSheet } from './invite-sheet';
import { RosterRowView } from './roster-row';
import { toggled } from './toggled';

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.md },
  heading: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
});

interface RosterListProps {
  roster: Fetched<RosterRow[]>;
  currentId?: string;
  weekOffset: number;
  onWeekOffset: (weekOffset: number) => void;
  sport: Sport | undefined;
  onSport: (sport: Sport | undefined) => void;
  onOpen: (athleteId: string) => void;
}

export function RosterList({
  roster,
  currentId,
  weekOffset,
  onWeekOffset,
  sport,
  onSport,
  onOpen,
}: RosterListProps): ReactNode {
  const [query, setQuery] = useState('');
  const [checked, setChecked] = useState<string[]>();
  const [sheet, setSheet] = useState<'invite' | 'assign' | 'sport'>();
  const close = (): void => setSheet(undefined);
  const rows = roster.data ?? [];
  const [first] = rows;
  const shown = filterRoster(rows, query, sport);
  const shownIds = shown.map(({ athleteId }) => athleteId);
  const sections = ROSTER_GROUPS.map((key) => ({
    key,
    data: shown.filter((row) => groupOf(row) === key),
  })).filter(({ data }) => data.length > 0);
  const press = (athleteId: string): void =>
    checked ? setChecked(toggled(checked, athleteId)) : onOpen(athleteId);

  const actions = (
    <>
      {first && (
        <IconButton
          icon={checked ? 'close' : 'checkbox-multiple-marked-outline'}
          label={checked ? commonText('cancel') : t('select')}
          onPress={() => setChecked(checked ? undefined : [])}
        />
      )}
      {first && <IconButton icon="calendar-plus" label={t('assign')} onPress={() => setSheet('assign')} />}
      <IconButton icon="account-plus-outline" label={t('invite')} onPress={() => setSheet('invite')} />
    </>
  );
  const footer = checked && (
    <Row>
      <Button label={commonText('all')} onPress={() => setChecked([...new Set([...checked, ...shownIds])])} />
      <Button
        grow
        label={t('assignTo', { count: checked.length })}
        disabled={checked.length === 0}
        onPress={() => setSheet('assign')}
      />
    </Row>
  );
  const subtitle =
    first &&
    t('reviewedCount', { done: rows.filter(({ isReviewed }) => isReviewed).length, total: rows.length });

  return (
    <Screen
      place="tab"
      isSidePane={currentId !== undefined}
      scroll={false}
      title={t('roster')}
      subtitle={subtitle}
      actions={actions}
      footer={footer}
    >
      <FetchState of={roster} />
      {first && (
        <Column gap="none">
          <Row gap="xs">
            <Column grow>
              <SearchField label={t('search')} value={query} onChange={setQuery} />
            </Column>
            <IconButton
              icon={sport ? SPORT_ICONS[sport] : 'filter-variant'}
              tone={sport ?? 'softInk'}
              fill="field"
              label={t('sportFilter', { sport: sport ? sportName(sport) : commonText('all') })}
              onPress={() => setSheet('sport')}
            />
          </Row>
          <Pager
            title={dateRangeText(first.weekStart, shiftDate(first.weekStart, 6))}
            previousLabel={t('previousWeek')}
            nextLabel={t('nextWeek')}
            home={weekOffset === 0 ? undefined : { label: t('now'), onPress: () => onWeekOffset(0) }}
            onStep={(direction) => onWeekOffset(weekOffset + direction)}
          />
          {shown.length === 0 && <EmptyState icon="magnify" title={t('noMatch')} />}
        </Column>
      )}
      {roster.data?.length === 0 && (
        <EmptyState
          icon="account-group-outline"
          title={t('noAthletes')}
          detail={t('noAthletesDetail', { limit: LIMITS.rosterAthletes })}
        >
          <Button kind="main" label={t('inviteFirst')} onPress={() => setSheet('invite')} />
        </EmptyState>
      )}
      <SectionList
        style={styles.list}
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ athleteId }) => athleteId}
        renderSectionHeader={({ section }) => (
          <Text kind="label" role="heading" aria-level={2} style={styles.heading}>
            {t(section.key)}
          </Text>
        )}
        renderItem={({ item }) => (
          <RosterRowView
            row={item}
            isCurrent={!checked && item.athleteId === currentId}
            isChecked={checked?.includes(item.athleteId)}
            onPress={press}
          />
        )}
      />
      {sheet === 'invite' && <InviteSheet onClose={close} />}
      {sheet === 'assign' && (
        <AssignFlow
          athleteIds={checked?.length ? checked : shownIds}
          onAssigned={() => setChecked(undefined)}
          onClose={close}
        />
      )}
      {sheet === 'sport' && (
        <MenuSheet
          title={t('sport')}
          onClose={close}
          entries={[
            { icon: 'account-group-outline', title: commonText('all'), onPress: () => onSport(undefined) },
            ...SPORTS.filter((one) => filterRoster(rows, '', one).length > 0).map((one) => ({
              icon: SPORT_ICONS[one],
              iconTone: one,
              title: sportName(one),
              onPress: () => onSport(one),
            })),
          ]}
        />
      )}
    </Screen>
  );
}
