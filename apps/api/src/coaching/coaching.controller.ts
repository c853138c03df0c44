import {
  type Assignment,
  type AssignmentReply,
  assignmentSchema,
  inviteRequestSchema,
  type PublishReply,
  publishReplySchema,
  redeemRequestSchema,
  type RosterRow,
  weekOffsetField,
} from '@multisport/shared/coaching';
import { type CoachLink, coachLinkSchema, idField } from '@multisport/shared/records';
import { Body, Controller, Delete, Get, Inject, Param, Post, Query } from '@nestjs/common';
import { z } from 'zod';
import { Endpoint, UserId } from '../http/endpoint';
import { Invites } from './invites';
import { CoachLinks } from './links';
import { Planning } from './planning';
import { Roster } from './roster';

const params = z.object({ id: idField });
const rosterQuery = z.object({
  weekOffset: weekOffsetField,
});

@Controller()
export class CoachingController {
  constructor(
    @Inject(Invites) private readonly invites: Invites,
    @Inject(CoachLinks) private readonly links: CoachLinks,
    @Inject(Roster) private readonly roster: Roster,
    @Inject(Planning) private readonly planning: Planning,
  ) {}

  @Post('invites')
  @Endpoint({
    summary: 'Make an invite code, and mail it if an address is given',
    body: inviteRequestSchema.default({}),
    reply: coachLinkSchema,
  })
  invite(
    @UserId() userId: string,
    @Body() { email }: z.infer<typeof inviteRequestSchema>,
  ): Promise<CoachLink> {
    return this.invites.create(userId, email ?? undefined);
  }

  @Post('invites/redeem')
  @Endpoint({ summary: "Join a coach's roster", body: redeemRequestSchema, reply: coachLinkSchema })
  redeem(@UserId() userId: string, @Body() body: z.infer<typeof redeemRequestSchema>): Promise<CoachLink> {
    return this.invites.redeem(userId, body.inviteCode, body.replacesCoach);
  }

  @Delete('links/:id')
  @Endpoint({ summary: 'Cancel an invite, or end a link from either side', params, reply: coachLinkSchema })
  revoke(@UserId() userId: string, @Param('id') id: string): Promise<CoachLink> {
    return this.links.revoke(userId, id);
  }

  @Get('roster')
  @Endpoint({
    summary: 'A row for each athlete, sorted by need',
    query: rosterQuery,
    reply: 'application/json',
  })
  rows(@UserId() userId: string, @Query() { weekOffset }: z.infer<typeof rosterQuery>): Promise<RosterRow[]> {
    return this.roster.rows(userId, weekOffset);
  }

  @Post('assignments')
  @Endpoint({
    summary: 'Assign a workout or a Program. Repeating an id adds nothing',
    body: assignmentSchema,
    bodyLimitMb: 8,
    reply: 'application/json',
  })
  assign(@UserId() userId: string, @Body() assignment: Assignment): Promise<AssignmentReply> {
    return this.planning.assign(userId, assignment);
  }

  @Delete('publications/:id')
  @Endpoint({ summary: 'Undo a publish or an assignment', params, reply: publishReplySchema })
  undo(@UserId() userId: string, @Param('id') id: string): Promise<PublishReply> {
    return this.planning.undo(userId, id);
  }
}
