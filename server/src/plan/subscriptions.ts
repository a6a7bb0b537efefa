import { Refusal } from '@fullside/core';
import type { Context } from '../context';
import type { Change } from '../db';

type Subscription = { purchaseToken: string; expiresAt: Date };

/** Asks the store about `purchaseToken`. Call it before `write`, so that it holds no connection. */
export async function verifyPurchase(
  { purchaseVerifier, clock }: Context,
  purchaseToken: string,
): Promise<Subscription> {
  if (!purchaseVerifier) throw new Refusal('purchases_unavailable');
  const purchase = await purchaseVerifier.verify(purchaseToken);
  if (!purchase) throw new Refusal('purchase_invalid');
  if (purchase.expiresAt <= clock.now()) throw new Refusal('purchase_expired');
  return { purchaseToken, expiresAt: purchase.expiresAt };
}

/** Binds the token to `groupId`, or updates its expiry. Deleting a group releases its tokens. */
export async function saveSubscription(
  { db, publish }: Change,
  groupId: string,
  { purchaseToken, expiresAt }: Subscription,
) {
  const saved = await db
    .insertInto('subscriptions')
    .values({ groupId, purchaseToken, expiresAt })
    .onConflict((conflict) =>
      conflict
        .column('purchaseToken')
        .doUpdateSet({ groupId, expiresAt })
        .where((where) =>
          where('subscriptions.groupId', '=', groupId).or('subscriptions.groupId', 'is', null),
        ),
    )
    .returning('groupId')
    .executeTakeFirst();
  if (!saved) throw new Refusal('purchase_in_use');
  publish({ type: 'resync', groupId });
}
