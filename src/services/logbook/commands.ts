import { eq } from 'drizzle-orm';

import { notedReadings } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { Day } from '@/domain/days';
import { type Gap, isOverlap } from '@/domain/logbook/chain';
import { gapNote, reasonFor } from '@/domain/logbook/notes';
import { walkChain } from '@/domain/logbook/walk';
import { dayOf } from '@/domain/moments';
import { isLockedOn } from '@/domain/record/protection';
import { Refusal } from '@/domain/refusal';
import { newId } from '@/platform/crypto/ids';

import { checkedReason } from '../records/commands';
import { appendHistory } from '../records/history';
import type { Workspace } from '../workspace';
import { readAround, readNotes, readPlaceInChain } from './chain';
import { keepingLockedStarts, readLocksFrom } from './lockGuard';
import { readVehicle } from './read';

export interface GapReason {
  vehicleId: string;
  gap: Gap;
  reason: string;
}

/** The reason belongs to the vehicle, so it outlives the draft that it was given for. */
export function explainGap(
  { db, clock }: Workspace,
  { vehicleId, gap, reason }: GapReason,
): Promise<void> {
  return db.write(async (sql) => {
    if ((await readVehicle(sql, vehicleId)).mode !== 'strict') throw new Refusal('notStrict');
    if (reasonFor(gap, await readNotes(sql, vehicleId, [gap.found]))) return;
    await appendHistory(sql, {
      recordId: null,
      changes: [gapNote(vehicleId, gap)],
      reason: checkedReason(reason),
      at: clock.now(),
    });
  });
}

export interface ReadingNote {
  vehicleId: string;
  readOn: Day;
  reading: number;
}

async function changeReadings(
  sql: Sql,
  vehicleId: string,
  date: Day,
  write: () => Promise<unknown>,
): Promise<void> {
  const locks = await readLocksFrom(sql, [vehicleId], date);
  if (isLockedOn(locks, vehicleId, date)) throw new Refusal('periodLocked');
  await keepingLockedStarts(sql, locks, write);
}

/** Records the odometer without a drive. Resolves to its date in the chain. */
export function noteReading({ db, clock }: Workspace, note: ReadingNote): Promise<Day> {
  return db.write(async (sql) => {
    const { vehicleId, readOn, reading } = note;
    if (readOn > dayOf(clock.now())) throw new Refusal('notYetRead');
    const vehicle = await readVehicle(sql, vehicleId);
    const place = await readPlaceInChain(sql, vehicleId, readOn, reading);
    const date = isLockedOn(await readLocksFrom(sql, [vehicleId], place), vehicleId, place)
      ? readOn
      : place;
    const row = { ...note, id: newId(), date, createdAt: clock.now().at };
    await changeReadings(sql, vehicleId, date, () => sql.insert(notedReadings).values(row));

    const { steps } = walkChain(vehicle, await readAround(sql, vehicle, date));
    const misfits = steps.some(
      ({ joint }) =>
        joint &&
        isOverlap(joint) &&
        [joint.before, joint.after].some((side) => side?.segment.id === row.id),
    );
    if (misfits) throw new Refusal('readingMisfits');
    return date;
  });
}

export function removeReading({ db }: Workspace, id: string): Promise<void> {
  return db.write(async (sql) => {
    const isIt = eq(notedReadings.id, id);
    const [row] = await sql.select().from(notedReadings).where(isIt);
    if (!row) throw new Refusal('notFound');
    await changeReadings(sql, row.vehicleId, row.date, () => sql.delete(notedReadings).where(isIt));
  });
}
