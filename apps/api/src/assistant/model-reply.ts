import type { Reply, Trainee } from '@multisport/shared/planner';
import type { ChatMessage } from '@multisport/shared/records';
import { ModelFailure, type LanguageModel } from './language-model';
import { modelMessages, systemPrompt } from './model-prompt';
import { toolsFor, type Proposal } from './model-tools';

const MOST_TEXT_CHARS = 20_000;
const MOST_CARDS = 400;

/** Gives each bad card one step in which to be repaired. After a second failure nothing more is taken. */
class Repairs {
  private failedNow = 0;
  private awaited = 0;
  private dropped = 0;

  get isClosed(): boolean {
    return this.dropped > 0;
  }

  get unrepaired(): number {
    return this.dropped + this.awaited + this.failedNow;
  }

  startStep(): void {
    this.awaited += this.failedNow;
    this.failedNow = 0;
  }

  note(isValid: boolean): void {
    if (this.isClosed) return;
    if (!isValid && this.awaited > 0) this.dropped++;
    else if (!isValid) this.failedNow++;
    this.awaited = Math.max(0, this.awaited - 1);
  }
}

interface Turn {
  trainee: Trainee;
  earlier: readonly ChatMessage[];
  content: string;
  say: (text: string) => void;
  signal: AbortSignal;
}

/** Streams the model's text through `say`, and gives the cards that passed. */
export async function modelReply(
  model: LanguageModel,
  { trainee, earlier, content, say, signal }: Turn,
): Promise<Omit<Reply, 'text'>> {
  const repairs = new Repairs();
  let proposed: Proposal = { cards: [] };
  let saidChars = 0;
  let startsParagraph = false;
  const write = (text: string): void => {
    say(startsParagraph && saidChars > 0 ? `\n\n${text}` : text);
    saidChars += text.length;
    startsParagraph = false;
  };

  const call = {
    system: systemPrompt(trainee),
    messages: modelMessages(earlier, content),
    tools: toolsFor(trainee),
    signal,
  };
  for await (const part of model.stream(call)) {
    if (part.type === 'start-step') {
      repairs.startStep();
      startsParagraph = true;
    } else if (part.type === 'text-delta') {
      write(part.text.slice(0, MOST_TEXT_CHARS - saidChars));
    } else if (
      (part.type === 'tool-result' || part.type === 'tool-error') &&
      part.toolName.startsWith('propose_')
    ) {
      repairs.note(part.type === 'tool-result');
      if (part.type === 'tool-result') {
        const { cards, plan, brief } = part.output as Proposal;
        // A second plan is a revision of the first, not an addition to it.
        proposed = plan
          ? { cards, plan, brief }
          : { brief, ...proposed, cards: [...proposed.cards, ...cards].slice(0, MOST_CARDS) };
      }
    }
    if (repairs.isClosed || saidChars >= MOST_TEXT_CHARS) break;
  }

  startsParagraph = true;
  if (repairs.unrepaired > 0 && !signal.aborted) {
    write(
      `${repairs.unrepaired === 1 ? 'One workout was' : `${repairs.unrepaired} workouts were`} left out for failing the app’s checks.`,
    );
  }
  if (saidChars === 0 && proposed.cards.length === 0 && !signal.aborted)
    throw new ModelFailure('The language model gave an empty answer.');
  return { ...proposed, choices: [] };
}
