/**
 * Chance alone seldom signs, finalizes or corrects a record. An errand opens a stored one, wanders
 * in its form at random, and then heads for one of those goals with whatever it has typed.
 */
import { errors, type Page } from '@playwright/test';

import type { JobRecord } from '@/domain/record/types';

import type { RandomWalk } from './randomWalk';
import { drawSignature } from './steps';
import { inBoth } from './walkWords';
import type { Words } from './words';

type Name = (words: Words) => string;

/** Finds a control by its name in either language. */
function control(page: Page, role: Parameters<Page['getByRole']>[0], name: Name) {
  const [english, german] = inBoth(name).map((text) =>
    page.getByRole(role, { name: text, exact: true }),
  );
  return english.or(german).last();
}

/** The steps of an errand. Each gives up after `timeout`. */
function stepsOn(page: Page, timeout: number) {
  return {
    page,
    tap: (name: Name) => control(page, 'button', name).tap({ timeout }),
    tab: (name: Name) => control(page, 'tab', name).tap({ timeout }),
    fill: (name: Name, text: string) => control(page, 'textbox', name).fill(text, { timeout }),
    find: (name: Name) => control(page, 'button', name).waitFor({ timeout }),
  };
}

interface Errand {
  status: JobRecord['status'];
  /** Resolves once the screen shows that the goal is reached. */
  finish(steps: ReturnType<typeof stepsOn>): Promise<void>;
}

const ERRANDS = {
  signature: {
    status: 'draft',
    async finish({ page, tap, tab, fill, find }) {
      await tab(({ editor }) => editor.section.signature);
      await tap(({ media }) => media.getSignature);
      await fill(({ field }) => field.signerName, 'Site manager');
      await drawSignature(page);
      await tap(({ media }) => media.accept);
      await find(({ media }) => media.signAgain);
    },
  },
  finalRecord: {
    status: 'draft',
    async finish({ tap, find }) {
      await tap(({ editor }) => editor.finalize);
      await find(({ editor }) => editor.correct);
    },
  },
  correction: {
    status: 'final',
    async finish({ tap, tab, fill, find }) {
      await tab(({ editor }) => editor.section.header);
      await fill(({ field }) => field.orderRef, 'PO-1042');
      await tap(({ common }) => common.save);
      await fill(({ editor }) => editor.reason, 'Added later');
      await tap(({ editor }) => editor.saveCorrection);
      await find(({ editor }) => editor.correct);
    },
  },
} satisfies Record<string, Errand>;

export type Goal = keyof typeof ERRANDS;
export const GOALS = Object.keys(ERRANDS) as Goal[];

/** Wandering may have put the goal out of reach, which is no fault. */
const GIVE_UP_MS = 2_000;
const HANG_MS = 20_000;

export class Errands {
  readonly reached: Record<Goal, number> = { signature: 0, finalRecord: 0, correction: 0 };

  constructor(
    private readonly page: Page,
    private readonly user: RandomWalk,
    /** Stored records with different work texts. Each serves one errand. */
    private readonly unused: JobRecord[],
  ) {}

  /** Starts and ends on Home. Without a detour, a missed goal is a fault. */
  async run(goal: Goal, detour: number) {
    const { page, user, unused } = this;
    const { status, finish } = ERRANDS[goal];
    const [{ workText }] = unused.splice(
      unused.findIndex((record) => record.status === status),
      1,
    );
    const timeout = detour > 0 ? GIVE_UP_MS : HANG_MS;
    const steps = stepsOn(page, timeout);
    user.trail.push(`errand: ${goal} in ${workText}`);
    try {
      await steps.fill(({ common }) => common.search, workText);
      await page.getByTestId('record-row').filter({ hasText: workText }).first().tap({ timeout });
      if (status === 'final') await steps.tap(({ editor }) => editor.correct);
      await control(page, 'tab', ({ editor }) => editor.section.header).waitFor({ timeout });
      await user.wanderInForm(detour);
      await finish(steps);
      this.reached[goal] += 1;
    } catch (error) {
      if (detour === 0 || !(error instanceof errors.TimeoutError)) throw error;
      user.trail.push('give up');
    }
    await user.returnHome();
    const search = control(page, 'textbox', ({ common }) => common.search);
    if (await search.isVisible()) await search.fill('');
  }
}
