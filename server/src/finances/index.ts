import type { Routes } from '../http';

export const financeRoutes: Routes = () => {};
