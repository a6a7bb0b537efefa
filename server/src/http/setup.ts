import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { limits } from '@fullside/core';
import { Done } from '@fullside/core/wire';
import type { FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { sql } from 'kysely';
import { guardRoutes } from './access';
import { replyWithError } from './errors';
import { openApiOptions } from './openapi';

export async function setUpHttp(app: FastifyInstance) {
  const { clock, db, settings } = app.context;
  const isHttps = settings.publicUrl.startsWith('https:');

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);

  // Built once here, whereas @fastify/helmet builds it for each request.
  const setSecurityHeaders = helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        // The web app keeps its tokens in browser storage, so nothing foreign may run or load.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  // Any origin may call: requests carry a bearer token and no cookie.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Server-Time'],
    maxAge: 7200,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    // A smaller response fits TCP's initial window, so compressing it saves no round trip.
    threshold: 12_000,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await app.register(multipart, { limits: { fileSize: limits.photoBytes, files: 1, parts: 8 } });
  await app.register(websocket, { options: { maxPayload: 1024 } });
  await app.register(swagger, openApiOptions);

  // Windows and countdowns follow the server's clock, also on a phone whose own is wrong.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('Server-Time', clock.now().toISOString());
    done();
  });
  // Many HTTP clients send a Content-Type without a body, which Fastify's parsers reject.
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
    if (!hasBody) delete headers['content-type'];
    done();
  });
  // Logs the route's pattern, because a URL can hold an invite code.
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) });
    done();
  });
  guardRoutes(app);

  app.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: { summary: '200 when the database answers', response: { 200: Done } },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { ok: true };
    },
  );
}
