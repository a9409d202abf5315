// npm run check:kills -- [--kills 10] [--seed 1]
import { parseArgs } from 'node:util';

import { bundleProgram } from './lib/program.mjs';
import { fail, run } from './lib/shell.mjs';

const { kills, seed } = parseArgs({
  options: { kills: { type: 'string', default: '10' }, seed: { type: 'string', default: '1' } },
}).values;
if (!/^[1-9]\d*$/.test(kills)) fail('The number of kills must be a whole number above 0.');

run(process.execPath, [bundleProgram('test/kills/main.ts'), kills, seed]);
