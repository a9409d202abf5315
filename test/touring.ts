/** A day on the road through the services, with a clock that each step moves on. */

import { records } from '@/db/schema';
import { patchRow } from '@/domain/record/rows';
import type { JobRecord, Segment } from '@/domain/record/types';
import { tourState } from '@/domain/tour/state';
import type { TourStep } from '@/domain/tour/steps';
import { saveDraft } from '@/services/records/commands';
import { readRecords } from '@/services/records/read';
import { loadTourFacts } from '@/services/tour/facts';
import { takeStep } from '@/services/tour/steps';
import type { Workspace } from '@/services/workspace';

import type { TestWorkspace } from './workspace';

export const PURPOSES = { visit: 'Visit', parts: 'Parts', home: 'Home' };

export async function everyRecord({ db }: Workspace) {
  return db.read(async (sql) => {
    const rows = await sql
      .select({ id: records.id })
      .from(records)
      .orderBy(records.createdAt, records.stopRank);
    return readRecords(
      sql,
      rows.map(({ id }) => id),
    );
  });
}

export function touring(workspace: TestWorkspace) {
  const state = async () => tourState(await loadTourFacts(workspace), workspace.clock.now());
  const take = (step: TourStep, minutesLater = 0) => {
    workspace.clock.advanceMinutes(minutesLater);
    return takeStep(workspace, step, PURPOSES);
  };
  const editStop = async (edit: (record: JobRecord) => JobRecord) => {
    const { stop } = await loadTourFacts(workspace);
    await saveDraft(workspace, stop, edit(stop!));
  };
  return {
    state,
    take,
    editStop,
    /** Answers what Arrive asked for. */
    async answer(patch: Partial<Segment>) {
      await editStop((stop) => patchRow(stop, 'segments', stop.segments.at(-1)!.id, patch));
      return take({ name: 'completeArrival' });
    },
  };
}
