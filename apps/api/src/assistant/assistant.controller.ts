import {
  assistantStatusSchema,
  chatRequestSchema,
  type AssistantStatus,
  type ChatRequest,
} from '@multisport/shared/records';
import { Body, Controller, Get, Inject, Post, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Endpoint, UserId } from '../http/endpoint';
import { openEventStream } from '../http/event-stream';
import { Assistant } from './assistant';
import { LanguageModel } from './language-model';
import { MessageCap } from './message-cap';
import { Trainees } from './trainees';

@Controller('ai')
export class AssistantController {
  constructor(
    @Inject(Assistant) private readonly assistant: Assistant,
    @Inject(Trainees) private readonly trainees: Trainees,
    @Inject(MessageCap) private readonly cap: MessageCap,
    @Inject(LanguageModel) private readonly model: LanguageModel,
  ) {}

  @Get('status')
  @Endpoint({
    summary: 'The messages left today, and the language model if there is one',
    reply: assistantStatusSchema,
  })
  async status(@UserId() userId: string): Promise<AssistantStatus> {
    return { ...(await this.cap.status(await this.trainees.user(userId))), model: this.model.description };
  }

  @Post('chat')
  @Endpoint({
    summary: 'Ask the AI coach: `text` events, then `cards` or `error`. 402 past the free cap',
    body: chatRequestSchema,
    reply: 'text/event-stream',
  })
  chat(@UserId() userId: string, @Body() request: ChatRequest, @Res() reply: FastifyReply): Promise<void> {
    return this.assistant.chat(userId, request, () => openEventStream(reply));
  }
}
