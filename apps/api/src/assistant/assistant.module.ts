import { Global, Module } from '@nestjs/common';
import { Assistant } from './assistant';
import { AssistantController } from './assistant.controller';
import { CoachedAthletes } from './coached-athletes';
import { LanguageModel } from './language-model';
import { MessageCap } from './message-cap';
import { Trainees } from './trainees';

@Global()
@Module({
  controllers: [AssistantController],
  providers: [Assistant, CoachedAthletes, LanguageModel, MessageCap, Trainees],
  exports: [Assistant, LanguageModel],
})
export class AssistantModule {}
