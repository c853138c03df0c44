import { EQUIPMENT, type TagFilters } from '@multisport/shared/exercises';
import { MUSCLES, SPORTS, type Sport } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button, Chip, ChipGroup, Row, Sheet } from '@/components/ui';
import { sportName } from '@/features/workout-view';
import { libraryText as t } from '@/i18n/en/library';
import { TagChips } from './tag-chips';
import { tagName } from './wording';

type Kind = keyof TagFilters;

const KINDS: Record<Kind, { tags: readonly string[]; nameOf: (tag: string) => string }> = {
  muscles: { tags: MUSCLES, nameOf: tagName },
  equipment: { tags: EQUIPMENT, nameOf: tagName },
  sports: { tags: SPORTS, nameOf: (tag) => sportName(tag as Sport) },
};

function chipLabel(kind: Kind, [first, ...others]: readonly string[] = []): string {
  if (first === undefined) return t(kind);
  const name = KINDS[kind].nameOf(first);
  return others.length === 0 ? name : t('manyChosen', { first: name, others: others.length });
}

interface FilterBarProps {
  filters: TagFilters;
  /** Further chips. */
  children?: ReactNode;
  onOpen: (kind: Kind) => void;
}

export function FilterBar({ filters, onOpen, children }: FilterBarProps): ReactNode {
  const open = (kind: Kind): void => {
    Keyboard.dismiss();
    onOpen(kind);
  };
  return (
    <ChipGroup label={t('filters')} scroll>
      {(['muscles', 'equipment', 'sports'] as const).map((kind) => (
        <Chip
          key={kind}
          role="button"
          icon="chevron-down"
          label={chipLabel(kind, filters[kind])}
          selected={Boolean(filters[kind]?.length)}
          onPress={() => open(kind)}
        />
      ))}
      {children}
    </ChipGroup>
  );
}

interface TagSheetProps {
  filters: TagFilters;
  onChange: (filters: TagFilters) => void;
  kind: Kind;
  matchCount: number;
  onClose: () => void;
}

export function TagSheet({ kind, filters, matchCount, onChange, onClose }: TagSheetProps): ReactNode {
  const chosen = filters[kind] ?? [];
  const choose = (tags: string[]): void => onChange({ ...filters, [kind]: tags });
  const footer = (
    <Row>
      <Button tall label={t('clear')} disabled={chosen.length === 0} onPress={() => choose([])} />
      <Button grow kind="main" label={t('show', { count: matchCount })} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet title={t(kind)} onClose={onClose} footer={footer}>
      <TagChips label={t(kind)} {...KINDS[kind]} value={chosen} onChange={choose} />
    </Sheet>
  );
}
