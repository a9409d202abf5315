import { periodLocks } from '@/db/schema';
import { monthRange, type Month } from '@/domain/days';
import type { Gap } from '@/domain/logbook/chain';
import { lockObstacle } from '@/domain/logbook/logbook';
import { gapNote, reasonFor } from '@/domain/logbook/notes';
import { Refusal } from '@/domain/refusal';
import { newId } from '@/platform/crypto/ids';

import { checkedReason } from '../records/commands';
import { appendHistory } from '../records/history';
import type { Workspace } from '../workspace';
import { readNotes } from './chain';
import { readLogbook, readVehicle } from './read';
import { assertPro } from './strictMode';

export interface VehicleMonth {
  vehicleId: string;
  month: Month;
}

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

/** There is no way back from this. */
export function lockMonth(
  { db, clock }: Workspace,
  { vehicleId, month }: VehicleMonth,
): Promise<void> {
  return db.write(async (sql) => {
    await assertPro(sql);
    const obstacle = lockObstacle(
      await readLogbook(sql, { vehicleId, ...monthRange(month) }),
      month,
    );
    if (obstacle) throw obstacle;
    await sql
      .insert(periodLocks)
      .values({ id: newId(), vehicleId, month, lockedAt: clock.now().at });
  });
}
