// Everything that uses Reanimated. Expo loads a module that two lazy chunks share at startup, so
// this has to be one chunk.
import { loadSkia } from './load-skia';

export { DraggableList } from './DraggableList';

export async function loadBarChart() {
  await loadSkia();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- must evaluate after loadSkia
  return (require('./BarChart') as typeof import('./BarChart')).BarChart;
}
