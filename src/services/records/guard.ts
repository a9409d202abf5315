import { and, eq, inArray, isNotNull, ne } from 'drizzle-orm';

import type { Sql } from '@/db/database';
import { periodLocks, records, timeEntries, vehicles } from '@/db/schema';
import { monthOf } from '@/domain/days';
import { assertWithinLimits } from '@/domain/record/lifecycle';
import { breaksLock, removalOf } from '@/domain/record/protection';
import { signState } from '@/domain/record/signing';
import { timedEntry } from '@/domain/record/timer';
import type { JobRecord } from '@/domain/record/types';
import { Refusal } from '@/domain/refusal';

import { writeDifference } from './write';

/** A change to one record. `before` is null for a new record, and `after` for a deleted one. */
export type RecordWrite =
  | { intent: 'draft'; before: JobRecord | null; after: JobRecord }
  | { intent: 'finalize' | 'correct' | 'void'; before: JobRecord; after: JobRecord }
  | { intent: 'delete'; before: JobRecord; after: null };

async function assertStatusAllows(
  sql: Sql,
  id: string,
  { intent, before, after }: RecordWrite,
): Promise<void> {
  const [stored] = await sql
    .select({ status: records.status, voidedAt: records.voidedAt })
    .from(records)
    .where(eq(records.id, id));
  if (before && !stored) throw new Refusal('notFound');
  if (stored && stored.voidedAt !== null) throw new Refusal('recordVoided');
  const isFinal = stored?.status === 'final';
  if ((intent === 'correct' || intent === 'void') && !isFinal) throw new Refusal('recordNotFinal');
  if ((intent === 'draft' || intent === 'finalize') && isFinal) throw new Refusal('recordFinal');
  if (intent === 'draft' && (after.status !== 'draft' || after.voidedAt !== null))
    throw new Refusal('recordFinal');
}

async function assertLocksAllow(sql: Sql, { intent, before, after }: RecordWrite): Promise<void> {
  const driven = [before, after].flatMap((record) => (record?.segments.length ? record : []));
  if (driven.length === 0) return;
  const vehicleIds = driven.flatMap(({ segments }) =>
    segments.flatMap((row) => row.vehicleId ?? []),
  );
  const months = driven.map(({ date }) => monthOf(date));
  const locks = await sql
    .select()
    .from(periodLocks)
    .where(
      and(
        inArray(periodLocks.vehicleId, [...new Set(vehicleIds)]),
        inArray(periodLocks.month, months),
      ),
    );
  if (breaksLock(before, after, locks)) throw new Refusal('periodLocked');

  if (intent !== 'delete') return;
  const removal = removalOf(before, { vehicles: await sql.select().from(vehicles), locks });
  if (removal === 'void') throw new Refusal('mustVoid');
}

async function assertTimerAllows(
  sql: Sql,
  before: JobRecord | null,
  after: JobRecord,
): Promise<void> {
  if (!timedEntry(after)) return;
  // A timer that was started after signing leaves the signature changed, which is allowed.
  const isSignedRunning =
    after.signature?.id !== before?.signature?.id && signState(after) === 'signed';
  if (isSignedRunning || after.times.filter(({ timer }) => timer).length > 1) {
    throw new Refusal('timerRunning');
  }
  const others = await sql
    .select({ id: timeEntries.id })
    .from(timeEntries)
    .where(and(isNotNull(timeEntries.timed), ne(timeEntries.recordId, after.id)));
  if (others.length > 0) throw new Refusal('timerRunning');
}

/** The one way into a record's tables. It knows final, locked and signed. */
export async function commitRecord(sql: Sql, write: RecordWrite, now: number): Promise<void> {
  const { id } = write.intent === 'delete' ? write.before : write.after;
  await assertStatusAllows(sql, id, write);
  await assertLocksAllow(sql, write);
  if (write.intent === 'delete') {
    await sql.delete(records).where(eq(records.id, id));
    return;
  }
  assertWithinLimits(write.after);
  await assertTimerAllows(sql, write.before, write.after);
  await writeDifference(sql, write.before, write.after, now);
}
