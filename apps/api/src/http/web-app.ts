import { extname, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { API_BASE } from './endpoint';

/** The bundler puts a hash of the content in a name, as in `entry-3f9a….js` and `icon.3f9a…@2x.png`. */
const HASHED_NAME = /[.-][0-9a-f]{8,}(@[\d.]+x)?\.[^/]+$/;

export async function serveWebApp(fastify: FastifyInstance, webDir: string): Promise<void> {
  await fastify.register(fastifyStatic, {
    root: resolve(webDir),
    serve: false,
    preCompressed: true,
    cacheControl: false,
    index: false,
  });
  fastify.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const path = `/${request.params['*']}`;
    if (`${path}/`.startsWith(`${API_BASE}/`)) return reply.callNotFound();
    // A path that names no file is one of the app's own screens.
    const file = extname(path) ? path : '/index.html';
    return reply
      .headers({
        'cache-control': HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        vary: 'accept-encoding',
        'x-content-type-options': 'nosniff',
        'x-frame-options': 'SAMEORIGIN',
      })
      .sendFile(file);
  });
}
