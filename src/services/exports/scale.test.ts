import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { shiftDay } from '@/domain/days';

import { deviceFolder } from '../../../test/device';
import { BRITISH, exportCsv, exportPdf } from '../../../test/exporting';
import { watchedWorkspace } from '../../../test/sqlLog';
import { addClient, addDraft, addVehicle, aSegment, freshWorkspace } from '../../../test/workspace';
import type { Workspace } from '../workspace';
import { makeExport } from './makeExport';

const SUMMARIES = ['project', 'billing', 'mileage'] as const;
const COUNT = 501;
/** Seven to a day, so that no page ends where a day does. The last record has a day of its own. */
const dayOf = (index: number) => shiftDay('2025-01-01', index < 500 ? Math.floor(index / 7) : 99);

let workspace: Workspace;
let queries = 0;

beforeAll(async () => {
  const fresh = await freshWorkspace();
  const clientId = await addClient(fresh);
  const vehicleId = await addVehicle(fresh, { mode: 'strict', startOdo: 0 });
  for (let index = 0; index < COUNT; index += 1) {
    const segment = aSegment({
      vehicleId,
      odoStart: index,
      odoEnd: index + 1,
      purpose: `#${index}`,
    });
    await addDraft(fresh, {
      clientId,
      date: dayOf(index),
      segments: [segment],
      workText: `#${index}`,
    });
  }
  workspace = await watchedWorkspace(fresh, () => (queries += 1));
});

describe.each(SUMMARIES)('the %s summary', (kind) => {
  it('takes as many queries for 500 records as for 7, and refuses a PDF of 501', async () => {
    const queriesUntil = async (to: string) => {
      queries = 0;
      await exportPdf(workspace, { kind, filter: { to } });
      return queries;
    };
    expect(await queriesUntil(dayOf(499))).toBe(await queriesUntil(dayOf(0)));
    await expect(exportPdf(workspace, { kind })).rejects.toMatchObject({ code: 'tooManyForPdf' });
  });

  it('writes each record once and in order across the pages of a CSV', async () => {
    const filter = { from: dayOf(7), to: dayOf(499) };
    const { text } = await exportCsv(workspace, { kind, filter });
    expect(text.match(/#\d+/g)).toEqual(Array.from({ length: 493 }, (_, at) => `#${at + 7}`));
    expect((await exportCsv(workspace, { kind })).rows).toHaveLength(COUNT);
  });
});

it('leaves no file when it is cancelled', async () => {
  const outgoing = () => readdirSync(join(deviceFolder(), 'cache', 'Outbox'));
  await exportCsv(workspace, { kind: 'project' });
  const before = outgoing();
  const controller = new AbortController();
  const request = { kind: 'project', filter: {}, fileFormat: 'csv' } as const;
  const making = makeExport(workspace, request, BRITISH, controller);
  controller.abort();
  await expect(making).rejects.toThrow('cancelled');
  expect(outgoing()).toEqual(before);
});
