// A longer run: WALK_STEPS=1500 WALK_SEEDS=2,3,4 npx playwright test randomWalk
import { writeFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { RandomWalk } from './support/randomWalk';
import { aWholeDay, storeDrafts } from './support/storeDrafts';

const steps = Number(process.env.WALK_STEPS ?? 120);

for (const seed of (process.env.WALK_SEEDS ?? '1').split(',')) {
  test(`random taps and typing meet no crash, error or dead end (seed ${seed})`, async ({
    context,
    page,
  }) => {
    test.setTimeout(120_000 + steps * 1_000);
    await storeDrafts(context, [aWholeDay(), aWholeDay(), aWholeDay()], 1);
    await page.goto('/');
    const user = new RandomWalk(page, seed);
    try {
      await user.walk(steps);
    } finally {
      writeFileSync(test.info().outputPath('trail.txt'), user.trail.join('\n'));
    }
    expect(user.visits.size, 'different controls used').toBeGreaterThan(Math.sqrt(steps) * 2);
  });
}
