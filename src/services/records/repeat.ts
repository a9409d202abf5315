import { eq } from 'drizzle-orm';

import { prepared, type Slots } from '@/db/prepared';
import { records, settings } from '@/db/schema';
import type { Day } from '@/domain/days';
import { dayOf } from '@/domain/moments';
import { Refusal } from '@/domain/refusal';
import { repeatOf } from '@/domain/suggestions/marking';
import { newId } from '@/platform/crypto/ids';

import { readSuggested, type Recalled } from '../memory/recall';
import type { Workspace } from '../workspace';

const selectEarlier = prepared((sql, { id }: Slots<{ id: string }>) =>
  sql
    .select({
      id: records.id,
      type: records.type,
      clientId: records.clientId,
      currency: settings.currency,
    })
    .from(records)
    .crossJoin(settings)
    .where(eq(records.id, id)),
);

/** A draft made from an earlier record, for today unless a date is given. It is not stored yet. */
export function repeatRecord(
  { db, clock }: Workspace,
  earlierId: string,
  date?: Day,
): Promise<Recalled> {
  return db.read(async (sql) => {
    const now = clock.now();
    const [earlier] = await selectEarlier(sql, { id: earlierId });
    if (!earlier) throw new Refusal('notFound');
    const seed = {
      id: newId(),
      date: date ?? dayOf(now),
      currency: earlier.currency,
      createdAt: now.at,
    };
    return readSuggested(sql, repeatOf(earlier, seed), clock.zone);
  });
}
