import type { BrowserContext } from '@playwright/test';

import { PRIVATE_CLIENT_ID } from '@/domain/directory';
import type { JobRecord } from '@/domain/record/types';

import { aMaterial, aRecord, aSegment, aTimeEntry } from '../../test/builders';
import { openTwins } from './twins';

/** A combined draft that is ready to be finalized. */
export function aWholeDay(values: Partial<JobRecord> = {}) {
  return aRecord({
    clientId: PRIVATE_CLIENT_ID,
    times: [aTimeEntry('8:00', '12:00')],
    segments: [aSegment()],
    materials: [aMaterial()],
    ...values,
  });
}

/** Stores records before the app starts, which then opens on Home. */
export async function storeRecords(context: BrowserContext, records: JobRecord[], photosEach = 0) {
  const page = await openTwins(context);
  await page.evaluate(
    async ([all, photos]) => {
      await twins.passFirstLaunch();
      for (const record of all) await twins.storeRecord(record, photos, 80);
    },
    [records, photosEach] as const,
  );
  await page.close();
}
