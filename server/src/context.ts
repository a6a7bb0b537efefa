import type { FastifyBaseLogger } from 'fastify';
import type { Db } from './db';
import type { Services } from './services';
import type { Settings } from './settings';

/** What routes and jobs work with. Routes find it at `app.context`. */
export type Context = Services & { db: Db; settings: Settings; log: FastifyBaseLogger };

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
  }
}
