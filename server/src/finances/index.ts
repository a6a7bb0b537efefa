import type { Routes } from '../http';

export { freezePastDues } from './dues-terms';
export { deleteReceiptsOfUser, mergeDues } from './members';
export { buildBalanceSql, hasRecordedMoney } from './totals';

export const financeRoutes: Routes = () => {};
