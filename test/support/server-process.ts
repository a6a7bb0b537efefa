import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createClient, type Client } from '@fullside/dev/server';
import type { TestServer } from './test-server';

/** Forks a second server process on the database of `server`. */
export async function startServerProcess(server: TestServer, port = 0) {
  const options = JSON.stringify({ ...server.settings, port, now: server.clock.now() });
  const child = fork(new URL('server-process-entry.ts', import.meta.url), [options], {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const [url] = (await once(child, 'message')) as [string];

  async function sendCommand(command: { sweep: boolean }) {
    child.send({ ...command, now: server.clock.now() });
    await once(child, 'message');
  }

  return {
    url,
    /** Returns a client with the same session that targets this process. */
    createClient: (client: Client) => createClient(url, client.session),
    /** Sets the process's frozen clock to the time of `server.clock`. */
    syncClock: () => sendCommand({ sweep: false }),
    runSweep: () => sendCommand({ sweep: true }),
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
