import { prepared } from '@/db/prepared';
import { settings } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { assertShortEnough } from '@/domain/record/lifecycle';
import { Refusal } from '@/domain/refusal';
import type { Settings } from '@/domain/settings';

import type { Workspace } from './workspace';

export type FirstSettings = Pick<Settings, 'currency' | 'unit'> &
  Partial<Pick<Settings, 'appLock'>>;

const selectSettings = prepared((sql) => sql.select().from(settings));

/** Null until the first screen has been completed. */
export async function loadSettings({ db }: Workspace): Promise<Settings | null> {
  const [row] = await db.read(selectSettings);
  return row ?? null;
}

export async function readSettings(sql: Sql): Promise<Settings> {
  const [row] = await selectSettings(sql);
  if (!row) throw new Refusal('notFound');
  return row;
}

export async function createSettings({ db }: Workspace, first: FirstSettings): Promise<void> {
  await db.write((sql) => sql.insert(settings).values(first).onConflictDoNothing());
}

export async function changeSettings({ db }: Workspace, patch: Partial<Settings>): Promise<void> {
  const { companyName = '', companyAddress = '', companyContact = '', homeBase = '' } = patch;
  assertShortEnough([companyName, companyAddress, companyContact, homeBase]);
  await db.write((sql) => sql.update(settings).set(patch));
}
