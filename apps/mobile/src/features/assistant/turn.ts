import type { AssistantStatus, ChatCard, ChatMessage, ChatRequest } from '@multisport/shared/records';
import { create } from 'zustand';
import { openPaywall } from '@/features/billing';
import { assistantText as t } from '@/i18n/en/assistant';
import { watchConnectivity } from '@/platform/connectivity';
import {
  api,
  describeApiError,
  flushToDisk,
  onAccountClose,
  readDeviceValue,
  readEventStream,
  setDeviceValue,
  syncNow,
  useDeviceValue,
} from '@/store';

/** The latest message, from when it is sent until its reply has synced. It is kept on disk. */
export interface Turn {
  request: ChatRequest;
  writtenBy: ChatMessage['writtenBy'];
  state: 'sending' | 'offline' | 'failed' | 'answered';
  /** As far as the reply got. */
  text?: string;
  failure?: { code: string; message: string };
  reply?: ChatMessage;
}

const TURN = 'assistant.turn';
const STATUS = 'assistant.status';
const DRAFT = 'assistant.draft';
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 30_000;

/** Text that is arriving stays out of the disk queue. */
const useArriving = create<{ text: string }>(() => ({ text: '' }));

/** Ends the try under way, or the wait for the next one. */
let endAttempt: (() => void) | undefined;
onAccountClose(() => endAttempt?.());

export function useTurn(): Turn | undefined {
  const turn = useDeviceValue<Turn>(TURN);
  const { text } = useArriving();
  return turn?.state === 'sending' ? { ...turn, text } : turn;
}

export const useStatus = (): AssistantStatus | undefined => useDeviceValue(STATUS);
export const useDraft = (): string => useDeviceValue<string>(DRAFT) ?? '';
export const setDraft = (text: string): void => setDeviceValue(DRAFT, text || undefined);

export function refreshStatus(): void {
  api
    .get<AssistantStatus>('/ai/status')
    .then(({ data }) => setDeviceValue(STATUS, data))
    // Offline, the last known count stays in view.
    .catch(() => undefined);
}

export function dropTurn(): void {
  endAttempt?.();
  setDeviceValue(TURN, undefined);
}

/** Takes back a message that the server never accepted, leaving its text in the field. */
export function withdraw({ request }: Turn): void {
  dropTurn();
  setDraft([request.content, readDeviceValue<string>(DRAFT)].filter(Boolean).join(' '));
}

function retryLater(turn: Turn, waitMs: number): void {
  setDeviceValue(TURN, { ...turn, state: 'offline' });
  const retry = (): void => void send(turn, Math.min(2 * waitMs, LONGEST_RETRY_MS));
  const timer = setTimeout(retry, waitMs);
  const stopWatching = watchConnectivity(retry);
  endAttempt = () => {
    endAttempt = undefined;
    clearTimeout(timer);
    stopWatching();
  };
}

/** From then on the synced messages alone tell the story, and go when they are erased. */
async function forgetOnceSynced(): Promise<void> {
  const turn = readDeviceValue<Turn>(TURN);
  if ((await syncNow()) && turn?.state === 'answered' && turn === readDeviceValue(TURN)) dropTurn();
}

/** Also the way to retry: the server knows a message by its id and charges for it once. */
export async function send(
  { request, writtenBy }: Pick<Turn, 'request' | 'writtenBy'>,
  retryMs = FIRST_RETRY_MS,
): Promise<void> {
  endAttempt?.();
  const attempt = new AbortController();
  endAttempt = () => {
    endAttempt = undefined;
    attempt.abort();
  };
  const turn: Turn = { request, writtenBy, state: 'sending' };
  useArriving.setState({ text: '' });
  // A quiet retry keeps the offline notice up until the server answers.
  if (retryMs === FIRST_RETRY_MS) setDeviceValue(TURN, turn);

  let isOpen = false;
  let ending: Partial<Turn> = { state: 'failed', failure: { code: 'broken', message: t('brokeOff') } };
  const onEvent = (name: string, data: unknown): void => {
    if (name === 'text')
      useArriving.setState(({ text }) => ({ text: text + (data as { text: string }).text }));
    if (name === 'error') ending = { state: 'failed', failure: data as Turn['failure'] };
    if (name === 'cards') {
      const { cards, message } = data as { cards: ChatCard[]; message: ChatMessage };
      ending = { state: 'answered', reply: { ...message, cards } };
    }
  };
  const onOpen = (): void => {
    isOpen = true;
    setDeviceValue(TURN, turn);
  };
  const refusal = await readEventStream('/ai/chat', {
    body: request,
    signal: attempt.signal,
    onOpen,
    onEvent,
  }).then(() => undefined, describeApiError);
  // The notice that a message is kept must be true by the time that it shows.
  if (refusal && !attempt.signal.aborted) await flushToDisk();
  if (attempt.signal.aborted) return;
  endAttempt = undefined;

  if (refusal && !isOpen && refusal.code === 'offline') return retryLater(turn, retryMs);
  if (refusal?.status === 402) {
    withdraw(turn);
    openPaywall('aiMessagesPerDay');
  } else {
    if (refusal && !isOpen) ending = { state: 'failed', failure: refusal };
    setDeviceValue(TURN, { ...turn, text: useArriving.getState().text, ...ending });
    void forgetOnceSynced();
  }
  refreshStatus();
}

export function stop(turn: Turn): void {
  endAttempt?.();
  setDeviceValue(TURN, { ...turn, state: 'failed', failure: { code: 'stopped', message: t('stopped') } });
  refreshStatus();
}

/** Picks up a message that was on its way when the app was closed. */
export function resumeTurn(): void {
  const turn = readDeviceValue<Turn>(TURN);
  if (!endAttempt && (turn?.state === 'sending' || turn?.state === 'offline')) void send(turn);
  if (turn?.state === 'answered') void forgetOnceSynced();
}
