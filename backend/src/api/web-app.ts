import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { extname } from 'node:path';
import { Refusal } from '../services/common/refusal.ts';

const HASHED_NAME = /[.-][0-9a-f]{20,}[.@]/;

/** `https://{s}.tiles.example/{z}/{x}/{y}.png` is served by `https://*.tiles.example`. */
const tileSource = (template: string): string[] =>
  template.match(/^https?:\/\/[^/]+/)?.map((origin) => origin.replace(/\/\/[^.]*\{s\}[^.]*/, '//*')) ?? [];

export async function serveWebApp(server: FastifyInstance, root: string, mapTileUrl: string | null): Promise<void> {
  const self = "'self'";
  const directives = {
    defaultSrc: [self],
    imgSrc: [self, 'data:', 'blob:', ...tileSource(mapTileUrl ?? '')],
    styleSrc: [self, "'unsafe-inline'"],
    fontSrc: [self, 'data:'],
    objectSrc: ["'none'"],
    baseUri: [self],
    formAction: [self],
    frameAncestors: [self],
  };
  server.get('/', (_, reply) => reply.redirect('/app/'));
  await server.register(
    async (app) => {
      // HTTPS is the proxy's to demand: on a LAN the app runs over plain HTTP. Tile servers ask for the origin.
      await app.register(helmet, {
        contentSecurityPolicy: { useDefaults: false, directives },
        hsts: false,
        referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
      });
      await app.register(staticFiles, { root, serve: false, preCompressed: true, cacheControl: false });
      app.get('', (_, reply) => reply.redirect('/app/'));
      app.get<{ Params: { '*': string } }>('/*', ({ params }, reply) => {
        // An address inside the app, reloaded, gets the page. A missing file does not.
        const file = extname(params['*']) === '' ? 'index.html' : params['*'];
        if (file.includes('\0')) throw new Refusal('not_found');
        return reply
          .header('cache-control', HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
          .sendFile(file);
      });
    },
    { prefix: '/app' },
  );
}
