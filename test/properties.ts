import fc from 'fast-check';

// A fixed seed, so that a failure can be repeated and a pass stays a pass.
fc.configureGlobal({ seed: 20260310, numRuns: 200 });

export { fc };
