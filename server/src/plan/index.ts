import type { Routes } from '../http';

export const planRoutes: Routes = () => {};
