import type { Plan } from '@fullside/core/wire';
import { api, getErrorCode } from '../api';
import type { BillingService, Purchase } from '../services';

export const fetchPlan = (groupId: string) => api.get<Plan>(`/groups/${groupId}/plan`);

const saveSubscription = (groupId: string, purchase: Purchase) =>
  api.post<Plan>(`/groups/${groupId}/subscription`, purchase);

export async function purchasePro(billing: BillingService, groupId: string) {
  // Another admin may have upgraded since the screen loaded, and the group must not pay twice.
  if ((await billing.getPlan(groupId)) === 'pro') return fetchPlan(groupId);
  return saveSubscription(groupId, await billing.purchase('pro'));
}

/** Applies the user's first purchase that is not bound to another group, if there is one. */
export async function restorePro(billing: BillingService, groupId: string) {
  for (const purchase of await billing.restore()) {
    try {
      return await saveSubscription(groupId, purchase);
    } catch (error) {
      if (getErrorCode(error) !== 'purchase_in_use') throw error;
    }
  }
  return fetchPlan(groupId);
}
