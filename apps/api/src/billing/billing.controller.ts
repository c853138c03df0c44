import { subscriptionSchema, type Subscription } from '@multisport/shared/records';
import { offerSchema, productsAt, purchaseSchema, type Offer } from '@multisport/shared/tiers';
import { Body, Controller, Get, Inject, Post } from '@nestjs/common';
import { z } from 'zod';
import { SETTINGS, type Settings } from '../core/settings';
import { Endpoint, UserId } from '../http/endpoint';
import { Subscriptions } from './subscriptions';

const statusSchema = z.object({ subscription: subscriptionSchema.optional() });

@Controller('billing')
export class BillingController {
  constructor(
    @Inject(Subscriptions) private readonly subscriptions: Subscriptions,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  @Get('products')
  @Endpoint({ summary: 'The four Pro products and their prices', reply: offerSchema })
  products(): Offer {
    const { PRICE_ATHLETE_MONTHLY, PRICE_COACH_MONTHLY, PRICE_CURRENCY } = this.settings;
    return {
      products: productsAt({ athlete: PRICE_ATHLETE_MONTHLY, coach: PRICE_COACH_MONTHLY }, PRICE_CURRENCY),
    };
  }

  @Get('status')
  @Endpoint({ summary: 'The account’s Subscription, if it ever had one', reply: statusSchema })
  async status(@UserId() userId: string): Promise<{ subscription?: Subscription }> {
    return { subscription: await this.subscriptions.current(userId) };
  }

  @Post('purchase')
  @Endpoint({
    summary: 'Start the 7-day trial; 409 once it is used',
    body: purchaseSchema,
    reply: statusSchema,
  })
  async purchase(
    @UserId() userId: string,
    @Body() { product }: z.infer<typeof purchaseSchema>,
  ): Promise<{ subscription?: Subscription }> {
    return { subscription: await this.subscriptions.purchase(userId, product) };
  }
}
