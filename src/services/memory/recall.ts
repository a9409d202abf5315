import type { Sql } from '@/db/typedSql';
import type { Zone } from '@/domain/moments';
import type { JobRecord } from '@/domain/record/types';
import {
  isRoadFor,
  jobKey,
  knowsEnough,
  type Memory,
  notLookedUp,
  priceKey,
  wayKey,
} from '@/domain/suggestions/memory';
import { withSuggestions } from '@/domain/suggestions/suggest';
import { fold } from '@/domain/text';

import type { Workspace } from '../workspace';
import { readJob } from './job';
import { readKnownMaterial } from './olderPhrases';
import { readRoad, readWay } from './road';

/** Reads what the history knows for a draft, apart from what `known` holds already. */
export async function readMemory(sql: Sql, draft: JobRecord, known?: Memory): Promise<Memory> {
  const memory = {
    job: known?.job.key === jobKey(draft) ? known.job : await readJob(sql, draft),
    road: known && isRoadFor(draft, known.road) ? known.road : await readRoad(sql, draft),
    ways: { ...known?.ways },
    prices: { ...known?.prices },
  };
  const { segments, materials } = notLookedUp(draft, memory);
  for (const leg of segments) memory.ways[wayKey(draft, leg)] ??= await readWay(sql, draft, leg);
  for (const { name } of materials)
    memory.prices[priceKey(name)] = await readKnownMaterial(sql, draft.id, fold(name));
  return memory;
}

export function loadMemory({ db }: Workspace, draft: JobRecord, known?: Memory): Promise<Memory> {
  return db.read((sql) => readMemory(sql, draft, known));
}

export interface Recalled {
  record: JobRecord;
  memory: Memory;
}

/** Fills a draft's suggestions. A suggested place may need its way read in turn. */
export async function readSuggested(
  sql: Sql,
  draft: JobRecord,
  zone: Zone,
  known?: Memory,
): Promise<Recalled> {
  const memory = await readMemory(sql, draft, known);
  const record = withSuggestions(draft, memory, zone);
  return knowsEnough(record, memory)
    ? { record, memory }
    : readSuggested(sql, record, zone, memory);
}
