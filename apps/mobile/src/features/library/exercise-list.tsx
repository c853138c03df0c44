import {
  exercisesTagged,
  hasFilters,
  searchExercises,
  type ExerciseFacts,
  type TagFilters,
} from '@multisport/shared/exercises';
import type { Sport } from '@multisport/shared/records';
import { useRef, useState, type ReactNode } from 'react';
import { Button, Chip, Column, EmptyState, IconButton, Row, SearchField, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { libraryText as t } from '@/i18n/en/library';
import { ExerciseForm } from './exercise-form';
import { LibraryRows, type LibraryRowsHandle } from './library-rows';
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
  const rows = useRef<LibraryRowsHandle>(null);

  const showsArchived = wantsArchived && archived.length > 0;
  const matches = exercisesTagged(searchExercises(showsArchived ? archived : active, query), filters);
  const isFiltered = hasFilters(filters);
  const typed = query.trim();

  const search = (text: string): void => {
    setQuery(text);
    rows.current?.scrollToTop();
  };
  const filter = (next: TagFilters): void => {
    setFilters(next);
    rows.current?.scrollToTop();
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
      <LibraryRows
        ref={rows}
        exercises={matches}
        chosen={chosen}
        onPress={onPress}
        empty={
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
