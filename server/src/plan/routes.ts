import { IdParams, Plan, SubscriptionBody } from '@fullside/core/wire';
import { write, type Routes } from '../http';
import { readPlan } from './queries';
import { saveSubscription, verifyPurchase } from './subscriptions';

export const planRoutes: Routes = (app) => {
  const { context } = app;

  app.get(
    '/groups/:id/plan',
    {
      config: { access: 'member' },
      schema: { summary: 'The plan and its usage', params: IdParams, response: { 200: Plan } },
    },
    ({ member }) => readPlan(context.db, context.clock.now(), member),
  );

  app.post(
    '/groups/:id/subscription',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Verify a purchase with the store and apply it to the group',
        params: IdParams,
        body: SubscriptionBody,
        response: { 200: Plan },
      },
    },
    async ({ member, body }, reply) => {
      const subscription = await verifyPurchase(context, body.purchaseToken);
      return write(reply, async (change) => {
        await saveSubscription(change, member.groupId, subscription);
        return readPlan(change.db, change.now, member);
      });
    },
  );
};
