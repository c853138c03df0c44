import type { ChatCard } from '@multisport/shared/records';
import { lendToBuilder, useGivenBack } from '@/features/builder';
import { saveRecord } from '@/store';
import { keepAsTemplate, workoutOf } from './card-actions';
import type { Exchange } from './exchanges';

const LENDER = 'assistant';

interface CardPlace {
  messageId: string;
  cardId: string | undefined;
}

export const editCard = (messageId: string, card: ChatCard): void =>
  lendToBuilder<CardPlace>({
    lender: LENDER,
    lenderHref: '/assistant',
    name: card.id ?? messageId,
    place: { messageId, cardId: card.id },
    workout: workoutOf(card),
  });

/** Puts what the builder gives back on its card, or among the templates when the chat was cleared meanwhile. */
export function useEditedCards(exchanges: readonly Exchange[]): void {
  useGivenBack<CardPlace>(LENDER, (workout, { messageId, cardId }) => {
    const message = exchanges.find(({ answer }) => answer?.id === messageId)?.answer;
    if (!message) return keepAsTemplate(workout);
    const cards = message.cards.map((card) =>
      card.id === cardId ? { ...workout, id: card.id, date: card.date } : card,
    );
    saveRecord('chatMessage', { ...message, cards });
  });
}
