import { createMovableClock, startLocalServer } from '@fullside/dev/server';
import { sweep } from '@fullside/server';
import type { World } from './world';

const { now, ...settings } = JSON.parse(process.argv[2] ?? '') as World['settings'] & {
  now: string;
};
const clock = createMovableClock(now);
const server = await startLocalServer({ ...settings, clock });

async function obey(order: { now: string; sweep: boolean }) {
  clock.set(order.now);
  if (order.sweep) await sweep(server.app.context);
  process.send?.('done');
}

process.on('message', (order: Parameters<typeof obey>[0]) => void obey(order));
process.on('disconnect', () => process.exit());
process.send?.(server.url);
