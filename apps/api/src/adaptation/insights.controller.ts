import { idField } from '@multisport/shared/records';
import { type Insight, insightSchema, insightsOf } from '@multisport/shared/recovery';
import { Controller, Get, Inject, Param } from '@nestjs/common';
import { z } from 'zod';
import { Requires } from '../billing/requires';
import { CoachLinks } from '../coaching/links';
import { Endpoint, UserId } from '../http/endpoint';
import { RecordStore } from '../sync/record-store';
import { readRecoveryLog } from './recovery-logs';

@Controller('athletes')
export class InsightsController {
  constructor(
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(CoachLinks) private readonly links: CoachLinks,
  ) {}

  @Get(':id/insights')
  @Requires('insights')
  @Endpoint({
    summary: "An athlete's week against their usual, for a Pro coach",
    params: z.object({ id: idField }),
    reply: z.array(insightSchema),
  })
  async insights(@UserId() coachId: string, @Param('id') athleteId: string): Promise<Insight[]> {
    const { athlete, today } = await this.links.require(coachId, athleteId);
    return insightsOf(await readRecoveryLog(this.store, athlete, today));
  }
}
