import { Global, Module } from '@nestjs/common';
import { BillingController } from './billing.controller';
import { Subscriptions } from './subscriptions';

@Global()
@Module({ controllers: [BillingController], providers: [Subscriptions], exports: [Subscriptions] })
export class BillingModule {}
