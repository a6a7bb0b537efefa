import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import { Refusal } from '@fullside/core';
import type { FastifyInstance } from 'fastify';

const hashedFile = /^(_expo\/static|assets)\//;

/** Serves the exported web app beside the API. Screen URLs all get the app's one page. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined) {
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (root && wantsPage) return reply.sendFile('index.html');
    throw new Refusal('not_found');
  });
  if (!root) return;

  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });
  app.get<{ Params: { '*': string } }>(
    '/*',
    { config: { access: 'public' }, logLevel: 'warn', schema: { hide: true } },
    (request, reply) => {
      const file = request.params['*'] || 'index.html';
      if (!extname(file)) return reply.callNotFound();
      return reply.sendFile(file, hashedFile.test(file) ? { immutable: true, maxAge: '1y' } : {});
    },
  );
}
