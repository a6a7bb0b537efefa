import type { Routes } from '../http';

export const memberRoutes: Routes = () => {};
