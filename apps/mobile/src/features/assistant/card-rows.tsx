import type { Athlete, ChatCard } from '@multisport/shared/records';
import { workoutTimeline } from '@multisport/shared/workout';
import { useState, type ReactNode } from 'react';
import { Item, Sheet, Text } from '@/components/ui';
import {
  dayName,
  joinParts,
  SportIcon,
  workoutSizeText,
  workoutTitle,
  ZoneProfile,
} from '@/features/workout-view';
import { useToday } from '@/store';
import { CardDetails } from './card-details';

interface CardRowsProps {
  cards: readonly ChatCard[];
  athlete: Athlete;
  /** The buttons under an opened workout. */
  renderButtons?: (card: ChatCard, close: () => void) => ReactNode;
}

/** A row for each workout of a week, which opens it in a sheet. */
export function CardRows({ cards, athlete, renderButtons }: CardRowsProps): ReactNode {
  const today = useToday();
  const [openIndex, setOpenIndex] = useState(-1);
  const opened = cards[openIndex];
  const close = (): void => setOpenIndex(-1);
  return (
    <>
      {cards.map((card, index) => (
        <Item
          key={index}
          leading={<SportIcon sport={card.sport} size={22} />}
          title={workoutTitle(card)}
          detail={joinParts(card.date && dayName(card.date, today), workoutSizeText(card, athlete))}
          trailing={
            <ZoneProfile steps={workoutTimeline(card, athlete)} athlete={athlete} width={72} height={26} />
          }
          onPress={() => setOpenIndex(index)}
        />
      ))}
      {opened && (
        <Sheet title={workoutTitle(opened)} onClose={close} footer={renderButtons?.(opened, close)}>
          <CardDetails card={opened} athlete={athlete} />
          {opened.note ? <Text kind="caption">{opened.note}</Text> : null}
        </Sheet>
      )}
    </>
  );
}
