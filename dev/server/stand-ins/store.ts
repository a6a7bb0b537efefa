import { randomUUID } from 'node:crypto';
import type { Clock, PurchaseVerifier } from '@fullside/server';
import { addDays } from 'date-fns';
import type { FastifyInstance } from 'fastify';

const proDays = 30;

/** Stands in for an app store: sells Pro for 30 days at no charge, and vouches for what it sold. */
export function createLocalStore(clock: Clock) {
  const purchases: { purchaseToken: string; expiresAt: Date; buyerId: string }[] = [];

  const verifier: PurchaseVerifier = {
    verify: (token) =>
      Promise.resolve(purchases.find(({ purchaseToken }) => purchaseToken === token) ?? null),
  };

  function sell(buyerId: string) {
    const purchase = {
      purchaseToken: randomUUID(),
      expiresAt: addDays(clock.now(), proDays),
      buyerId,
    };
    purchases.push(purchase);
    return purchase;
  }

  function mount(app: FastifyInstance) {
    const options = { config: { access: 'signedIn' }, schema: { hide: true } } as const;
    app.post('/dev/purchases', options, ({ caller }) => sell(caller.userId));
    app.get('/dev/purchases', options, ({ caller }) =>
      purchases.filter(
        ({ buyerId, expiresAt }) => buyerId === caller.userId && expiresAt > clock.now(),
      ),
    );
  }

  return { verifier, mount };
}
