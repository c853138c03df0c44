import {
  LIMITS,
  pullReplySchema,
  type PushReply,
  pushReplySchema,
  pushRequestSchema,
} from '@multisport/shared/records';
import { Body, Controller, Get, Header, Inject, Post, Query, Req, Res } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Tokens } from '../auth/tokens';
import { Endpoint, UserId } from '../http/endpoint';
import { openEventStream } from '../http/event-stream';
import { ChangeFeed } from './change-feed';
import { SyncService } from './sync.service';

const HEARTBEAT_MS = 25_000;

const pullQuerySchema = z.object({
  cursor: z.coerce.number('Send the cursor of the last pull, or 0.').int().min(0).default(0),
  limit: z.coerce
    .number('Send a whole number.')
    .int()
    .min(1)
    .max(LIMITS.pullChanges, `A pull holds at most ${LIMITS.pullChanges} changes.`)
    .default(1000),
});

@Controller()
export class SyncController {
  constructor(
    @Inject(SyncService) private readonly sync: SyncService,
    @Inject(ChangeFeed) private readonly feed: ChangeFeed,
    @Inject(Tokens) private readonly tokens: Tokens,
  ) {}

  @Post('sync/push')
  @Endpoint({
    summary: 'Store changes, each accepted or refused alone',
    body: pushRequestSchema,
    bodyLimitMb: 32,
    reply: pushReplySchema,
  })
  push(@UserId() userId: string, @Body() body: z.infer<typeof pushRequestSchema>): Promise<PushReply> {
    return this.sync.push(userId, body.deviceId, body.changes);
  }

  @Get('sync/pull')
  @Header('content-type', 'application/json; charset=utf-8')
  @Endpoint({ summary: 'Changes since a cursor', query: pullQuerySchema, reply: pullReplySchema })
  pull(@UserId() userId: string, @Query() query: z.infer<typeof pullQuerySchema>): Promise<string> {
    return this.sync.pull(userId, query.cursor, query.limit);
  }

  @Get('events')
  @Endpoint({ summary: 'A `change` event, `{ ownerId }`, when records change', reply: 'text/event-stream' })
  events(@Req() request: FastifyRequest, @Res() reply: FastifyReply): void {
    const stream = openEventStream(reply);
    if (stream.closed.aborted) return;
    this.feed.subscribe(request.userId, stream);
    const heartbeat = setInterval(() => {
      // A stream must not outlive its token.
      this.tokens
        .userIdOf(request)
        .then((userId) => (userId ? stream.heartbeat() : stream.end()), stream.end);
    }, HEARTBEAT_MS);
    stream.closed.addEventListener('abort', () => clearInterval(heartbeat));
  }
}
