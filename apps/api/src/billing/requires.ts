import type { Feature } from '@multisport/shared/tiers';
import {
  applyDecorators,
  type CanActivate,
  type ExecutionContext,
  Inject,
  Injectable,
  SetMetadata,
  UseGuards,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/api-error';
import { Subscriptions } from './subscriptions';

const FEATURE = Symbol('feature');

@Injectable()
class TierGuard implements CanActivate {
  constructor(
    @Inject(Reflector) private readonly reflector: Reflector,
    @Inject(Subscriptions) private readonly subscriptions: Subscriptions,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const feature = this.reflector.getAllAndOverride<Feature>(FEATURE, [
      context.getHandler(),
      context.getClass(),
    ]);
    const { userId } = context.switchToHttp().getRequest<FastifyRequest>();
    if (await this.subscriptions.allows(userId, feature)) return true;
    throw new ApiError(402, 'pro_required', 'This is part of Pro.');
  }
}

/** On a route or a controller: answers 402 unless the caller's tier has the feature. */
export const Requires = (feature: Feature): MethodDecorator & ClassDecorator =>
  applyDecorators(SetMetadata(FEATURE, feature), UseGuards(TierGuard));
