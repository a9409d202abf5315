import type { Sql } from '@/db/typedSql';
import { dayOf } from '@/domain/moments';
import { withTravelHours } from '@/domain/record/driveTimes';
import { sameContent } from '@/domain/record/lifecycle';
import type { JobRecord } from '@/domain/record/types';
import { Refusal } from '@/domain/refusal';
import { type StockPurposes, tookTooLong, withStockPurpose } from '@/domain/tour/arrival';
import { openLeg, tourState } from '@/domain/tour/state';
import { changesFor, type StepContext, type StopChange, type TourStep } from '@/domain/tour/steps';
import type { StepReceipt } from '@/domain/tour/undo';
import { newId } from '@/platform/crypto/ids';

import { readSuggested } from '../memory/recall';
import { finalizeWithin } from '../records/commands';
import { commitRecord } from '../records/guard';
import { readRecord } from '../records/read';
import type { Clock, Workspace } from '../workspace';
import { readLastJob, readPlaceOf, readTourFacts } from './facts';

/** Fills in what the history knows. A client's drives count as Travel hours if their last one did. */
async function completed(
  sql: Sql,
  after: JobRecord,
  { arrivedLegId }: StopChange,
  { zone, homePlace }: StepContext,
  purposes: StockPurposes,
): Promise<JobRecord> {
  if (!arrivedLegId) return openLeg(after) ? (await readSuggested(sql, after, zone)).record : after;
  const { record, memory } = await readSuggested(sql, after, zone);
  return withTravelHours(
    withStockPurpose(record, arrivedLegId, homePlace, purposes),
    arrivedLegId,
    !!memory.job.client?.countsTravel,
  );
}

async function readContext(sql: Sql, { now, zone }: Clock, step: TourStep): Promise<StepContext> {
  const facts = await readTourFacts(sql, dayOf(now()));
  const left = ('retoldAfter' in step && step.retoldAfter) || tourState(facts, now()).record;
  const headsHome =
    step.name === 'driveHome' || (step.name === 'arrive' && step.at?.kind === 'home');
  return {
    ...facts,
    now: now(),
    zone,
    newId,
    here: left ? await readPlaceOf(sql, left, facts.homePlace) : '',
    lastJob: left && headsHome ? await readLastJob(sql, left, facts.homePlace) : null,
  };
}

/** One step of the day, as one transaction. */
export function takeStep(
  { db, clock }: Workspace,
  step: TourStep,
  purposes: StockPurposes,
): Promise<StepReceipt> {
  return db.write(async (sql) => {
    const context = await readContext(sql, clock, step);
    const { at } = context.now;
    const receipt: StepReceipt = [];
    for (const change of changesFor(step, context)) {
      const { before } = change;
      let after = change.after && (await completed(sql, change.after, change, context, purposes));
      if (after) await commitRecord(sql, { intent: 'draft', before, after }, at);
      else if (before) await commitRecord(sql, { intent: 'delete', before, after }, at);
      const isInDoubt =
        step.name === 'arrive' && !!change.arrivedLegId && !!after && tookTooLong(after);
      if (after && change.isToFinalize && !isInDoubt)
        after = (await finalizeWithin(sql, after.id, at)).record;
      receipt.push({ before, after });
    }
    return receipt;
  });
}

/** Puts back the records as they were before a step, unless one has been edited since. */
export function undoStep({ db, clock }: Workspace, receipt: StepReceipt): Promise<void> {
  return db.write(async (sql) => {
    const { at } = clock.now();
    for (const { before, after } of [...receipt].reverse()) {
      let stored = after && (await readRecord(sql, after.id));
      if (stored && after && !sameContent(stored, after)) throw new Refusal('changedSince');
      if (stored && (!before || stored.status === 'final')) {
        await commitRecord(sql, { intent: 'retract', before: stored, after: null }, at);
        stored = null;
      }
      if (before) await commitRecord(sql, { intent: 'draft', before: stored, after: before }, at);
    }
  });
}
