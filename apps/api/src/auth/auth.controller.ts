import {
  emailField,
  LIMITS,
  signInCodeField,
  type SignInOptions,
  signInOptionsSchema,
  type SignInReply,
  signInReplySchema,
} from '@multisport/shared/records';
import { Body, Controller, Get, Inject, Post, Req, Res } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { SETTINGS, type Settings } from '../core/settings';
import { Endpoint } from '../http/endpoint';
import { ID_PROVIDERS } from './id-tokens';
import { RateLimiter } from './rate-limiter';
import { SignIn } from './sign-in';
import { Tokens } from './tokens';

/** The accounts of which a signed-out device still holds a copy. */
const heldAccountIds = z.array(z.uuid()).max(LIMITS.heldAccounts).default([]);

const signInRequestSchema = z.discriminatedUnion(
  'provider',
  [
    z.object({
      provider: z.undefined().optional(),
      email: emailField,
      code: signInCodeField.optional(),
      heldAccountIds,
    }),
    z.object({
      provider: z.enum(ID_PROVIDERS),
      idToken: z.string().min(1).max(10_000),
      nonce: z.string().min(1).max(500),
      heldAccountIds,
    }),
  ],
  'Send an email address, or an id token from apple or google.',
);

@Controller('auth')
export class AuthController {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(SignIn) private readonly signIn: SignIn,
    @Inject(Tokens) private readonly tokens: Tokens,
    @Inject(RateLimiter) private readonly limiter: RateLimiter,
  ) {}

  @Get('options')
  @Endpoint({ summary: 'The ways to sign in to this server', public: true, reply: signInOptionsSchema })
  options(): SignInOptions {
    return this.signIn.options();
  }

  @Post('signin')
  @Endpoint({
    summary: 'Mail a code (202), or trade a code or an id token for a token',
    public: true,
    body: signInRequestSchema,
    reply: signInReplySchema,
  })
  async enter(
    @Body() body: z.infer<typeof signInRequestSchema>,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<SignInReply | { sent: true }> {
    const max = this.settings.SIGNIN_CALLS_PER_CALLER;
    await this.limiter.spend(`signin:${request.ip}`, { max, windowMin: 10 });
    const withDeletions = async (signedIn: SignInReply): Promise<SignInReply> => ({
      ...signedIn,
      deletedAccountIds: await this.tokens.deletedAmong(body.heldAccountIds),
    });
    if (body.provider)
      return this.signIn.withIdToken(body.provider, body.idToken, body.nonce).then(withDeletions);
    if (body.code) return this.signIn.withCode(body.email, body.code).then(withDeletions);
    await this.signIn.mailCode(body.email);
    reply.status(202);
    return { sent: true };
  }

  @Post('signout')
  @Endpoint({ summary: 'End this token', status: 204 })
  leave(@Req() request: FastifyRequest): Promise<void> {
    return this.tokens.revoke(request);
  }
}
