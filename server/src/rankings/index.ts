import type { Routes } from '../http';

export const rankingRoutes: Routes = () => {};
