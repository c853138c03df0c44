import 'reflect-metadata';
import type { AddressInfo } from 'node:net';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Eraser } from './account/eraser';
import { AppModule } from './app.module';
import { Tokens } from './auth/tokens';
import { CoreModule, type Surroundings } from './core/core.module';
import { nestLogger } from './core/log';
import { StartupError } from './core/settings';
import { prepareDrain } from './http/drain';
import { API_BASE, enforceEndpoints } from './http/endpoint';
import { ErrorFilter, sendError } from './http/error-filter';
import { serveOpenApi } from './http/openapi';
import { logRequests } from './http/request-log';
import { sendSecurityHeaders } from './http/security-headers';
import { serveWebApp } from './http/web-app';
import { Jobs } from './jobs/jobs';
import { ChangeFeed } from './sync/change-feed';

export interface Server {
  url: string;
  app: NestFastifyApplication;
  /** Lets requests under way finish, then closes the database too. */
  close(): Promise<void>;
}

const REQUEST_TIMEOUT_MS = 5 * 60_000;

/** `addHooks` may put hooks in front of the server's own. */
export async function startServer(
  surroundings: Surroundings,
  addHooks?: (fastify: FastifyInstance) => void,
): Promise<Server> {
  const { settings, database } = surroundings;
  const adapter = new FastifyAdapter({
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Dropping the key lets the rest of a push land.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    frameworkErrors: (error: Error, _: FastifyRequest, reply: FastifyReply) => sendError(error, reply),
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    { module: AppModule, imports: [CoreModule.from(surroundings)] },
    adapter,
    { logger: nestLogger, abortOnError: false, bodyParser: false },
  );
  app.setGlobalPrefix(API_BASE).useGlobalFilters(new ErrorFilter());
  if (settings.CORS_ORIGINS) {
    app.enableCors({ origin: settings.CORS_ORIGINS, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  }

  const fastify = adapter.getInstance<FastifyInstance>();
  sendSecurityHeaders(fastify, settings);
  logRequests(fastify);
  const drain = prepareDrain(fastify, () => app.get(ChangeFeed).endStreams());
  addHooks?.(fastify);
  app.get(Tokens).guard(fastify);
  enforceEndpoints(fastify);
  serveOpenApi(fastify);
  await app.init();
  await serveWebApp(fastify, settings);
  await app.get(Jobs).start();
  await app.get(Eraser).eraseRevived();

  async function close(): Promise<void> {
    // First, since a request under way may need the job queue or the file reader.
    await drain();
    await app.get(Jobs).stop();
    await app.close();
    await database.close();
  }

  await app.listen(settings.PORT, settings.HOST).catch(async (error: Error) => {
    await close();
    throw new StartupError(`Could not listen (${error.message}). Set another PORT or HOST.`);
  });
  const { port } = fastify.server.address() as AddressInfo;
  const host = settings.HOST.includes(':') ? `[${settings.HOST}]` : settings.HOST;
  return { url: `http://${host.replace(/^(0\.0\.0\.0|\[::\])$/, 'localhost')}:${port}`, app, close };
}
