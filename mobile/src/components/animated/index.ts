import { lazyWithRetry } from '../ui';
import type { DraggableList as DraggableListComponent } from './DraggableList';

export const BarChart = lazyWithRetry(async () => {
  const { loadBarChart } = await import('./chunk');
  return { default: await loadBarChart() };
});

// The cast restores the type parameter that `lazyWithRetry` drops.
export const DraggableList = lazyWithRetry(async () => {
  const chunk = await import('./chunk');
  return { default: chunk.DraggableList };
}) as typeof DraggableListComponent;
