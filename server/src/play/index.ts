import type { Context } from '../context';
import type { Routes } from '../http';

export const playRoutes: Routes = () => {};
export async function remindAdminsOfUnfinishedMatchdays(_context: Context) {}
