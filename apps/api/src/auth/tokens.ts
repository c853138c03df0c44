import { hash } from 'node:crypto';
import { ACCOUNT_DELETED } from '@multisport/shared/records';
import { Inject, Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { eq, inArray, lt, sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Database, type Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { API_BASE } from '../http/endpoint';
import { Jobs } from '../jobs/jobs';
import { accounts, deletedSignIns, signInCodes, signIns } from './tables';

const DAY_MS = 86_400_000;
/** Counted from the token's last use. */
export const TOKEN_LIFE_MS = 90 * DAY_MS;
/** How long a device may lie in a drawer and still learn that its account was deleted. */
const DELETION_NOTICE_MS = 730 * DAY_MS;

const digestOf = (token: string): string => hash('sha256', token);

const tokenOf = (request: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/**
 * Checks bearer tokens with one prepared query, several times faster than better-auth's own lookup. Expiry follows
 * the system's time and not `Clock`, because better-auth sets it.
 */
@Injectable()
export class Tokens {
  private readonly signInOf;

  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(Jobs) jobs: Jobs,
  ) {
    const lookup = database.db
      .select({ token: signIns.token, userId: signIns.userId, expiresAt: signIns.expiresAt })
      .from(signIns)
      .where(sql`${signIns.token} = any(${sql.placeholder('tokens')})`)
      .prepare('tokens');
    // Requests that arrive together share a query. Nothing is remembered, so a revoked token fails at once everywhere.
    this.signInOf = new DataLoader(
      async (tokens: readonly string[]) => {
        const found = new Map((await lookup.execute({ tokens })).map((signIn) => [signIn.token, signIn]));
        return tokens.map((token) => found.get(token));
      },
      { cache: false, batchScheduleFn: setImmediate },
    );
    jobs.register('forget-expired-sign-ins', {
      cron: '20 3 * * *',
      async run() {
        for (const table of [signIns, signInCodes, deletedSignIns]) {
          await database.db.delete(table).where(lt(table.expiresAt, new Date()));
        }
      },
    });
  }

  /** Runs before a body is read, so that a stranger cannot make the server parse a large one. */
  guard(fastify: FastifyInstance): void {
    fastify.decorateRequest('userId', '');
    fastify.addHook('onRequest', async (request, reply) => {
      const { url, config } = request.routeOptions;
      if (!url?.startsWith(`${API_BASE}/`) || config.endpoint?.public) return;
      const userId = await this.userIdOf(request);
      if (!userId) throw await this.refusalOf(request);
      request.userId = userId;
      reply.header('cache-control', 'no-store');
    });
  }

  async userIdOf(request: FastifyRequest): Promise<string | undefined> {
    const token = tokenOf(request);
    const signIn = await this.signInOf.load(token);
    const leftMs = (signIn?.expiresAt.getTime() ?? 0) - Date.now();
    if (leftMs <= 0) return undefined;
    if (leftMs < TOKEN_LIFE_MS - DAY_MS) {
      const expiresAt = new Date(Date.now() + TOKEN_LIFE_MS);
      await this.database.db.update(signIns).set({ expiresAt }).where(eq(signIns.token, token));
    }
    return signIn?.userId;
  }

  async revoke(request: FastifyRequest): Promise<void> {
    await this.database.db.delete(signIns).where(eq(signIns.token, tokenOf(request)));
  }

  /** Call in the transaction that deletes the account. */
  async markDeleted(userId: string, tx: Db): Promise<void> {
    const ended = await tx.delete(signIns).where(eq(signIns.userId, userId)).returning();
    const expiresAt = new Date(Date.now() + DELETION_NOTICE_MS);
    // A device whose sign-in had already ended has only the account's id to ask by.
    for (const token of [userId, ...ended.map((signIn) => signIn.token)])
      await tx
        .insert(deletedSignIns)
        .values({ tokenDigest: digestOf(token), expiresAt })
        .onConflictDoNothing();
  }

  /** Those that were noted as deleted, of some tokens or account ids. */
  async deletedAmong(keys: readonly string[]): Promise<string[]> {
    const notes = await this.database.db
      .select()
      .from(deletedSignIns)
      .where(inArray(deletedSignIns.tokenDigest, keys.map(digestOf)));
    return keys.filter((key) => notes.some(({ tokenDigest }) => tokenDigest === digestOf(key)));
  }

  /** Accounts that were noted as deleted and are here all the same, as after a restore. */
  async revivedAccountIds(): Promise<string[]> {
    const digestOfId = sql`encode(sha256(${accounts.id}::text::bytea), 'hex')`;
    const revived = await this.database.db
      .select({ id: accounts.id })
      .from(accounts)
      .innerJoin(deletedSignIns, eq(deletedSignIns.tokenDigest, digestOfId));
    return revived.map(({ id }) => id);
  }

  /** A device clears its copy only when told of a deletion: after any other refusal that copy may be the only one. */
  private async refusalOf(request: FastifyRequest): Promise<ApiError> {
    const headers = { 'www-authenticate': 'Bearer' };
    return (await this.deletedAmong([tokenOf(request)])).length > 0
      ? new ApiError(401, ACCOUNT_DELETED, 'This account has been deleted.', headers)
      : new ApiError(401, 'unauthorized', 'Sign in again.', headers);
  }
}
