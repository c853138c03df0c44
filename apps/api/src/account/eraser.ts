import { type Change, type Collection, COLLECTION_NAMES } from '@multisport/shared/records';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { NIL } from 'uuid';
import { accounts, rateLimits, signInCodes } from '../auth/tables';
import { Tokens } from '../auth/tokens';
import { CoachLinks } from '../coaching/links';
import { coachLinks, type LinkRow } from '../coaching/tables';
import { Connections } from '../connections/connections';
import { connections } from '../connections/tables';
import type { Db } from '../db/database';
import { ChangeFeed } from '../sync/change-feed';
import { RecordStore } from '../sync/record-store';

/** Of no use without the other person. */
const SHARED_WITH_THEM: readonly string[] = ['coachLink', 'planUpdate'] satisfies Collection[];

/** Deletes an account at once. Every table that refers to `accounts` follows by its foreign key, which also refuses a late write. */
@Injectable()
export class Eraser {
  constructor(
    @Inject(CoachLinks) private readonly links: CoachLinks,
    @Inject(Connections) private readonly connections: Connections,
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(Tokens) private readonly tokens: Tokens,
    @Inject(ChangeFeed) private readonly feed: ChangeFeed,
  ) {}

  async erase(userId: string): Promise<void> {
    await this.links.revokeAllOf(userId);
    do {
      await this.connections.disconnectAll(userId);
    } while (!(await this.links.change((tx) => this.eraseRows(userId, tx))));
  }

  /** Call before the server listens, so that nobody sees an account that a restore brought back. */
  async eraseRevived(): Promise<void> {
    for (const userId of await this.tokens.revivedAccountIds()) await this.erase(userId);
  }

  /** False when another of the user's devices has connected a provider meanwhile, which must be told first. */
  private async eraseRows(userId: string, tx: Db): Promise<boolean> {
    const [account] = await tx.select().from(accounts).where(eq(accounts.id, userId));
    if (!account) return true;
    const { email } = account;
    const named = await tx
      .select()
      .from(coachLinks)
      .where(
        or(
          eq(coachLinks.coachId, userId),
          eq(coachLinks.athleteId, userId),
          eq(coachLinks.inviteEmail, email),
        ),
      );
    const isParty = (link: LinkRow): boolean => link.coachId === userId || link.athleteId === userId;
    const everyone = named.flatMap(({ coachId, athleteId }) => [coachId, athleteId ?? userId]);
    await this.links.lock([userId, ...everyone], tx);
    if (
      (await tx.$count(
        connections,
        and(eq(connections.userId, userId), isNotNull(connections.sealedGrant)),
      )) > 0
    )
      return false;

    // Made by another of the user's devices since the rest were revoked.
    for (const late of named.filter((link) => isParty(link) && link.status !== 'revoked'))
      await this.links.end(late, tx);
    for (const invite of named.filter((link) => !isParty(link))) {
      await tx.update(coachLinks).set({ inviteEmail: null }).where(eq(coachLinks.id, invite.id));
      await this.links.share({ ...invite, inviteEmail: null }, tx);
    }
    for (const otherId of new Set(everyone)) if (otherId !== userId) await this.forgetIn(otherId, userId, tx);

    await this.tokens.markDeleted(userId, tx);
    await tx.delete(accounts).where(eq(accounts.id, userId));
    await tx.delete(signInCodes).where(eq(signInCodes.identifier, `sign-in-otp-${email}`));
    await tx
      .delete(rateLimits)
      .where(sql`right(key, ${email.length + 1}) = ${`:${email}`} or strpos(key, ${userId}) > 0`);
    await tx.execute(sql`delete from pgboss.job where strpos(data::text, ${userId}) > 0`);
    // Their devices sync at this, and so learn of it.
    await this.feed.announce(userId, tx);
    return true;
  }

  /** An athlete keeps a deleted coach's workouts and comments, but nothing in them says whose they were. */
  private async forgetIn(ownerId: string, userId: string, tx: Db): Promise<void> {
    const mentions = await this.store.changes(ownerId, COLLECTION_NAMES, {
      where: sql`strpos(data::text, ${userId}) > 0`,
      tx,
    });
    const editOf = ({ collection, id }: Change) => ({ collection: collection as Collection, id });
    const isShared = ({ collection }: Change): boolean => SHARED_WITH_THEM.includes(collection);
    const anonymous = mentions
      .filter((mention) => !isShared(mention))
      .map((mention) => ({
        ...editOf(mention),
        data: JSON.parse(JSON.stringify(mention.data).replaceAll(userId, NIL)) as object,
      }));
    await this.store.write(ownerId, mentions.filter(isShared).map(editOf), { tx });
    await this.store.write(ownerId, anonymous, { author: { kind: 'derived', by: 'account-deletion' }, tx });
  }
}
