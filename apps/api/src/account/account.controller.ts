import { exportFileName } from '@multisport/shared/records';
import { localDateAt } from '@multisport/shared/units';
import { Controller, Delete, Get, Inject, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Clock } from '../core/clock';
import { logFault } from '../core/log-fault';
import { Endpoint, UserId } from '../http/endpoint';
import { Eraser } from './eraser';
import { Exporter } from './exporter';

@Controller('account')
export class AccountController {
  constructor(
    @Inject(Exporter) private readonly exporter: Exporter,
    @Inject(Eraser) private readonly eraser: Eraser,
    @Inject(Clock) private readonly clock: Clock,
  ) {}

  /** Fastify sends the stream itself, and breaks the connection on a failure, so half a ZIP never looks whole. */
  @Get('export')
  @Endpoint({ summary: 'Everything in the account, as a ZIP of JSON, CSV and GPX', reply: 'application/zip' })
  async export(@UserId() userId: string, @Res() reply: FastifyReply): Promise<void> {
    await reply
      .type('application/zip')
      .header(
        'content-disposition',
        `attachment; filename="${exportFileName(localDateAt(this.clock.nowMs()))}"`,
      )
      .send(this.exporter.zipOf(userId).on('error', (error) => logFault('Export', error)));
  }

  @Delete()
  @Endpoint({ summary: 'Delete the account and everything in it', status: 204 })
  erase(@UserId() userId: string): Promise<void> {
    return this.eraser.erase(userId);
  }
}
