import { lazy } from 'react';
import type { DraggableList as DraggableListComponent } from './DraggableList';

export const BarChart = lazy(async () => {
  const { loadBarChart } = await import('./chunk');
  return { default: await loadBarChart() };
});

// The cast restores the type parameter that `lazy` drops.
export const DraggableList = lazy(async () => {
  const chunk = await import('./chunk');
  return { default: chunk.DraggableList };
}) as typeof DraggableListComponent;
