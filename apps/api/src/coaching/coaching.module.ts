import { Global, Module } from '@nestjs/common';
import { AthleteDesk } from './athlete-desk';
import { AthletesController } from './athletes.controller';
import { CoachingController } from './coaching.controller';
import { Invites } from './invites';
import { CoachLinks } from './links';
import { PlanWriter } from './plan-writer';
import { Planning } from './planning';
import { Roster } from './roster';

@Global()
@Module({
  controllers: [CoachingController, AthletesController],
  providers: [AthleteDesk, CoachLinks, Invites, Planning, PlanWriter, Roster],
  exports: [CoachLinks],
})
export class CoachingModule {}
