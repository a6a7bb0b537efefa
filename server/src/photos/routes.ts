import { Refusal } from '@fullside/core';
import { IdParams } from '@fullside/core/wire';
import { z } from 'zod';
import type { Routes } from '../http';
import { readPhoto } from './store';

const PhotoQuery = z.object({ size: z.enum(['image', 'thumbnail']).default('image') });

export const photoRoutes: Routes = (app) => {
  app.get(
    '/photos/:id',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'A cover, receipt or avatar as JPEG',
        params: IdParams,
        querystring: PhotoQuery,
      },
    },
    async ({ caller, params, query }, reply) => {
      const bytes = await readPhoto(app.context.db, caller.userId, params.id, query.size);
      if (!bytes) throw new Refusal('not_found');
      // The app keeps its own copy for each account, which signing out can wipe.
      return reply.type('image/jpeg').header('Cache-Control', 'no-store').send(bytes);
    },
  );
};
