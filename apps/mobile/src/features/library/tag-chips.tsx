import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '@/components/ui';

interface TagChipsProps<Tag> {
  label: string;
  tags: readonly Tag[];
  nameOf: (tag: Tag) => string;
  value: readonly Tag[];
  onChange: (value: Tag[]) => void;
}

const toggled = <Item,>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

/** Any of several. */
export function TagChips<Tag extends string>({
  label,
  tags,
  nameOf,
  value,
  onChange,
}: TagChipsProps<Tag>): ReactNode {
  return (
    <ChipGroup label={label}>
      {tags.map((tag) => (
        <Chip
          key={tag}
          role="checkbox"
          label={nameOf(tag)}
          selected={value.includes(tag)}
          onPress={() => onChange(toggled(value, tag))}
        />
      ))}
    </ChipGroup>
  );
}
