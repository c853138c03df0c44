import { randomInt } from 'node:crypto';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  inviteExpiryMs,
  inviteLinkOf,
} from '@multisport/shared/coaching';
import { type CoachLink, LIMITS } from '@multisport/shared/records';
import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { RateLimiter } from '../auth/rate-limiter';
import { Clock } from '../core/clock';
import { logFault } from '../core/log-fault';
import { type Mail, Mailer } from '../core/mailer';
import { SETTINGS, type Settings } from '../core/settings';
import type { Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { CoachLinks } from './links';
import { coachLinks, type LinkRow } from './tables';

const DAY_MIN = 24 * 60;
const INVITES = { max: 300, windowMin: DAY_MIN };
const MAILS_PER_ADDRESS = { max: 5, windowMin: DAY_MIN };
const GUESSES = { max: 10, windowMin: 15 };

const newCode = (): string =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join(
    '',
  );

function inviteMail(to: string, { coachName = '', inviteCode }: CoachLink, publicUrl?: string): Mail {
  const name = coachName.replace(/\s+/g, ' ');
  const lines = [
    `${name} invites you to train with them in Multisport.`,
    publicUrl && `Open ${inviteLinkOf(publicUrl, inviteCode)}`,
    `Your invite code is ${inviteCode}. Enter it when you sign up, or under Settings, Your coach.`,
    `It works once, for ${LIMITS.inviteDays} days. Nothing is shared until you join.`,
  ];
  return {
    to,
    subject: `${name} invites you to Multisport with the code ${inviteCode}`,
    text: lines.filter(Boolean).join('\n\n'),
  };
}

@Injectable()
export class Invites {
  constructor(
    @Inject(CoachLinks) private readonly links: CoachLinks,
    @Inject(RateLimiter) private readonly limiter: RateLimiter,
    @Inject(Mailer) private readonly mailer: Mailer,
    @Inject(Clock) private readonly clock: Clock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async create(coachId: string, email?: string): Promise<CoachLink> {
    await this.limiter.spend(`invite:${coachId}`, INVITES, coachId);
    if (email) await this.limiter.spend(`invite-mail:${coachId}:${email}`, MAILS_PER_ADDRESS, coachId);
    const link = await this.links.change(async (tx) =>
      this.links.share(await this.insert(coachId, email, tx), tx),
    );
    if (!email) return link;
    try {
      await this.mailer.send(inviteMail(email, link, this.settings.PUBLIC_URL));
      return link;
    } catch (error) {
      logFault('Invite mail', error);
      await this.links.revoke(coachId, link.id);
      throw new ApiError(
        502,
        'mail_failed',
        'The mail could not be sent. Try again, or share a code instead.',
      );
    }
  }

  async redeem(athleteId: string, inviteCode: string, replacesCoach = false): Promise<CoachLink> {
    await this.limiter.spend(`redeem:${athleteId}`, GUESSES, athleteId);
    return this.links.change(async (tx) => {
      const [invite] = await tx.select().from(coachLinks).where(eq(coachLinks.inviteCode, inviteCode));
      if (!invite)
        throw new ApiError(404, 'unknown_code', 'No invite has this code. Check it with your coach.');
      const present = await this.links.ofAthlete(athleteId, tx);
      await this.links.lock([athleteId, invite.coachId, present?.coachId], tx);
      if (present?.id === invite.id) return this.links.share(present, tx);

      this.checkOpen(invite, athleteId, present);
      if ((await this.links.ofCoach(invite.coachId, tx)).length >= LIMITS.rosterAthletes) {
        throw new ApiError(
          409,
          'roster_full',
          `This coach's roster is full: it holds ${LIMITS.rosterAthletes} athletes.`,
        );
      }
      if (present && !replacesCoach) {
        throw new ApiError(409, 'has_coach', 'You already have a coach, and can have only one.');
      }
      if (present) await this.links.end(present, tx);
      const joined = { status: 'active', athleteId, athleteSyncedAt: new Date(this.clock.nowMs()) } as const;
      await tx.update(coachLinks).set(joined).where(eq(coachLinks.id, invite.id));
      return this.links.share({ ...invite, ...joined }, tx);
    });
  }

  private checkOpen(invite: LinkRow, athleteId: string, present: LinkRow | undefined): void {
    if (invite.coachId === athleteId) {
      throw new ApiError(409, 'own_code', 'This is your own invite. Give the code to an athlete.');
    }
    if (invite.athleteId)
      throw new ApiError(409, 'code_used', 'This code has been used. Ask your coach for a new one.');
    if (invite.status === 'revoked') {
      throw new ApiError(410, 'code_cancelled', 'Your coach cancelled this invite. Ask for a new one.');
    }
    if (this.clock.nowMs() >= inviteExpiryMs({ createdAt: invite.createdAt.toISOString() })) {
      throw new ApiError(
        410,
        'invite_expired',
        `This code expired after ${LIMITS.inviteDays} days. Ask your coach for a new one.`,
      );
    }
    if (present?.coachId === invite.coachId)
      throw new ApiError(409, 'same_coach', 'You already train with this coach.');
  }

  private async insert(coachId: string, inviteEmail: string | undefined, tx: Db): Promise<LinkRow> {
    const [link] = await tx
      .insert(coachLinks)
      .values({
        coachId,
        inviteEmail,
        inviteCode: newCode(),
        status: 'pending',
        createdAt: new Date(this.clock.nowMs()),
      })
      .onConflictDoNothing()
      .returning();
    return link ?? this.insert(coachId, inviteEmail, tx);
  }
}
