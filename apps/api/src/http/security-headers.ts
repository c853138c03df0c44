import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../core/settings';

const SELF = "'self'";

/** A map style names hosts of its own for tiles, glyphs and sprites, which cannot be known without fetching it. */
export const mapSourcesOf = ({ MAP_STYLE_URL }: Settings): string[] =>
  MAP_STYLE_URL ? [new URL(MAP_STYLE_URL).origin, 'https:'] : [];

export function sendSecurityHeaders(fastify: FastifyInstance, settings: Settings): void {
  const mapSources = mapSourcesOf(settings);
  const setHeaders = helmet({
    contentSecurityPolicy: {
      // The defaults upgrade requests to HTTPS, which breaks http://127.0.0.1 in Safari.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // SQLite is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // React Native for Web writes its style sheet at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:', ...mapSources],
        connectSrc: [SELF, ...mapSources],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: [SELF],
      },
    },
    // Any policy would cut Apple's and Google's popup off from the tab that opened it.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: settings.CORS_ORIGINS ? 'cross-origin' : 'same-origin' },
    // Tile services tie a key to the site that uses it.
    referrerPolicy: { policy: 'strict-origin' },
    // The operator's other hosts are not this server's to decide.
    strictTransportSecurity: { includeSubDomains: false },
  });
  // Ahead of Fastify, whose hooks never see a request with a malformed URL.
  fastify.server.prependListener('request', (request, response) =>
    setHeaders(request, response, () => undefined),
  );
}
