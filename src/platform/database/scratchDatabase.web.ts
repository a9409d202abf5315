import type { RunOnScratch } from './contract';
import { inWorker } from './wasmThread';

export const runOnScratch: RunOnScratch = (request) =>
  inWorker((sqlite) => sqlite.runOnScratch(request));
