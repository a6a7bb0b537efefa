import type { Routes } from '../http';

export const resultRoutes: Routes = () => {};
