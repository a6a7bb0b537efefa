import Fastify, { LogController } from 'fastify';
import { limits } from '@fullside/core';
import { createDb, createPool, migrate } from './db';
import { featureRoutes } from './features';
import { setUpHttp } from './http/setup';
import { serveWebApp } from './http/web-app';
import { startJobs } from './jobs';
import type { Services } from './services';
import type { Settings } from './settings';

/** Migrates the database and returns the app, ready to listen. Closing it stops everything. */
export async function createServer(settings: Settings, services: Services) {
  const app = Fastify({
    logger: { level: settings.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: limits.jsonBytes,
    requestTimeout: 120_000,
  });

  const pool = createPool(settings.databaseUrl, 10, (error) => app.log.warn(error.message));
  const db = createDb(pool);
  await migrate(db);
  app.decorate('context', { ...services, db, settings, log: app.log });

  const jobs = await startJobs(app.context);
  app.addHook('preClose', () => {
    // A connection that is busy now would otherwise delay shutdown by the whole keep-alive timeout.
    app.server.keepAliveTimeout = 1;
  });
  app.addHook('onClose', async () => {
    await jobs.stop();
    await db.destroy();
  });

  await setUpHttp(app);
  for (const routes of featureRoutes) await routes(app.withTypeProvider());
  await serveWebApp(app, settings.webRoot);
  return app;
}
