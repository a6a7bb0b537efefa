import { Matchday } from '@fullside/core/wire';

/** The options of an admin-only route that replies with the changed matchday. */
export function defineAdminWrite<Params, Body>(summary: string, params: Params, body: Body) {
  return {
    config: { access: 'admin' as const },
    schema: { summary, params, body, response: { 200: Matchday } },
  };
}
