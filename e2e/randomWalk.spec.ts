// A longer run: WALK_STEPS=1500 WALK_SEEDS=2,3,4 npx playwright test randomWalk
import { writeFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { RandomWalk } from './support/randomWalk';
import { aWholeDay, storeRecords } from './support/storeRecords';

const steps = Number(process.env.WALK_STEPS ?? 120);

for (const seed of (process.env.WALK_SEEDS ?? '1').split(',')) {
  test(`random taps and typing meet no crash, error or dead end (seed ${seed})`, async ({
    context,
    page,
  }) => {
    test.setTimeout(120_000 + steps * 1_000);
    // Random typing seldom completes a record, so the walk begins with some.
    const records = Array.from({ length: 12 }, (_, index) =>
      aWholeDay({ status: index % 3 ? 'final' : 'draft' }),
    );
    await storeRecords(context, records, 1);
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
