import {
  and,
  desc,
  eq,
  gte,
  isNotNull,
  max,
  ne,
  notInArray,
  sql as raw,
  type SQL,
} from 'drizzle-orm';

import { prepared, type Slots } from '@/db/prepared';
import { expenses, materials, records, timeEntries, tripSegments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { Day } from '@/domain/days';
import type { Habits, Phrase, UsualRoute, Whereabouts } from '@/domain/habits';
import { dayOf } from '@/domain/moments';
import { blankSegment } from '@/domain/record/blankRows';
import { TRAVEL, WORK } from '@/domain/record/hoursKinds';
import { usualDrive } from '@/domain/record/routes';
import type { Segment } from '@/domain/record/types';
import { fold, tidyLine, uniqueBy } from '@/domain/text';

import { NEWEST_FIRST } from '../records/filters';
import type { Workspace } from '../workspace';
import { otherRecords, TAUGHT_PRICE, TEACHES_PRICE, teaching } from './teaching';

/** Habits come from this many of the newest records, so they cost the same in any history. */
const RECENT_RECORDS = 300;
const LONGEST_LIST = 300;

interface Scope {
  /** The record that is open. */
  recordId: string;
  since: Day;
  today: Day;
}

const taught = ({ since, recordId }: Slots<Scope>): SQL | undefined =>
  and(gte(records.date, since), teaching(recordId));

/** Sums a group's uses. One from last week weighs half as much as one from today. */
const score = ({ today }: Slots<Scope>): SQL<number> =>
  raw<number>`sum(1.0 / (7 + abs(julianday(${today}) - julianday(${records.date}))))`;

// Beside max(), SQLite fills a group's other columns from that same row: here, the latest use.
const latest = max(raw`${records.date} || ${records.createdAt}`);

type Figure = number | null;
type Measure = [
  at: string,
  Segment['unit'],
  odoStart: Figure,
  odoEnd: Figure,
  distance: Figure,
  confirmed: Figure,
];

/** When each of a group's segments was driven, and how far. */
const drives = raw`json_group_array(json_array(
  ${records.date} || ${records.createdAt}, ${tripSegments.unit}, ${tripSegments.odoStart},
  ${tripSegments.odoEnd}, ${tripSegments.distanceMilli}, ${tripSegments.confirmedMilli}))`.mapWith(
  (json: string) => JSON.parse(json) as Measure[],
);

/** One at a time, since only the first few of a daily route's drives are asked for. */
function* newestFirst(way: Partial<Segment>, measures: Measure[]): Generator<Segment> {
  const own = Object.assign(blankSegment(''), way);
  measures.sort((a, b) => (a[0] < b[0] ? 1 : -1));
  for (const [, unit, odoStart, odoEnd, distance, confirmedDistance] of measures)
    yield { ...own, unit, odoStart, odoEnd, distance, confirmedDistance };
}

const { from, to, fromKey, toKey, purpose, tripClass, vehicleId } = tripSegments;
const WAY = { from, to, fromKey, toKey, purpose, tripClass, vehicleId };

function toPhrases<Row extends { text: string; key?: string }>(rows: Row[]): (Row & Phrase)[] {
  const phrases = rows.map((row) =>
    Object.assign(row, { text: row.text.trim(), key: row.key ?? fold(row.text) }),
  );
  return uniqueBy(phrases, ({ key }) => key).filter(({ key }) => key !== '');
}

const selectWays = prepared((sql, scope: Slots<Scope>) =>
  sql
    .select({
      segment: WAY,
      latest,
      drives,
      score: score(scope),
      clientIds: raw<string | null>`group_concat(DISTINCT ${records.clientId})`,
    })
    .from(records)
    .crossJoin(tripSegments)
    .where(and(taught(scope), eq(tripSegments.recordId, records.id)))
    .groupBy(tripSegments.fromKey, tripSegments.toKey, eq(tripSegments.tripClass, 'private'))
    .orderBy(desc(score(scope)), tripSegments.seq)
    .limit(LONGEST_LIST),
);

const selectPurposes = prepared((sql, scope: Slots<Scope>) =>
  sql
    .select({ text: tripSegments.purpose })
    .from(records)
    .crossJoin(tripSegments)
    .where(and(taught(scope), eq(tripSegments.recordId, records.id)))
    .groupBy(tripSegments.purpose)
    .orderBy(desc(score(scope)))
    .limit(LONGEST_LIST),
);

async function readDriving(
  sql: Sql,
  scope: Scope,
): Promise<Pick<Habits, 'routes' | 'places' | 'purposes'>> {
  const ways = await selectWays(sql, scope);
  const purposes = await selectPurposes(sql, scope);

  const places = new Map<string, Phrase & { score: number }>();
  for (const { segment, score: uses } of ways) {
    for (const [key, text] of [
      [segment.toKey, segment.to],
      [segment.fromKey, segment.from],
    ] as const) {
      const place = places.get(key) ?? { key, text: tidyLine(text), score: 0 };
      if (key) places.set(key, { ...place, score: place.score + uses });
    }
  }
  return {
    places: [...places.values()]
      .sort((a, b) => b.score - a.score)
      .map(({ key, text }) => ({ key, text })),
    purposes: toPhrases(purposes),
    routes: ways
      .filter(({ segment }) => segment.fromKey && segment.toKey)
      .flatMap(({ segment, drives: all, clientIds }): UsualRoute[] => {
        const route = usualDrive(newestFirst(segment, all));
        return route ? [{ ...route, clientIds: clientIds?.split(',') ?? [] }] : [];
      }),
  };
}

const selectDescriptions = prepared((sql, scope: Slots<Scope>) =>
  sql
    .select({ text: records.workText })
    .from(records)
    .where(and(taught(scope), ne(records.workText, '')))
    .groupBy(records.workText)
    // One customer's notes are no offer in front of another.
    .having(raw`count(DISTINCT ${records.clientId}) > 1`)
    .orderBy(desc(score(scope)))
    .limit(100),
);

const selectMaterials = prepared((sql, scope: Slots<Scope>) =>
  sql
    .select({
      text: materials.name,
      key: materials.nameKey,
      unit: materials.unit,
      unitPrice: TAUGHT_PRICE,
      currency: records.currency,
      latest: max(raw`${TEACHES_PRICE} || ${records.date} || ${records.createdAt}`),
    })
    .from(records)
    .crossJoin(materials)
    .where(and(taught(scope), eq(materials.recordId, records.id)))
    .groupBy(materials.nameKey)
    .orderBy(desc(score(scope)))
    .limit(LONGEST_LIST),
);

const selectCategories = prepared((sql, scope: Slots<Scope>) =>
  sql
    .select({
      text: expenses.category,
      vatRate: expenses.vatRate,
      ownCost: expenses.ownCost,
      latest,
    })
    .from(records)
    .crossJoin(expenses)
    .where(and(taught(scope), eq(expenses.recordId, records.id)))
    .groupBy(expenses.category)
    .orderBy(desc(score(scope)))
    .limit(LONGEST_LIST),
);

const selectLastExpense = prepared((sql, scope: Slots<Scope>) =>
  sql
    .select({ vatRate: expenses.vatRate })
    .from(records)
    .crossJoin(expenses)
    .where(and(taught(scope), eq(expenses.recordId, records.id), isNotNull(expenses.amountMinor)))
    .orderBy(...NEWEST_FIRST, desc(expenses.seq))
    .limit(1),
);

const selectHoursKinds = prepared((sql, scope: Slots<Scope>) =>
  sql
    .select({ text: timeEntries.kind })
    .from(records)
    .crossJoin(timeEntries)
    .where(
      and(
        taught(scope),
        eq(timeEntries.recordId, records.id),
        notInArray(timeEntries.kind, [WORK, TRAVEL]),
      ),
    )
    .groupBy(timeEntries.kind)
    .orderBy(desc(score(scope))),
);

async function readWork(
  sql: Sql,
  scope: Scope,
): Promise<
  Pick<Habits, 'descriptions' | 'materials' | 'categories' | 'lastVatRate' | 'hoursKinds'>
> {
  const descriptions = await selectDescriptions(sql, scope);
  const used = await selectMaterials(sql, scope);
  const spent = await selectCategories(sql, scope);
  const [lastExpense] = await selectLastExpense(sql, scope);
  const kinds = await selectHoursKinds(sql, scope);
  return {
    hoursKinds: toPhrases(kinds),
    lastVatRate: lastExpense?.vatRate ?? null,
    descriptions: toPhrases(descriptions),
    materials: toPhrases(used),
    categories: toPhrases(spent),
  };
}

const selectSince = prepared((sql) =>
  sql
    .select({ date: records.date })
    .from(records)
    .orderBy(desc(records.date))
    .limit(1)
    .offset(RECENT_RECORDS - 1),
);

const selectClients = prepared((sql, { since, recordId }: Slots<Scope>) =>
  sql
    .select({ id: records.clientId })
    .from(records)
    .where(
      and(gte(records.date, since), otherRecords(recordId), isNotNull(raw`+${records.clientId}`)),
    )
    .groupBy(raw`+${records.clientId}`)
    .orderBy(desc(latest)),
);

async function readScope(
  sql: Sql,
  { clock }: Workspace,
  recordId: string,
): Promise<Scope & Pick<Habits, 'clientIds'>> {
  const [oldest] = await selectSince(sql);
  const scope = { recordId, since: oldest?.date ?? '', today: dayOf(clock.now()) };
  const clients = await selectClients(sql, scope);
  return { ...scope, clientIds: clients.flatMap(({ id }) => id ?? []) };
}

/** What the editor offers while the record with this id is open. */
export function loadHabits(workspace: Workspace, recordId: string): Promise<Habits> {
  return workspace.db.read(async (sql) => {
    const { clientIds, ...scope } = await readScope(sql, workspace, recordId);
    return { clientIds, ...(await readDriving(sql, scope)), ...(await readWork(sql, scope)) };
  });
}

/** The part of the habits that Arrive needs. */
export function loadWhereabouts(workspace: Workspace): Promise<Whereabouts> {
  return workspace.db.read(async (sql) => {
    const { clientIds, ...scope } = await readScope(sql, workspace, '');
    return { clientIds, ...(await readDriving(sql, scope)) };
  });
}
