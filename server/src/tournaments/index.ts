import type { Routes } from '../http';

export const tournamentRoutes: Routes = () => {};
