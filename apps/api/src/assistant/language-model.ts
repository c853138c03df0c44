import type { AssistantStatus, User } from '@multisport/shared/records';
import { Inject, Injectable } from '@nestjs/common';
import type { ModelMessage, TextStreamPart, ToolSet } from 'ai';
import { log } from '../core/log';
import { SETTINGS, type Settings } from '../core/settings';

/** The model gave no whole answer. The message is fit to show. */
export class ModelFailure extends Error {}

export interface ModelCall {
  system: string;
  messages: ModelMessage[];
  tools?: ToolSet;
  /** Ends the stream quietly. */
  signal?: AbortSignal;
}

const MAX_STEPS = 6;
const MAX_OUTPUT_TOKENS = 2000;
const WHOLE_ENDINGS = ['stop', 'tool-calls', 'length'];

function failureOf(cause: unknown): ModelFailure {
  const isBusy = (cause as { statusCode?: number } | undefined)?.statusCode === 429;
  return new ModelFailure(
    isBusy ? 'The language model is busy.' : 'The language model did not finish its answer.',
    { cause },
  );
}

/** The operator's OpenAI-compatible endpoint. Without one, nothing here is loaded and no host is contacted. */
@Injectable()
export class LanguageModel {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  get description(): AssistantStatus['model'] {
    const { AI_BASE_URL, AI_MODEL } = this.settings;
    return AI_BASE_URL && AI_MODEL ? { name: AI_MODEL, host: new URL(AI_BASE_URL).hostname } : undefined;
  }

  /** Ask this before putting anything of a user's into a call. */
  mayRead(user: User): boolean {
    return this.description !== undefined && user.allowsLanguageModel === true;
  }

  /** Throws a `ModelFailure` on an error, a silence or an answer that breaks off. */
  async *stream({ signal, ...call }: ModelCall): AsyncGenerator<TextStreamPart<ToolSet>> {
    const [{ stepCountIs, streamText }, { createOpenAICompatible }] = await Promise.all([
      import('ai'),
      import('@ai-sdk/openai-compatible'),
    ]);
    const { AI_BASE_URL = '', AI_MODEL = '', AI_API_KEY, AI_TIMEOUT_SEC } = this.settings;
    const ending = new AbortController();
    const end = (): void => ending.abort();
    const silence = setTimeout(end, AI_TIMEOUT_SEC * 1000);
    signal?.addEventListener('abort', end);
    try {
      if (signal?.aborted) return;
      const { fullStream } = streamText({
        ...call,
        model: createOpenAICompatible({
          name: 'operator',
          baseURL: AI_BASE_URL,
          apiKey: AI_API_KEY,
          supportsStructuredOutputs: true,
        })(AI_MODEL),
        stopWhen: stepCountIs(MAX_STEPS),
        maxOutputTokens: MAX_OUTPUT_TOKENS,
        // The user is waiting, and is offered Retry or the built-in coach instead.
        maxRetries: 0,
        abortSignal: ending.signal,
        // Errors also arrive in the stream. The default handler would log the request, training data and all.
        onError: () => undefined,
      });
      for await (const part of fullStream) {
        silence.refresh();
        if (part.type === 'error') throw part.error;
        if (part.type === 'abort') throw new Error(`It was silent for ${AI_TIMEOUT_SEC} s.`);
        if (part.type === 'finish-step' && !WHOLE_ENDINGS.includes(part.finishReason))
          throw new Error('Its answer broke off.');
        yield part;
      }
    } catch (error) {
      if (signal?.aborted) return;
      // Not the provider's own words, which can repeat the athlete's or the key.
      const failure = failureOf(error);
      const { name, statusCode } = Object(error) as Record<string, unknown>;
      log.warn({ source: 'LanguageModel', error: { name, statusCode } }, failure.message);
      throw failure;
    } finally {
      clearTimeout(silence);
      signal?.removeEventListener('abort', end);
      end();
    }
  }
}
