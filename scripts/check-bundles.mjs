// Builds the iOS and Android release bundles and checks that they hold no browser-only code and no
// stand-in store, even when the stand-in is asked for.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './lib/expo.mjs';

const OUTPUT = '.expo/bundle-check';
const PLATFORMS = ['ios', 'android'];
const BROWSER_ONLY = [
  /node_modules\/(@journeyapps\/wa-sqlite|idb|signature_pad|react-native-web|react-dom)\//,
  /^\/?src\/.*\.web\.tsx?$/,
];
/** Finds the helpers of browser twins, whose names do not give them away. */
const BROWSER_API =
  /(?<![.\w])(document\.(createElement|body|addEventListener)|(window|navigator|localStorage|crypto\.subtle)\.\w|indexedDB|createImageBitmap|OffscreenCanvas)/;

const PHONE_TWINS = readdirSync('src', { recursive: true })
  .filter((file) => /\.web\.tsx?$/.test(file))
  .map((file) => `/src/${file.replaceAll('\\', '/').replace(/\.web\.tsx?$/, '')}`);

const readJson = (file) => JSON.parse(readFileSync(path.join(OUTPUT, file), 'utf8'));

// The Hermes compiler ships no binary for Linux on Arm. Elsewhere it also proves the syntax.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runExpo(['export', ...platforms, ...bytecode, '--source-maps', '--output-dir', OUTPUT], {
  EXPO_PUBLIC_TEST_STORE: 'ok',
});

for (const platform of PLATFORMS) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  // The source map lists each file by its path, which minified code no longer shows.
  const { sources, sourcesContent } = readJson(`${bundle}.map`);
  const files = sources.map((file) => file.replaceAll('\\', '/'));

  assert.ok(files.includes('/App.tsx'), `The ${platform} source map does not list the app.`);
  assert.deepEqual(
    PHONE_TWINS.filter((twin) => !files.includes(`${twin}.ts`) && !files.includes(`${twin}.tsx`)),
    [],
    `The ${platform} bundle lacks the phone's side of a twin.`,
  );
  assert.deepEqual(
    files.filter(
      (file, index) =>
        BROWSER_ONLY.some((pattern) => pattern.test(file)) ||
        (/^\/src\/.*\.tsx?$/.test(file) && BROWSER_API.test(sourcesContent[index])),
    ),
    [],
    `The ${platform} bundle holds browser-only code.`,
  );
  assert.deepEqual(
    files.filter((file) => file.startsWith('/src/platform/billing/testStore')),
    [],
    `The ${platform} release would give Pro away.`,
  );
  assert.ok(!assets.some(({ ext }) => ext === 'wasm'), `The ${platform} bundle holds WebAssembly.`);
  console.log(`${platform}: ${files.length} modules, none of them for the browser`);
}

rmSync(OUTPUT, { recursive: true });
