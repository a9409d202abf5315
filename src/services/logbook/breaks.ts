/** Where a record, stored or not, breaks a chain. Only its neighbours are read. */
import type { Sql } from '@/db/typedSql';
import { byId, isStrictOn, type Vehicle } from '@/domain/directory';
import { isOverlap, type Joint } from '@/domain/logbook/chain';
import { breaksAround, chainProblems } from '@/domain/logbook/finalizing';
import type { Problem } from '@/domain/record/problems';
import type { JobRecord, Segment } from '@/domain/record/types';

import { readFleet } from '../fleet';
import type { Workspace } from '../workspace';
import { readAround, readNotes } from './chain';

/** `alongside` are segments of other records that change with this one. */
async function readBreaks(
  sql: Sql,
  record: JobRecord,
  vehicle: Vehicle,
  alongside: readonly Segment[] = [],
): Promise<Joint[]> {
  if (
    !record.segments.some(
      ({ vehicleId, odoStart }) => vehicleId === vehicle.id && odoStart !== null,
    )
  )
    return [];
  const stored = await readAround(sql, vehicle, record.date, record.id);
  const others = stored.map((drive) => ({
    ...drive,
    segment: byId(alongside, drive.segment.id) ?? drive.segment,
  }));
  return breaksAround(record, vehicle, others);
}

/** The breaks in strict logbooks that have no reason. */
export async function readChainProblems(
  sql: Sql,
  record: JobRecord,
  fleet: readonly Vehicle[],
  alongside?: readonly Segment[],
): Promise<Problem[]> {
  const problems: Problem[] = [];
  for (const vehicle of fleet.filter((one) => isStrictOn(one, record.date))) {
    const breaks = (await readBreaks(sql, record, vehicle, alongside)).filter(
      ({ isStrict }) => isStrict,
    );
    if (breaks.length === 0) continue;
    const notes = await readNotes(
      sql,
      vehicle.id,
      breaks.map(({ found }) => found),
    );
    problems.push(...chainProblems(record, breaks, notes));
  }
  return problems;
}

/** The distance that a simple vehicle's record shares with another. It warns, and does not block. */
export function loadOverlaps({ db }: Workspace, record: JobRecord): Promise<Joint[]> {
  return db.read(async (sql) => {
    const breaks: Joint[] = [];
    if (record.segments.every(({ odoStart }) => odoStart === null)) return breaks;
    for (const vehicle of await readFleet(sql)) {
      if (!isStrictOn(vehicle, record.date))
        breaks.push(...(await readBreaks(sql, record, vehicle)));
    }
    return breaks.filter((gap) => isOverlap(gap) && gap.before?.recordId !== gap.after.recordId);
  });
}
