import {
  answerSchema,
  commentRequestSchema,
  type DraftReply,
  draftReplySchema,
  draftWorkoutsSchema,
  type PublishReply,
  publishReplySchema,
  publishRequestSchema,
  sessionLinkSchema,
  type WeekDraft,
  weekDraftSchema,
} from '@multisport/shared/coaching';
import {
  type Change,
  changeSchema,
  type Comment,
  commentSchema,
  dateField,
  idField,
  type Route,
  routeSchema,
} from '@multisport/shared/records';
import type { LocalDate } from '@multisport/shared/units';
import { Body, Controller, Get, Inject, Param, Post, Put, Query } from '@nestjs/common';
import { z } from 'zod';
import { ApiError } from '../http/api-error';
import { Endpoint, UserId } from '../http/endpoint';
import { RouteStore } from '../routes/route-store';
import { AthleteDesk } from './athlete-desk';
import { CoachLinks } from './links';
import { Planning } from './planning';

const params = z.object({ id: idField.toLowerCase() });
const recordParams = params.extend({ recordId: idField });
const dates = z.object({ from: dateField.optional(), to: dateField.optional() });
const DRAFT_LIMIT_MB = 8;

type Athlete = z.infer<typeof params>;
type AthleteRecord = z.infer<typeof recordParams>;
type Answer = z.infer<typeof answerSchema>;

/** Each route answers 403 to anyone but the athlete's present coach. */
@Controller('athletes/:id')
export class AthletesController {
  constructor(
    @Inject(CoachLinks) private readonly links: CoachLinks,
    @Inject(AthleteDesk) private readonly desk: AthleteDesk,
    @Inject(Planning) private readonly planning: Planning,
    @Inject(RouteStore) private readonly routes: RouteStore,
  ) {}

  @Get('records')
  @Endpoint({
    summary: 'What an athlete shares with their coach, for some dates or all',
    params,
    query: dates,
    reply: z.object({ changes: z.array(changeSchema) }),
  })
  async records(
    @UserId() coachId: string,
    @Param() { id }: Athlete,
    @Query() query: z.infer<typeof dates>,
  ): Promise<{ changes: Change[] }> {
    return { changes: await this.desk.records(coachId, id, query) };
  }

  @Get('routes/:recordId')
  @Endpoint({ summary: "The recording of an athlete's Session", params: recordParams, reply: routeSchema })
  async route(@UserId() coachId: string, @Param() { id, recordId }: AthleteRecord): Promise<Route> {
    await this.links.require(coachId, id);
    const route = await this.routes.get(id, recordId);
    if (!route) throw new ApiError(404, 'not_found', 'There is no such route.');
    return route;
  }

  @Post('comments')
  @Endpoint({
    summary: "Comment on an athlete's workout",
    params,
    body: commentRequestSchema,
    reply: commentSchema,
  })
  comment(
    @UserId() coachId: string,
    @Param() { id }: Athlete,
    @Body() comment: z.infer<typeof commentRequestSchema>,
  ): Promise<Comment> {
    return this.desk.comment(coachId, id, comment);
  }

  @Post('comments/:recordId/answer')
  @Endpoint({
    summary: 'Answer a request to move a workout',
    params: recordParams,
    body: answerSchema,
    reply: commentSchema,
  })
  answerMove(
    @UserId() coachId: string,
    @Param() { id, recordId }: AthleteRecord,
    @Body() { isAccepted }: Answer,
  ): Promise<Comment> {
    return this.desk.answerMove(coachId, id, recordId, isAccepted);
  }

  @Post('plans/:recordId/answer')
  @Endpoint({
    summary: "Answer a workout's proposed adaptation",
    params: recordParams,
    body: answerSchema,
    status: 204,
  })
  answerProposal(
    @UserId() coachId: string,
    @Param() { id, recordId }: AthleteRecord,
    @Body() { isAccepted }: Answer,
  ): Promise<void> {
    return this.desk.answerProposal(coachId, id, recordId, isAccepted);
  }

  @Put('sessions/:recordId/link')
  @Endpoint({
    summary: 'Link a Session to a plan, or to none',
    params: recordParams,
    body: sessionLinkSchema,
    status: 204,
  })
  link(
    @UserId() coachId: string,
    @Param() { id, recordId }: AthleteRecord,
    @Body() body: z.infer<typeof sessionLinkSchema>,
  ): Promise<void> {
    return this.desk.link(coachId, id, recordId, body.plannedWorkoutId);
  }

  @Get('draft')
  @Endpoint({
    summary: 'The saved draft of a week',
    params,
    query: z.object({ weekStart: dateField }),
    reply: draftReplySchema,
  })
  draft(
    @UserId() coachId: string,
    @Param() { id }: Athlete,
    @Query('weekStart') weekStart: LocalDate,
  ): Promise<DraftReply> {
    return this.planning.draft(coachId, id, weekStart);
  }

  @Put('draft')
  @Endpoint({
    summary: 'Save a draft week, hidden from the athlete',
    params,
    body: weekDraftSchema,
    bodyLimitMb: DRAFT_LIMIT_MB,
    status: 204,
  })
  saveDraft(@UserId() coachId: string, @Param() { id }: Athlete, @Body() draft: WeekDraft): Promise<void> {
    return this.planning.saveDraft(coachId, id, draft);
  }

  @Post('draft/workouts')
  @Endpoint({
    summary: 'Put workouts into the drafts of their weeks',
    params,
    body: draftWorkoutsSchema,
    bodyLimitMb: DRAFT_LIMIT_MB,
    reply: z.object({ weekStarts: z.array(dateField) }),
  })
  draftWorkouts(
    @UserId() coachId: string,
    @Param() { id }: Athlete,
    @Body() body: z.infer<typeof draftWorkoutsSchema>,
  ): Promise<{ weekStarts: LocalDate[] }> {
    return this.planning.draftWorkouts(coachId, id, body.workouts, body.replacesWeek);
  }

  @Post('publish')
  @Endpoint({
    summary: 'Publish a week in one transaction',
    params,
    body: publishRequestSchema,
    bodyLimitMb: DRAFT_LIMIT_MB,
    reply: publishReplySchema,
  })
  publish(
    @UserId() coachId: string,
    @Param() { id }: Athlete,
    @Body() body: z.infer<typeof publishRequestSchema>,
  ): Promise<PublishReply> {
    return this.planning.publish(coachId, id, body.id, body.draft);
  }
}
