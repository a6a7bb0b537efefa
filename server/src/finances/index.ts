export { freezePastDues } from './dues-terms';
export { deleteReceiptsOfUser, mergeDues } from './members';
export { financeRoutes } from './routes';
export { buildBalanceSql, hasRecordedMoney } from './totals';
