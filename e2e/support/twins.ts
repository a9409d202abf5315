/** Runs the browser twins of `src/platform` in a bare page, without the app around them. */
import { basename } from 'node:path';

import type { BrowserContext, Page } from '@playwright/test';
import { build } from 'esbuild';

const FOLDER = '/twins';
const PAGE = `<!doctype html><link rel="icon" href="data:,"><script src="twins.js"></script>`;

declare global {
  /** The exports of `twinsEntry.ts`, inside the page. */
  const twins: typeof import('./twinsEntry');
}

async function bundle() {
  const { outputFiles } = await build({
    entryPoints: {
      twins: 'e2e/support/twinsEntry.ts',
      wasmWorker: 'src/platform/database/wasmWorker.ts',
    },
    bundle: true,
    write: false,
    outdir: FOLDER,
    publicPath: FOLDER,
    globalName: 'twins',
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
    alias: { 'react-native': 'react-native-web' },
    loader: { '.wasm': 'file', '.js': 'jsx', '.sql': 'text' },
    jsx: 'automatic',
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env': '{ "NODE_ENV": "production", "EXPO_OS": "web" }',
      'import.meta.url': 'location.href',
    },
  });
  return new Map(outputFiles.map((file) => [basename(file.path), Buffer.from(file.contents)]));
}

let bundled: ReturnType<typeof bundle> | undefined;

export async function openTwins(context: BrowserContext): Promise<Page> {
  const files = await (bundled ??= bundle());
  const page = await context.newPage();
  await page.route(`${FOLDER}/*`, (route) => {
    // Only Metro gives the worker's address its extension.
    const name = basename(route.request().url()).replace(/Worker$/, '$&.js');
    if (!files.has(name)) return route.fulfill({ body: PAGE, contentType: 'text/html' });
    const contentType = name.endsWith('.wasm') ? 'application/wasm' : 'text/javascript';
    return route.fulfill({ body: files.get(name), contentType });
  });
  await page.goto(`${FOLDER}/index.html`);
  return page;
}
