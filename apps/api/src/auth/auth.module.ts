import { Global, Module } from '@nestjs/common';
import { AuthController } from './auth.controller';
import { RateLimiter } from './rate-limiter';
import { SignIn } from './sign-in';
import { Tokens } from './tokens';

@Global()
@Module({
  controllers: [AuthController],
  providers: [RateLimiter, SignIn, Tokens],
  exports: [RateLimiter, Tokens],
})
export class AuthModule {}
