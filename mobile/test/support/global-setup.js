const { fork } = require('node:child_process');
const postcss = require('postcss');
const tailwind = require('tailwindcss');

/** Forks a seeded server, and resolves to its URLs, sessions and ids. */
function startServer() {
  const entry = require.resolve('../../../test/support/seeded-server-entry.ts');
  globalThis.serverProcess = fork(entry, { execArgv: ['--import', 'tsx'] });
  return new Promise((resolve, reject) => {
    globalThis.serverProcess
      .once('message', resolve)
      .once('exit', (code) => reject(new Error(`The seeded server exited with code ${code}.`)));
  });
}

async function compileStylesheet() {
  // Selects the native variant of NativeWind's Tailwind preset, which serves both platforms.
  process.env.NATIVEWIND_OS = 'native';
  const processor = postcss([tailwind(require.resolve('../../tailwind.config'))]);
  const { css } = await processor.process('@tailwind utilities;', { from: undefined });
  return css;
}

/** Workers inherit the results through the environment. */
module.exports = async function setUpTestRun() {
  const [seed, css] = await Promise.all([startServer(), compileStylesheet()]);
  process.env.FULLSIDE_TEST_SEED = JSON.stringify(seed);
  process.env.FULLSIDE_TEST_CSS = css;
};
