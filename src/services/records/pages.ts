import type { Day } from '@/domain/days';
import type { RecordFilter, RecordPage, RecordSummary } from '@/domain/listing';

import type { Workspace } from '../workspace';
import { changedDays } from './changedDays';
import { listRecords, type ListQuery } from './lists';

export interface LoadedPage extends RecordPage {
  /** The last write that it is known to show. */
  revision: number;
}

const currentRevision = ({ db }: Workspace): Promise<number> =>
  db.read(async (sql) => changedDays(sql).revision);

export async function loadPage(
  workspace: Workspace,
  query: ListQuery,
  before: Day | null,
  isAbandoned?: () => boolean,
): Promise<LoadedPage> {
  const revision = await currentRevision(workspace);
  return { ...(await listRecords(workspace, query, before, isAbandoned)), revision };
}

/**
 * Reads a page again if one of its days was written since. It keeps to the same days, however many
 * records they now hold, so that the pages after it stay as they are.
 */
export async function refreshPage(
  workspace: Workspace,
  filter: RecordFilter,
  before: Day | null,
  page: LoadedPage,
): Promise<LoadedPage> {
  const from = page.before ?? filter.from;
  const isOnPage = (day: Day): boolean => (!from || day >= from) && (!before || day < before);
  const isStale = await workspace.db.read(async (sql) =>
    [...changedDays(sql).days].some(([day, at]) => at > page.revision && isOnPage(day)),
  );
  if (!isStale) return page;

  const revision = await currentRevision(workspace);
  const records: RecordSummary[] = [];
  let next = before;
  do {
    const part = await listRecords(workspace, { filter: { ...filter, from } }, next);
    records.push(...part.records);
    next = part.before;
  } while (next);
  return { records, before: page.before, revision };
}
