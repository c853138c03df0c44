import {
  exercisesTagged,
  hasFilters,
  searchExercises,
  type ExerciseFacts,
  type TagFilters,
} from '@multisport/shared/exercises';
import type { Sport } from '@multisport/shared/records';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { Button, Chip, Column, EmptyState, IconButton, Row, SearchField, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { libraryText as t } from '@/i18n/en/library';
import { ExerciseForm } from './exercise-form';
import { LibraryRow } from './library-row';
import { FilterBar, TagSheet } from './filter-bar';
import { useLibrary } from './use-library';

interface ExerciseListProps {
  /** Its exercises come first. */
  sport?: Sport;
  /** Makes the rows checkboxes. */
  chosen?: readonly ExerciseFacts[];
  offersArchived?: boolean;
  /** Also called with an exercise that the user has just created. */
  onPress: (exercise: ExerciseFacts) => void;
}

/** The list lays out every row that it is given, so it is given more only as the user scrolls. */
const FIRST_ROWS = 60;
const KEEP_SCROLL_OFFSET = { disabled: true };

function NoMatch({
  typed,
  onClear,
  onCreate,
}: {
  typed: string;
  onClear?: () => void;
  onCreate: () => void;
}): ReactNode {
  return (
    <EmptyState icon="magnify" title={t('noMatch')} detail={t('noMatchDetail')}>
      {onClear && <Button label={t('clearFilters')} onPress={onClear} />}
      <Button
        icon="plus"
        label={typed ? t('createNamed', { name: typed }) : t('create')}
        onPress={onCreate}
      />
    </EmptyState>
  );
}

/** Search, filters and rows. It fills its parent and scrolls itself. */
export function ExerciseList({ sport, chosen, offersArchived, onPress }: ExerciseListProps): ReactNode {
  const { active, archived, isOrderedByUse } = useLibrary(sport);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<TagFilters>({});
  const [wantsArchived, setWantsArchived] = useState(false);
  const [sheet, setSheet] = useState<keyof TagFilters | 'create'>();
  const [rowLimit, setRowLimit] = useState(FIRST_ROWS);
  const list = useRef<FlashListRef<ExerciseFacts>>(null);

  const showsArchived = wantsArchived && archived.length > 0;
  const matches = exercisesTagged(searchExercises(showsArchived ? archived : active, query), filters);
  const isFiltered = hasFilters(filters);
  const typed = query.trim();

  const scrollToTop = (): void => {
    setRowLimit(FIRST_ROWS);
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
  };
  const search = (text: string): void => {
    setQuery(text);
    scrollToTop();
  };
  const filter = (next: TagFilters): void => {
    setFilters(next);
    scrollToTop();
  };
  const closeSheet = (): void => setSheet(undefined);

  return (
    <Column gap="xs" grow>
      <Row>
        <Column grow>
          <SearchField label={t('search')} value={query} onChange={search} />
        </Column>
        <IconButton icon="plus" fill="field" label={t('create')} onPress={() => setSheet('create')} />
      </Row>
      <FilterBar filters={filters} onOpen={setSheet}>
        {offersArchived && archived.length > 0 && (
          <Chip
            role="checkbox"
            label={t('archived')}
            selected={showsArchived}
            onPress={() => setWantsArchived(!showsArchived)}
          />
        )}
        {isFiltered && <Chip icon="close" tone="softInk" label={t('clear')} onPress={() => filter({})} />}
      </FilterBar>
      <Text kind="caption" role="status">
        {joinParts(t('count', { count: matches.length }), isOrderedByUse && !typed && t('mostUsedFirst'))}
      </Text>
      <FlashList
        ref={list}
        role="group"
        aria-label={t('exercises')}
        data={matches.slice(0, rowLimit)}
        onEndReached={() => setRowLimit(Math.max(rowLimit, Math.min(2 * rowLimit, matches.length)))}
        onEndReachedThreshold={2}
        drawDistance={72}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <LibraryRow exercise={item} isChosen={chosen?.some(({ id }) => id === item.id)} onPress={onPress} />
        )}
        ListEmptyComponent={
          <NoMatch
            typed={typed}
            onClear={isFiltered ? () => filter({}) : undefined}
            onCreate={() => setSheet('create')}
          />
        }
      />
      {sheet === 'create' ? (
        <ExerciseForm name={typed} sport={sport} onSaved={onPress} onClose={closeSheet} />
      ) : (
        sheet && (
          <TagSheet
            kind={sheet}
            filters={filters}
            matchCount={matches.length}
            onChange={filter}
            onClose={closeSheet}
          />
        )
      )}
    </Column>
  );
}
