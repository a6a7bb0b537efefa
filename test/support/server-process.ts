import { fork } from 'node:child_process';
import { once } from 'node:events';
import { clientFor, type Client } from '@fullside/dev/server';
import type { World } from './world';

/** Another server on the world's database, in a process of its own. */
export async function startServerProcess(world: World, port = 0) {
  const start = JSON.stringify({ ...world.settings, port, now: world.clock.now() });
  const child = fork(new URL('server-process-entry.ts', import.meta.url), [start], {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const [url] = (await once(child, 'message')) as [string];

  async function tell(sweep: boolean) {
    child.send({ now: world.clock.now(), sweep });
    await once(child, 'message');
  }

  return {
    url,
    /** The same user, talking to this process. */
    as: (client: Client) => clientFor(url, client.session),
    /** Its clock stands still until it is told the world's time. */
    syncClock: () => tell(false),
    sweep: () => tell(true),
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
