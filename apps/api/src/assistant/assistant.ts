import { setImmediate } from 'node:timers/promises';
import {
  answer,
  isHealthTopic,
  understand,
  type Reply,
  type Topic,
  type Trainee,
} from '@multisport/shared/planner';
import type { ChatMessage, ChatRequest, User } from '@multisport/shared/records';
import { workoutTotals } from '@multisport/shared/workout';
import { Inject, Injectable } from '@nestjs/common';
import { v5 as derivedId, v7 as newId } from 'uuid';
import { RateLimiter } from '../auth/rate-limiter';
import { Clock } from '../core/clock';
import { logFault } from '../core/log-fault';
import type { Db } from '../db/database';
import type { EventStream } from '../http/event-stream';
import { RecordStore } from '../sync/record-store';
import { benchmarkReply } from './benchmark-reply';
import { CoachedAthletes, replyAbout, type Subject } from './coached-athletes';
import { LanguageModel, ModelFailure } from './language-model';
import { MessageCap } from './message-cap';
import { modelReply } from './model-reply';
import { Trainees } from './trainees';

/** Gives nothing to leave the question to the usual coach. `text` is the message in lower case, tidied. */
export type TopicAnswerer = (user: User, trainee: Trainee, text: string) => Promise<Reply | undefined>;

interface Turn {
  user: User;
  subject: Subject;
  trainee: Trainee;
  request: ChatRequest;
  earlier: ChatMessage[];
  say: (text: string) => void;
  signal: AbortSignal;
}

const REPLY_IDS = '6f1d5c0e-8b0a-4a53-9d56-3a7f0c2e41b7';
/** Pro has no cap and a retry is free, so this is what bounds the operator's bill. */
const MODEL_CALLS = { max: 60, windowMin: 60 };
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/gu;

/** Sentence by sentence, as a model's text would arrive. */
const chunksOf = (text: string): string[] => text.split(/(?<=[.:?]\s)(?=\S)/);

/** The first turn may come before the event loop has looked at its sockets. */
async function otherRequests(): Promise<void> {
  await setImmediate();
  await setImmediate();
}

@Injectable()
export class Assistant {
  private readonly answerers = new Map<Topic, TopicAnswerer>();

  constructor(
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(Trainees) private readonly trainees: Trainees,
    @Inject(CoachedAthletes) private readonly athletes: CoachedAthletes,
    @Inject(MessageCap) private readonly cap: MessageCap,
    @Inject(LanguageModel) private readonly model: LanguageModel,
    @Inject(RateLimiter) private readonly limiter: RateLimiter,
    @Inject(Clock) private readonly clock: Clock,
  ) {}

  /** Lets another module answer a topic from data of its own, ahead of both coaches. */
  answerTopic(topic: Topic, answerer: TopicAnswerer): void {
    this.answerers.set(topic, answerer);
  }

  /** Throws before the stream is opened where the message is refused. */
  async chat(userId: string, request: ChatRequest, openStream: () => EventStream): Promise<void> {
    const user = await this.trainees.user(userId);
    const subject = await this.athletes.subjectOf(user, request);
    const athleteId = subject.athlete?.id;
    const [trainee, conversation] = await Promise.all([
      this.trainees.load(subject.athlete ?? user),
      this.trainees.conversation(userId),
    ]);
    const { question, answered } = await this.admit(user, { ...request, athleteId });
    const stream = openStream();
    const message: ChatMessage = {
      id: derivedId(request.id, REPLY_IDS),
      userId,
      role: 'assistant',
      content: '',
      cards: [],
      createdAt: new Date(Date.parse(question.createdAt) + 1).toISOString(),
      replyTo: question.id,
      writtenBy: 'rules',
      athleteId,
    };
    const say = (text: string): void => {
      message.content += text;
      stream.send('text', { text });
    };

    try {
      if (answered) say(answered.content);
      else {
        const earlier = conversation.filter(
          (other) => other.athleteId === athleteId && other.id !== question.id && other.id !== message.id,
        );
        await this.write(message, { user, subject, trainee, request, earlier, say, signal: stream.closed });
        // Writing a year's plan and checking it for storage each take a while, so other requests go between them.
        await otherRequests();
        await this.keep(message);
      }
      const { cards, ...rest } = answered ?? message;
      stream.send('cards', { cards, message: rest });
    } catch (error) {
      if (!(error instanceof ModelFailure)) logFault('Assistant', error);
      await this.cap.refund(userId, request);
      if (message.content && message.writtenBy === 'model')
        await this.keep({ ...message, cards: [], plan: undefined, isPartial: true });
      stream.send(
        'error',
        error instanceof ModelFailure
          ? { code: 'model_failed', message: error.message }
          : { code: 'internal', message: 'The reply could not be written.' },
      );
    } finally {
      stream.end();
    }
  }

  /** Counts the message and stores it. `answered` is the whole reply that an earlier try already got. */
  private admit(
    user: User,
    request: ChatRequest,
  ): Promise<{ question: ChatMessage; answered?: ChatMessage }> {
    return this.store.transact(user.id, async (tx) => {
      const { id, content, athleteId } = request;
      const stored = await this.store.get(user.id, 'chatMessage', id, tx);
      const isRetry = stored?.content === content;
      const reply = isRetry
        ? await this.store.get(user.id, 'chatMessage', derivedId(id, REPLY_IDS), tx)
        : undefined;
      if (isRetry && reply && !reply.isPartial) return { question: stored, answered: reply };

      await this.cap.admit(user, request, tx);
      if (isRetry) return { question: stored };
      const createdAt = new Date(this.clock.nowMs()).toISOString();
      const question: ChatMessage = {
        id,
        userId: user.id,
        role: 'user',
        content,
        cards: [],
        createdAt,
        athleteId,
      };
      await this.keep(question, tx);
      return { question };
    });
  }

  /** Fills in `message`, by whichever coach the question is for. */
  private async write(message: ChatMessage, turn: Turn): Promise<void> {
    const { user, subject, trainee, request, earlier, say, signal } = turn;
    const asked = understand(subject.content, trainee, earlier);
    const topic = asked.kind === 'topic' ? asked.topic : undefined;
    const special = subject.athlete
      ? replyAbout(subject.athlete, user.id, asked, trainee)
      : asked.kind === 'topic'
        ? await this.answerers.get(asked.topic)?.(user, trainee, asked.text)
        : undefined;

    let reply: Omit<Reply, 'text'>;
    if (!special && !request.builtIn && !isHealthTopic(topic) && this.model.mayRead(user)) {
      message.writtenBy = 'model';
      await this.limiter.spend(`model:${user.id}`, MODEL_CALLS, user.id).catch((error: Error) => {
        throw new ModelFailure(error.message);
      });
      reply = await modelReply(this.model, { trainee, earlier, content: request.content, say, signal });
      if (signal.aborted) {
        message.isPartial = true;
        return;
      }
    } else {
      const { text, ...rest } = special ?? benchmarkReply(request.content, trainee) ?? answer(asked, trainee);
      chunksOf(text).forEach(say);
      reply = rest;
    }
    const cards = reply.cards.map((card) => ({
      ...card,
      id: newId(),
      ownerId: user.id,
      source: 'ai' as const,
      estDurationSec: card.estDurationSec ?? workoutTotals(card, trainee.athlete).durationSec,
    }));
    Object.assign(message, reply, { cards });
  }

  private keep(message: ChatMessage, openTx?: Db): Promise<void> {
    const data = { ...message, content: message.content.replace(UNSTORABLE, '') };
    const save = async (tx: Db): Promise<void> => {
      await this.athletes.requireLink(message, tx);
      await this.store.save(message.userId, [{ collection: 'chatMessage', data }], { tx });
    };
    return this.store.transact(message.userId, save, openTx);
  }
}
