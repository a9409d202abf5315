import { randomUUID } from 'node:crypto';

import { sumOf } from '@/domain/arithmetic';
import { showLength } from '@/domain/display/numbers';
import { blankTimeEntry } from '@/domain/record/blankRows';
import type { TimeEntry } from '@/domain/record/types';

import { exportCsv, exportPdf } from '../../../test/exporting';
import { fc } from '../../../test/properties';
import { addClient, addDraft, aTimeEntry, freshWorkspace } from '../../../test/workspace';
import { deleteRecord } from '../records/commands';

const entries = fc.record({
  kind: fc.constantFrom('work', 'travel', 'Helper', 'helper', 'Overtime'),
  minutes: fc.integer({ min: 1, max: 600 }),
  breakMin: fc.integer({ min: 0, max: 60 }),
  hasClock: fc.boolean(),
});
type Entry = typeof entries extends fc.Arbitrary<infer Value> ? Value : never;

function timeEntry({ kind, minutes, breakMin, hasClock }: Entry): TimeEntry {
  if (!hasClock) return { ...blankTimeEntry(randomUUID()), kind, length: minutes };
  return { ...aTimeEntry('06:00', showLength(360 + minutes + breakMin), { breakMin }), kind };
}

function added(parts: { kind: string; minutes: number }[]) {
  const sums: Record<string, number> = {};
  for (const { kind, minutes } of parts)
    sums[kind.toLowerCase()] = (sums[kind.toLowerCase()] ?? 0) + minutes;
  return sums;
}

const minutesOf = (hours: string, minutes: string) => Number(hours) * 60 + Number(minutes);

/** A document that has no line for each kind has but one kind. */
function readPdf(text: string) {
  const lengths = [...text.matchAll(/(\w+) \d+\.\d\d h \(?(\d+):(\d\d)(\)?)/g)].map(
    ([, kind, hours, minutes, bracket]) => ({
      kind,
      minutes: minutesOf(hours, minutes),
      isSum: !!bracket,
    }),
  );
  const total = lengths.findLast(({ kind }) => kind === 'Total' || kind === 'Hours')!;
  const kinds = lengths.slice(lengths.indexOf(total) + 1).filter(({ isSum }) => isSum);
  const only = {
    kind: /Travel|Helper|Overtime/i.exec(text)?.[0] ?? 'work',
    minutes: total.minutes,
  };
  return { total: total.minutes, kinds: added(kinds.length > 0 ? kinds : [only]) };
}

function readCsv(rows: Record<string, string>[]) {
  const parts = rows.flatMap((row) => {
    const titles = Object.keys(row).filter((title) => title.startsWith('Minutes: '));
    if (titles.length === 0)
      return { kind: row['Kind of hours'] ?? 'work', minutes: Number(row.Minutes) };
    return titles.map((title) => ({
      kind: title.replace('Minutes: ', ''),
      minutes: Number(row[title]),
    }));
  });
  return { total: sumOf(rows, (row) => Number(row.Minutes)), kinds: added(parts) };
}

it('adds the kinds up to the net hours in each export, and invents no clock time', async () => {
  const workspace = await freshWorkspace();
  const weeks = fc.array(fc.array(entries, { minLength: 2, maxLength: 10 }), {
    minLength: 1,
    maxLength: 3,
  });
  await fc.assert(
    fc.asyncProperty(weeks, async (days) => {
      const clientId = await addClient(workspace, randomUUID());
      const ids = [];
      for (const day of days)
        ids.push((await addDraft(workspace, { clientId, times: day.map(timeEntry) })).id);

      for (const [scope, covered] of [
        [{ kind: 'report', recordId: ids[0] }, days[0]],
        [{ kind: 'report', recordId: ids[0], ownCopy: true }, days[0]],
        [{ kind: 'project', filter: { clientId } }, days.flat()],
        [{ kind: 'project' }, days.flat()],
        [{ kind: 'billing' }, days.flat()],
      ] as const) {
        const expected = { total: sumOf(covered, ({ minutes }) => minutes), kinds: added(covered) };
        const [{ text }, { rows }] = [
          await exportPdf(workspace, scope),
          await exportCsv(workspace, scope),
        ];
        expect([readPdf(text), readCsv(rows)]).toEqual([expected, expected]);
        if (scope.kind !== 'report') continue;
        expect(rows.map(({ Start, End }) => Start + End !== '')).toEqual(
          covered.map(({ hasClock }) => hasClock),
        );
        expect(text.match(/\d\d:\d\d–/g) ?? []).toHaveLength(
          covered.filter(({ hasClock }) => hasClock).length,
        );
      }
      for (const id of ids) await deleteRecord(workspace, id);
    }),
    { numRuns: 25 },
  );
});
