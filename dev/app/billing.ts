import type { Group } from '@fullside/core/wire';
import { api, type BillingService } from '@fullside/mobile';

/** Buys from the dev server's store, which grants Pro for 30 days at no charge. */
export const localBilling: BillingService = {
  getPlan: async (groupId) => (await api.get<Group>(`/groups/${groupId}`)).plan,
  purchase: () => api.post('/dev/purchases'),
  restore: () => api.get('/dev/purchases'),
};
