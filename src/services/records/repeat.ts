import type { Day } from '@/domain/days';
import { dayOf } from '@/domain/moments';
import { repeated } from '@/domain/record/repeat';
import type { JobRecord } from '@/domain/record/types';
import { newId } from '@/platform/crypto/ids';

import { readTripContext } from '../memory/driving';
import { readSettings } from '../settings';
import type { Workspace } from '../workspace';
import { commitRecord } from './guard';
import { readRecord } from './read';

/** Stores today's draft, made from an earlier record. */
export function repeatRecord(
  { db, clock }: Workspace,
  earlierId: string,
  date?: Day,
): Promise<JobRecord> {
  return db.write(async (sql) => {
    const now = clock.now();
    const { currency } = await readSettings(sql);
    const seed = { id: newId(), date: date ?? dayOf(now), currency, createdAt: now.at };
    const context = await readTripContext(sql, { recordId: seed.id, date: seed.date });
    const after = repeated(await readRecord(sql, earlierId), seed, {
      context,
      zone: clock.zone,
      newId,
    });
    await commitRecord(sql, { intent: 'draft', before: null, after }, now.at);
    return after;
  });
}
