import { errorReplySchema } from '@multisport/shared/records';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { API_BASE, type EndpointSpec } from './endpoint';

function jsonSchemaOf(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return jsonSchema;
}

function contentOf(payload: z.ZodType | string): object {
  if (typeof payload !== 'string') return { 'application/json': { schema: jsonSchemaOf(payload) } };
  return { [payload === 'bytes' ? 'application/octet-stream' : payload]: {} };
}

function queryParameters(query: z.ZodObject | undefined): object[] {
  const { properties = {}, required = [] } = query ? jsonSchemaOf(query) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
}

function operationOf(path: string, endpoint: EndpointSpec): object {
  const { summary, params, query, body, reply, status = 200 } = endpoint;
  const pathParameters = [...path.matchAll(/\{(\w+)\}/g)].map(([, name = '']) => ({
    name,
    in: 'path',
    required: true,
    schema: jsonSchemaOf(params?.shape[name] ?? z.string()),
  }));
  return {
    summary,
    security: endpoint.public ? [] : undefined,
    parameters: [...pathParameters, ...queryParameters(query)],
    requestBody: body && { required: true, content: contentOf(body) },
    responses: {
      [status]: { description: 'Done', content: reply && contentOf(reply) },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

/** Describes every route with an `@Endpoint` that is added after this call. */
export function serveOpenApi(fastify: FastifyInstance): void {
  const routes: { path: string; method: string; endpoint: EndpointSpec }[] = [];
  fastify.addHook('onRoute', ({ url, method, config }) => {
    if (!config?.endpoint || method === 'HEAD') return;
    const path = url.slice(API_BASE.length).replace(/:(\w+)/g, '{$1}');
    routes.push({ path, method: String(method).toLowerCase(), endpoint: config.endpoint });
  });

  function describeApi(): string {
    const paths: Record<string, object> = {};
    for (const { path, method, endpoint } of routes) {
      paths[path] = { ...paths[path], [method]: operationOf(path, endpoint) };
    }
    return JSON.stringify({
      openapi: '3.1.0',
      info: { title: 'Multisport', version: '1' },
      servers: [{ url: API_BASE }],
      security: [{ token: [] }],
      paths,
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
        responses: { Error: { description: 'Refused or failed', content: contentOf(errorReplySchema) } },
      },
    });
  }

  let document: string | undefined;
  const endpoint: EndpointSpec = { summary: 'This description', public: true, reply: 'application/json' };
  fastify.get(`${API_BASE}/openapi.json`, { config: { endpoint } }, (_, reply) =>
    reply.type('application/json').send((document ??= describeApi())),
  );
}
