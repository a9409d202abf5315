// A longer run: WALK_ROUNDS=10 WALK_SEEDS=2,3,4 npx playwright test randomWalk
import { writeFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { RandomWalk } from './support/randomWalk';
import { aWholeDay, storeRecords } from './support/storeRecords';
import { Errands, GOALS } from './support/walkErrands';

const rounds = Number(process.env.WALK_ROUNDS ?? 1);
/** Random steps on the way to a goal, try by try. The last try cannot go astray. */
const DETOURS = [14, 7, 3, 0];
const [OUTINGS_PER_ROUND, STEPS_PER_OUTING, STEPS_ON_THE_ROAD] = [3, 30, 80];

for (const seed of (process.env.WALK_SEEDS ?? '1').split(',')) {
  test(`random taps and typing meet no crash, error or dead end (seed ${seed})`, async ({
    context,
    page,
  }) => {
    test.setTimeout(180_000 + rounds * 180_000);
    // Random typing seldom completes a record, so there is a stored one for every errand.
    const records = Array.from(
      { length: GOALS.length * (DETOURS.length + rounds - 1) },
      (_, index) =>
        aWholeDay({ status: index % 3 ? 'draft' : 'final', workText: `Job ${100 + index}` }),
    );
    await storeRecords(context, records, 1);
    const user = new RandomWalk(page, seed);
    const errands = new Errands(page, user, records);
    try {
      await page.clock.install();
      await user.begin();
      // These come first, since roaming may delete their records or filter them out.
      for (const goal of GOALS)
        for (const detour of DETOURS) if (!errands.reached[goal]) await errands.run(goal, detour);

      for (let round = 1; round <= rounds; round += 1) {
        if (round > 1) for (const goal of GOALS) await errands.run(goal, DETOURS[0]);
        await user.travel(STEPS_ON_THE_ROAD);
        for (let outing = 0; outing < OUTINGS_PER_ROUND; outing += 1)
          await user.roam(STEPS_PER_OUTING);
      }
    } finally {
      const trail = [...user.trail, `reached: ${JSON.stringify(errands.reached)}`];
      writeFileSync(test.info().outputPath('trail.txt'), trail.join('\n'));
    }
    for (const goal of GOALS) expect(errands.reached[goal], goal).toBeGreaterThan(0);
    expect(user.visits.size, 'different controls used').toBeGreaterThan(20);
  });
}
