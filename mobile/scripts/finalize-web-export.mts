// Adds the service worker and precompressed files to the web export in ./dist.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const outputDirectory = resolve('dist');
const workerFileName = 'sw.js';
const compressibleFile = /\.(css|html|ico|js|json|svg|ttf|wasm)$/;

// The API shares the app's origin. Its paths are plural, apart from those named here.
const apiPath = /^\/(auth|dev|health|me|\w+s)([/?]|$)/;
const filePath = /^[^?]*\.\w+(\?|$)/;

/** The app registers the worker that this tag names, so a page from Metro registers none. */
async function addWorkerTag() {
  const pagePath = join(outputDirectory, 'index.html');
  const page = await readFile(pagePath, 'utf8');
  const tag = `<meta name="service-worker" content="/${workerFileName}" />`;
  await writeFile(pagePath, page.replace('</head>', `${tag}</head>`));
}

async function generateWorker() {
  const { warnings } = await generateSW({
    globDirectory: outputDirectory,
    // Without the chart's wasm, which is larger than the rest of the app.
    globPatterns: ['**/*.{css,html,ico,js,json,png,svg,ttf}'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    // Files with a content hash in their name are taken from the browser's HTTP cache.
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [apiPath, filePath],
    swDest: join(outputDirectory, workerFileName),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
  });
  if (warnings.length > 0) throw new Error(`generateSW: ${warnings.join('\n')}`);
}

async function compressFile(path: string, brotliQuality: number) {
  const content = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: brotliQuality };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${path}.gz`, await promisify(gzip)(content));
}

async function compressFiles(brotliQuality: number) {
  const names = await readdir(outputDirectory, { recursive: true });
  await Promise.all(
    names
      .filter((name) => compressibleFile.test(name))
      .map((name) => compressFile(join(outputDirectory, name), brotliQuality)),
  );
}

const { values } = parseArgs({ options: { 'brotli-quality': { type: 'string' } } });

await addWorkerTag();
await generateWorker();
await compressFiles(Number(values['brotli-quality'] ?? constants.BROTLI_MAX_QUALITY));
