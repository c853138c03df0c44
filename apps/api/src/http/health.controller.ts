import { Controller, Get, Inject } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { Database } from '../db/database';
import { ApiError } from './api-error';
import { Endpoint } from './endpoint';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(@Inject(Database) private readonly database: Database) {}

  @Get()
  @Endpoint({ summary: 'Check the server and its database', public: true, reply: healthSchema })
  async check(): Promise<z.infer<typeof healthSchema>> {
    await this.database.db.execute(sql`select 1`).catch(() => {
      throw new ApiError(503, 'unavailable', 'The database cannot be reached.');
    });
    return { status: 'ok' };
  }
}
