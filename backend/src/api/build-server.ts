import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { MINUTE, toIso } from '@fleet/domain/time';
import Fastify, { type FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { tooManyAttempts } from '../services/accounts/attempt-limits.ts';
import { Refusal } from '../services/common/refusal.ts';
import { accountRoutes } from './accounts.ts';
import { deliveryRoutes } from './deliveries.ts';
import { answerError, validatorOf } from './errors.ts';
import { guardRoutes } from './guards.ts';
import { describeRoutes } from './openapi.ts';
import { overviewRoutes } from './overview.ts';
import type { Api, Parts } from './parts.ts';
import { peopleRoutes } from './people.ts';
import { proofRoutes } from './proofs.ts';
import { serverInfoRoutes } from './server-info.ts';
import { trackingRoutes } from './tracking.ts';
import { tripRoutes } from './trips.ts';
import { vehicleRoutes } from './vehicles.ts';
import { serveWebApp } from './web-app.ts';

const ROUTES = [
  serverInfoRoutes,
  accountRoutes,
  vehicleRoutes,
  peopleRoutes,
  deliveryRoutes,
  proofRoutes,
  tripRoutes,
  trackingRoutes,
  overviewRoutes,
];

/** The first tells a phone that the answer is ours, and not a Wi-Fi portal's. */
const API_HEADERS = { 'x-fleet-api': '1', 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

async function serveApi(api: Api, parts: Parts): Promise<void> {
  api.addHook('onRequest', (_, reply, done) => {
    // Beside `Date`, which a proxy may write again by its own clock.
    void reply.headers(API_HEADERS).header('x-server-time', toIso(Date.now()));
    done();
  });
  guardRoutes(api, parts);
  await api.register(rateLimit, {
    max: parts.rateLimitPerMinute,
    timeWindow: MINUTE,
    cache: 50_000,
    keyGenerator: (request) => (request.routeOptions.config.audience === 'anyone' ? '' : request.identity.userId),
    allowList: [''],
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
    errorResponseBuilder: (_, { ttl }) => tooManyAttempts(ttl),
  });
  await api.register(compress, { encodings: ['gzip'], zlibOptions: { level: 3 }, globalDecompression: false });
  await describeRoutes(api, parts.version);
  for (const routes of ROUTES) await routes(api, parts);
}

export async function buildServer(parts: Parts): Promise<FastifyInstance> {
  const server = Fastify({
    // Requests are not logged: their addresses hold searches, which name people.
    logger: { level: 'warn' },
    childLoggerFactory: (logger) => logger,
    trustProxy: parts.trustProxy,
    requestTimeout: 2 * MINUTE,
    frameworkErrors: (error, request, reply) => answerError(error, request, reply.headers(API_HEADERS)),
  });
  server.setValidatorCompiler(validatorOf);
  // Answers are typed by their schemas when compiled, so they are not checked again at run time.
  server.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  server.setErrorHandler(answerError);
  server.setNotFoundHandler((request, reply) =>
    answerError(new Refusal('not_found'), request, reply.headers(API_HEADERS)),
  );
  if (parts.appOrigin) {
    await server.register(cors, {
      origin: parts.appOrigin,
      methods: ['GET', 'POST', 'PATCH', 'DELETE'],
      exposedHeaders: ['x-fleet-api', 'x-server-time', 'retry-after'],
    });
  }
  if (parts.webRoot) await serveWebApp(server, parts.webRoot, parts.mapTileUrl);
  await server.register((api) => serveApi(api.withTypeProvider<ZodTypeProvider>(), parts));
  return server;
}
