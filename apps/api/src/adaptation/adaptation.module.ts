import { Module } from '@nestjs/common';
import { Adaptation } from './adaptation';
import { InsightsController } from './insights.controller';
import { ReasonWriter } from './reason-writer';
import { RecoveryChat } from './recovery-chat';

@Module({ controllers: [InsightsController], providers: [Adaptation, ReasonWriter, RecoveryChat] })
export class AdaptationModule {}
