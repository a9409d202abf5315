// Builds the iOS and Android release bundles and checks that no browser-only code is in them.
import assert from 'node:assert/strict';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './lib/expo.mjs';

const OUTPUT = '.expo/bundle-check';
const PLATFORMS = ['ios', 'android'];
const BROWSER_ONLY = [
  /node_modules\/(@journeyapps\/wa-sqlite|signature_pad|react-native-web|react-dom)\//,
  /^\/?src\/.*\.web\.tsx?$/,
];

const readJson = (file) => JSON.parse(readFileSync(path.join(OUTPUT, file), 'utf8'));

// The Hermes compiler ships no binary for Linux on Arm. Elsewhere it also proves the syntax.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runExpo(['export', ...platforms, ...bytecode, '--source-maps', '--output-dir', OUTPUT], {
  EXPO_PUBLIC_TEST_STORE: undefined,
});

for (const platform of PLATFORMS) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  // The source map lists each file by its path, which minified code no longer shows.
  const files = readJson(`${bundle}.map`).sources.map((file) => file.replaceAll('\\', '/'));

  assert.ok(files.includes('/App.tsx'), `The ${platform} source map does not list the app.`);
  assert.deepEqual(
    files.filter((file) => BROWSER_ONLY.some((pattern) => pattern.test(file))),
    [],
    `The ${platform} bundle holds browser-only code.`,
  );
  assert.ok(!assets.some(({ ext }) => ext === 'wasm'), `The ${platform} bundle holds WebAssembly.`);
  console.log(`${platform}: ${files.length} modules, none of them for the browser`);
}

rmSync(OUTPUT, { recursive: true });
