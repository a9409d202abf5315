// Runs every check, the quick ones first, and stops at the first that fails.
import { run } from './lib/shell.mjs';

const STEPS = [
  'format',
  'lint',
  'typecheck',
  'test:unit',
  'check:kills',
  'build:e2e',
  'test:e2e',
  'check:bundles',
  'check:prebuild',
];

for (const step of STEPS) run('npm', ['run', step]);
console.log('\nAll checks passed.');
