import type { ChatMessage } from '@multisport/shared/records';
import type { Turn } from './turn';

export interface Exchange {
  id: string;
  question?: string;
  answer?: ChatMessage;
  /** Set while there is no whole answer to the latest message. */
  turn?: Turn;
}

/** Pairs each question with its reply, oldest first, and ends with the turn under way. */
export function exchangesOf(messages: readonly ChatMessage[], turn: Turn | undefined): Exchange[] {
  const byId = new Map<string, Exchange>();
  for (const message of [...messages].sort((a, b) => a.createdAt.localeCompare(b.createdAt))) {
    const id = message.replyTo ?? message.id;
    byId.set(id, {
      id,
      ...byId.get(id),
      ...(message.role === 'user' ? { question: message.content } : { answer: message }),
    });
  }
  if (turn) {
    const { id, content } = turn.request;
    const synced = byId.get(id)?.answer;
    const answer = synced && !synced.isPartial ? synced : turn.reply;
    byId.set(id, { id, question: content, ...(answer ? { answer } : { turn }) });
  }
  return [...byId.values()];
}
