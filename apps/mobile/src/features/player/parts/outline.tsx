import { isDone, type Slot } from '@multisport/shared/player';
import { memo, type ReactNode } from 'react';
import { Icon, Item, Text } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { act } from '../engine/store';
import { closeOverlay } from '../overlay';
import { describeSlot } from '../wording';
import { useSetting } from './slot-views';

interface LineProps {
  /** The first that is still open, else the last. */
  slot: Slot;
  done: number;
  total: number;
  isShown: boolean;
  bare: boolean;
  onOpenSets?: (cardId: string) => void;
}

const Line = memo(function Line({ slot, done, total, isShown, bare, onOpenSets }: LineProps): ReactNode {
  const { title, detail } = describeSlot(slot, useSetting());
  const goThere = (): void => {
    closeOverlay();
    act({ type: 'goTo', slotId: slot.id });
  };
  const openSets = slot.face === 'sets' && onOpenSets ? () => onOpenSets(slot.cardId) : undefined;
  const status =
    done === total ? (
      <Icon name="check-circle" tone="good" />
    ) : (
      <Text kind="caption">{t('progress', { done, total })}</Text>
    );
  return (
    <Item
      bare={bare}
      title={title}
      detail={detail}
      tone={isShown ? 'accent' : undefined}
      trailing={status}
      onPress={isShown ? undefined : (openSets ?? (slot.outcome ? undefined : goThere))}
    />
  );
});

interface OutlineProps {
  cards: Slot[][];
  shownId: string | undefined;
  bare?: boolean;
  /** Opens an exercise's table without moving the workout there. */
  onOpenSets?: (cardId: string) => void;
}

/** Every line of the workout with how much of it is done. A tap goes there. */
export function Outline({ cards, shownId, bare = false, onOpenSets }: OutlineProps): ReactNode {
  return cards.map((card) => {
    const slot = card.find(({ outcome }) => !outcome) ?? (card.at(-1) as Slot);
    return (
      <Line
        key={slot.cardId}
        slot={slot}
        done={card.filter(isDone).length}
        total={card.length}
        isShown={slot.cardId === shownId}
        bare={bare}
        onOpenSets={onOpenSets}
      />
    );
  });
}
