import { readFile } from 'node:fs/promises';
import { extname, join, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../core/settings';
import { API_BASE } from './endpoint';
import { mapSourcesOf } from './security-headers';

/** The bundler puts a hash of the content in a name, as in `entry-3f9a….js` and `icon.3f9a…@2x.png`. */
const HASHED_NAME = /[.-][0-9a-f]{8,}(@[\d.]+x)?\.[^/]+$/;

/**
 * The service worker keeps each file with its headers until the file's revision changes. So the map's sources join
 * the revisions, or a browser would go on refusing a map that the operator has since set.
 */
function serveWorkerForMap(fastify: FastifyInstance, settings: Settings): void {
  const sources = mapSourcesOf(settings).join(' ');
  if (!sources) return;
  fastify.get('/sw.js', async (_, reply) => {
    const script = await readFile(join(settings.WEB_DIR, 'sw.js'), 'utf8');
    reply.header('cache-control', 'no-cache').type('text/javascript');
    return script.replace(/"?revision"?: ?"/g, (start) => start + encodeURIComponent(sources));
  });
}

export async function serveWebApp(fastify: FastifyInstance, settings: Settings): Promise<void> {
  await fastify.register(fastifyStatic, {
    root: resolve(settings.WEB_DIR),
    serve: false,
    preCompressed: true,
    cacheControl: false,
    index: false,
  });
  serveWorkerForMap(fastify, settings);
  fastify.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const path = `/${request.params['*']}`;
    if (`${path}/`.startsWith(`${API_BASE}/`)) return reply.callNotFound();
    // A path that names no file is one of the app's own screens.
    const file = extname(path) ? path : '/index.html';
    return reply
      .headers({
        'cache-control': HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        vary: 'accept-encoding',
      })
      .sendFile(file);
  });
}
