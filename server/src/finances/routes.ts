import type { Routes } from '../http';
import { duesRoutes } from './dues-routes';
import { ledgerRoutes } from './ledger-routes';

export const financeRoutes: Routes = async (app) => {
  await duesRoutes(app);
  await ledgerRoutes(app);
};
