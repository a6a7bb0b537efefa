// Writes a font with only the Ionicons whose names occur as string literals in the app's source.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const vendorPath = '@expo/vector-icons/build/vendor/react-native-vector-icons';

async function readSources(directory: string) {
  const names = await readdir(directory, { recursive: true });
  const sourceNames = names.filter((name) => /\.tsx?$/.test(name));
  const sources = await Promise.all(
    sourceNames.map((name) => readFile(join(directory, name), 'utf8')),
  );
  return sources.join('\n');
}

const source = (await readSources('app')) + (await readSources('src'));
const allGlyphs = require(`${vendorPath}/glyphmaps/Ionicons.json`) as Record<string, number>;
const usedGlyphs = Object.entries(allGlyphs).filter(([name]) =>
  new RegExp(`['"]${name}['"]`).test(source),
);
const characters = String.fromCodePoint(...usedGlyphs.map(([, codePoint]) => codePoint));
const fullFont = await readFile(require.resolve(`${vendorPath}/Fonts/Ionicons.ttf`));

await writeFile('assets/icon-font.ttf', await subsetFont(fullFont, characters));
await writeFile(
  'assets/icon-glyphs.json',
  `${JSON.stringify(Object.fromEntries(usedGlyphs), null, 2)}\n`,
);
