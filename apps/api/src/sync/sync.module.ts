import { Global, Module } from '@nestjs/common';
import { ChangeFeed } from './change-feed';
import { PlanStatusKeeper } from './plan-status';
import { RecordStore } from './record-store';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Global()
@Module({
  controllers: [SyncController],
  providers: [ChangeFeed, PlanStatusKeeper, RecordStore, SyncService],
  exports: [ChangeFeed, RecordStore, SyncService],
})
export class SyncModule {}
