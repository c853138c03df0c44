import {
  authorizeReplySchema,
  authorizeRequestSchema,
  type ConnectRequest,
  connectRequestSchema,
  grantRequestSchema,
  type HealthUpload,
  healthUploadSchema,
  type Provider,
  providerField,
  type ReturnPlace,
  type Source,
  sourceSchema,
} from '@multisport/shared/connections';
import { Body, Controller, Delete, Get, Inject, Param, Post, Query, Redirect, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Requires } from '../billing/requires';
import { Endpoint, UserId } from '../http/endpoint';
import { Connections } from './connections';
import { OAuthFlow } from './oauth-flow';

const params = z.object({ provider: providerField });
type Granted = z.infer<typeof grantRequestSchema>;

@Controller('connections')
export class ConnectionsController {
  constructor(
    @Inject(Connections) private readonly connections: Connections,
    @Inject(OAuthFlow) private readonly oauth: OAuthFlow,
  ) {}

  @Get()
  @Requires('deviceSync')
  @Endpoint({ summary: 'Every source, with its status where it is connected', reply: z.array(sourceSchema) })
  list(@UserId() userId: string): Promise<Source[]> {
    return this.connections.list(userId);
  }

  @Get('offered')
  @Endpoint({
    summary: 'Every source, with whether this server is set up for it, on any tier',
    reply: z.array(sourceSchema),
  })
  offered(): Source[] {
    return this.connections.offered();
  }

  @Post(':provider')
  @Requires('deviceSync')
  @Endpoint({
    summary: "Connect by an API key, or connect a phone's health store",
    params,
    body: connectRequestSchema,
    reply: sourceSchema,
  })
  connect(
    @UserId() userId: string,
    @Param('provider') provider: Provider,
    @Body() request: ConnectRequest,
  ): Promise<Source> {
    return this.connections.connect(userId, provider, request);
  }

  @Post(':provider/authorize')
  @Requires('deviceSync')
  @Endpoint({
    summary: "Start a provider's sign-in",
    params,
    body: authorizeRequestSchema,
    reply: authorizeReplySchema,
  })
  async authorize(
    @UserId() userId: string,
    @Param('provider') provider: Provider,
    @Body('returnTo') returnTo: ReturnPlace,
    @Req() request: FastifyRequest,
  ): Promise<{ url: string }> {
    return {
      url: await this.oauth.start(userId, provider, returnTo, `${request.protocol}://${request.host}`),
    };
  }

  @Get('callback')
  @Redirect()
  @Endpoint({
    summary: "A provider's redirect, which is passed on to the app",
    public: true,
    query: grantRequestSchema.partial({ code: true }),
    status: 302,
  })
  async callback(@Query() query: Granted): Promise<{ url: string }> {
    return { url: await this.oauth.appAddress(query) };
  }

  @Post('grants')
  @Requires('deviceSync')
  @Endpoint({ summary: "Finish a provider's sign-in", body: grantRequestSchema, reply: sourceSchema })
  finish(@UserId() userId: string, @Body() { state, code }: Granted): Promise<Source> {
    return this.oauth.finish(userId, state, code);
  }

  @Post(':provider/sync')
  @Requires('deviceSync')
  @Endpoint({ summary: 'Sync now', params, reply: sourceSchema })
  sync(@UserId() userId: string, @Param('provider') provider: Provider): Promise<Source> {
    return this.connections.sync(userId, provider);
  }

  @Post(':provider/upload')
  @Requires('deviceSync')
  @Endpoint({
    summary: 'Store what a phone read from its health store',
    params,
    body: healthUploadSchema,
    bodyLimitMb: 32,
    reply: sourceSchema,
  })
  upload(
    @UserId() userId: string,
    @Param('provider') provider: Provider,
    @Body() upload: HealthUpload,
  ): Promise<Source> {
    return this.connections.upload(userId, provider, upload);
  }

  @Delete(':provider')
  @Endpoint({
    summary: 'Disconnect, on any tier',
    params,
    query: z.object({ eraseData: z.stringbool().default(false) }),
    status: 204,
  })
  disconnect(
    @UserId() userId: string,
    @Param('provider') provider: Provider,
    @Query('eraseData') eraseData: boolean,
  ): Promise<void> {
    return this.connections.disconnect(userId, provider, eraseData);
  }
}
