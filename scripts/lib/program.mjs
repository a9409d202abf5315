import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { buildSync } from 'esbuild';

const fakes = JSON.parse(readFileSync('test/fakes/modules.json', 'utf8'));

/** Bundles a TypeScript entry for the fake phone, and returns the file that Node can run. */
export function bundleProgram(entry) {
  const outfile = `node_modules/.cache/programs/${entry}.cjs`;
  buildSync({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    loader: { '.sql': 'text' },
    alias: Object.fromEntries(Object.entries(fakes).map(([name, path]) => [name, resolve(path)])),
    external: ['@journeyapps/sqlcipher', '@playwright/test', 'esbuild'],
  });
  return outfile;
}

/** Runs a TypeScript entry on the fake phone and returns what it printed. */
export function runProgram(entry, args, nodeFlags = []) {
  return execFileSync(process.execPath, [...nodeFlags, bundleProgram(entry), ...args], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
