const { fork } = require('node:child_process');
const { once } = require('node:events');

/** Forks a seeded server, and passes its URL, sessions and ids to the workers. */
module.exports = async function startServer() {
  const entry = require.resolve('../../../test/support/seeded-server-entry.ts');
  globalThis.serverProcess = fork(entry, { execArgv: ['--import', 'tsx'] });
  const [seed] = await once(globalThis.serverProcess, 'message');
  process.env.FULLSIDE_TEST_SEED = JSON.stringify(seed);
};
