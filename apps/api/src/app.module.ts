import { Module } from '@nestjs/common';
import { AccountModule } from './account/account.module';
import { AdaptationModule } from './adaptation/adaptation.module';
import { AssistantModule } from './assistant/assistant.module';
import { AuthModule } from './auth/auth.module';
import { ExercisesModule } from './exercises/exercises.module';
import { BillingModule } from './billing/billing.module';
import { CoachingModule } from './coaching/coaching.module';
import { ConnectionsModule } from './connections/connections.module';
import { HealthController } from './http/health.controller';
import { ImportsModule } from './imports/imports.module';
import { MapModule } from './map/map.module';
import { RoutesModule } from './routes/routes.module';
import { SyncModule } from './sync/sync.module';

@Module({
  imports: [
    // One module a folder.
    AuthModule,
    SyncModule,
    BillingModule,
    CoachingModule,
    AssistantModule,
    RoutesModule,
    ImportsModule,
    ConnectionsModule,
    AdaptationModule,
    MapModule,
    ExercisesModule,
    AccountModule,
  ],
  controllers: [HealthController],
})
export class AppModule {}
