import { createMovableClock, startLocalServer } from '@fullside/dev/server';
import { sweep } from '@fullside/server';
import type { TestServer } from './test-server';

const { now, ...settings } = JSON.parse(process.argv[2] ?? '') as TestServer['settings'] & {
  now: string;
};
const clock = createMovableClock(now);
const server = await startLocalServer({ ...settings, clock });

async function handleCommand(command: { now: string; sweep: boolean }) {
  clock.set(command.now);
  if (command.sweep) await sweep(server.app.context);
  process.send?.('done');
}

process.on(
  'message',
  (command: Parameters<typeof handleCommand>[0]) => void handleCommand(command),
);
process.on('disconnect', () => process.exit());
process.send?.(server.url);
