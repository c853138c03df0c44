import { Readable } from 'node:stream';
import { applyDecorators, createParamDecorator, HttpCode } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { ApiError } from './api-error';

export const API_BASE = '/api';

export interface EndpointSpec {
  summary: string;
  /** Needs no token. */
  public?: boolean;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** A schema for JSON, or `bytes` for `application/octet-stream`, which arrives as a stream to be limited by the route. */
  body?: z.ZodType | 'bytes';
  /** 1 unless given. */
  bodyLimitMb?: number;
  /** A schema for JSON, or a media type. It documents the reply and does not check it. */
  reply?: z.ZodType | `${string}/${string}`;
  /** 200 unless given. */
  status?: number;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: EndpointSpec;
  }
  interface FastifyRequest {
    /** The signed-in user. Empty on a public route. */
    userId: string;
  }
}

/** Declares a route once, for its access, validation and OpenAPI entry. `@Body()` and the like get parsed values. */
export const Endpoint = (endpoint: EndpointSpec): MethodDecorator =>
  applyDecorators(RouteConfig({ endpoint }), HttpCode(endpoint.status ?? 200));

export const UserId = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<FastifyRequest>().userId,
);

/** Gives the parsed value, or answers 400 with the first fault. */
function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError(400, 'invalid', [issue?.path.join('.'), issue?.message].filter(Boolean).join(': '));
}

export function enforceEndpoints(fastify: FastifyInstance): void {
  fastify.addContentTypeParser('application/octet-stream', (_, stream, done) => done(null, stream));
  fastify.addHook('onRoute', (route) => {
    const limitMb = route.config?.endpoint?.bodyLimitMb;
    if (limitMb) route.bodyLimit = limitMb * 2 ** 20;
  });
  fastify.addHook('preValidation', async (request) => {
    const { params, query, body } = request.routeOptions.config.endpoint ?? {};
    if (params) request.params = parseInput(params, request.params);
    if (query) request.query = parseInput(query, request.query);
    if (!body) return;
    if (body !== 'bytes') request.body = parseInput(body, request.body);
    else if (!(request.body instanceof Readable)) {
      throw new ApiError(415, 'unsupported_type', 'Send the file as application/octet-stream.');
    }
  });
}
