import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';

// A string from each stand-in and from the seed.
const devMarkers = [
  '/dev/push',
  '/dev/purchases',
  'fullside.test',
  'Tuesday Night Football',
  'EXPO_PUBLIC_DEV_API_PORT',
  'smtp-server',
  'createMovableClock',
];

function listFiles(directory) {
  const absolutePath = join(import.meta.dirname, '../..', directory);
  return readdirSync(absolutePath, { recursive: true }).map((name) => join(absolutePath, name));
}

const readScripts = (directory) =>
  listFiles(directory)
    .filter((path) => /\.[jt]s$/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');

const findDevMarkers = (code) => devMarkers.filter((marker) => code.includes(marker));

test('every marker occurs in the dev sources', () => {
  expect(findDevMarkers(readScripts('dev/app') + readScripts('dev/server'))).toEqual(devMarkers);
});

for (const [target, directory] of Object.entries({
  server: 'server/dist',
  web: 'mobile/dist',
  iOS: 'mobile/dist-phones/_expo/static/js/ios',
  Android: 'mobile/dist-phones/_expo/static/js/android',
})) {
  test(`the ${target} bundle holds nothing from dev/`, () => {
    const code = readScripts(directory);

    expect(code.includes('/auth/request-code')).toBe(true);
    expect(findDevMarkers(code)).toEqual([]);
  });
}

test('the assets in the phone bundles take at most 2 MB', () => {
  const sizes = listFiles('mobile/dist-phones/assets').map((path) => statSync(path).size);

  expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(2_000_000);
});
