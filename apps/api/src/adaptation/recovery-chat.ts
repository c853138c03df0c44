import type { Reply, Trainee } from '@multisport/shared/planner';
import type { User } from '@multisport/shared/records';
import { adjustmentAnswer, readinessAnswer, readinessOf, type Readiness } from '@multisport/shared/recovery';
import { Inject, Injectable } from '@nestjs/common';
import { Assistant } from '../assistant/assistant';
import { Subscriptions } from '../billing/subscriptions';
import { RecordStore } from '../sync/record-store';
import { Adaptation } from './adaptation';
import { readRecoveryLog } from './recovery-logs';

/** The athlete has said how to change it, which the usual coach does better than a score. */
const NAMES_A_CHANGE = /\d|eas[eiy]|hard|short|long|light|without|only|instead|\bno\b/;
const EASIER = 'Make today’s workout easier';

/** Answers a Pro athlete's questions about today from their own data, with or without a language model. */
@Injectable()
export class RecoveryChat {
  constructor(
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(Subscriptions) private readonly tiers: Subscriptions,
    @Inject(Adaptation) private readonly adaptation: Adaptation,
    @Inject(Assistant) assistant: Assistant,
  ) {
    assistant.answerTopic('readiness', async (user, trainee) => {
      const readiness = await this.readiness(user, trainee);
      return (
        readiness && {
          text: readinessAnswer(readiness),
          cards: [],
          choices: ['Adjust today’s workout', '20 min mobility'],
        }
      );
    });
    assistant.answerTopic('adjustToday', async (user, trainee, text) =>
      NAMES_A_CHANGE.test(text) ? undefined : this.adjust(user, trainee),
    );
  }

  /** Nothing without a score. */
  private async readiness(user: User, { today }: Trainee): Promise<Readiness | undefined> {
    if (!(await this.tiers.allows(user.id, 'recovery'))) return undefined;
    const readiness = readinessOf(await readRecoveryLog(this.store, user, today));
    return readiness.score === null ? undefined : readiness;
  }

  private async adjust(user: User, trainee: Trainee): Promise<Reply | undefined> {
    const { today } = trainee;
    const readiness = await this.readiness(user, trainee);
    if (!readiness) return undefined;
    await this.store.transact(user.id, (tx) => this.adaptation.adapt(user, tx));
    const text = adjustmentAnswer(
      readiness,
      await this.store.list(user.id, 'plannedWorkout', { from: today, to: today }),
      today,
    );
    return text === undefined ? undefined : { text, cards: [], choices: [EASIER] };
  }
}
