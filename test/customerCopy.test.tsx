/** Marks every field of a record, its history and its neighbours, and reads what a customer gets. */
import { randomUUID } from 'node:crypto';

import { render, screen } from '@testing-library/react-native';

import { FormatProvider } from '@/context/format';
import { copyToSign } from '@/domain/exports/copies';
import { withSignature } from '@/domain/record/signing';
import type { JobRecord } from '@/domain/record/types';
import { SigningSummary } from '@/features/Editor/components/SigningSummary';
import { storeImage } from '@/services/attachments';
import { loadDirectory, saveClient, saveProject, setHidesPrices } from '@/services/directory';
import { correctRecord } from '@/services/records/commands';
import { loadRecord } from '@/services/records/read';

import { BRITISH, exportCsv, exportPdf, GERMAN } from './exporting';
import { fc } from './properties';
import {
  addDraft,
  addFinal,
  addVehicle,
  aMaterial,
  anExpense,
  aRecord,
  aSegment,
  aTimeEntry,
  freshWorkspace,
  signedBy,
} from './workspace';

const marker = (name: string) => `zq${name.replace('.', 'DOT')}qz`;

/** Images count too: each one's bytes are its marker. */
function markersIn(text: string) {
  const readable = text.replace(/base64,([^"]+)/g, (_, data) => atob(data));
  return [
    ...new Set(
      Array.from(readable.matchAll(/zq(\w+?)qz/g), ([, name]) => name.replace('DOT', '.')),
    ),
  ].sort();
}

const NOT_TYPED =
  /^(\w+\.(id|\w+Id|type|date|status|currency|tripClass|path|mime)|\w*(trip\.unit|photo\.kind|receipt\.kind))$/i;

/** Every text gets a marker, so a new field has one without being named here. */
function marked<Row extends object>(name: string, row: Row): Row {
  const entries = Object.entries(row).map(([field, value]) => {
    const path = `${name}.${field}`;
    return [field, typeof value === 'string' && !NOT_TYPED.test(path) ? marker(path) : value];
  });
  return Object.fromEntries(entries);
}

const SHOWN_AT_SIGNING = [
  ...['client.name', 'client.address', 'project.name', 'project.code', 'project.site'],
  ...['record.quoteRef', 'record.orderRef', 'record.claimRef', 'record.workText'],
  ...['time.kind', 'material.name', 'material.unit'],
];
const ALLOWED = [
  ...SHOWN_AT_SIGNING,
  ...['settings.companyName', 'settings.companyAddress', 'settings.companyContact'],
  ...['expense.category', 'receipt.image', 'photo.caption', 'photo.image'],
];
const THEIR_SIGNATURE = ['signature.name', 'signature.image'];

/** Readings, a drive's clock times, a commute's or private drive's distance, and an own cost. */
const SECRET_FIGURES = /654[.,]?3\d\d|0[56]:4[37]|777|91[.,]37/;
const PRICES = /43[.,]21|86[.,]42/;

const stories = fc.record({
  signer: fc.constantFrom('nobody', 'theClient', 'theFormerClient'),
  isFinal: fc.boolean(),
  hidesPrices: fc.boolean(),
  hasWorkText: fc.boolean(),
  tripClass: fc.constantFrom('commute', 'private'),
  byVehicle: fc.boolean(),
  language: fc.constantFrom('en', 'de'),
});
type Story = typeof stories extends fc.Arbitrary<infer Value> ? Value : never;

/** A final record was first another client's, with other texts and rows. */
async function play({ signer, isFinal, hidesPrices, hasWorkText, tripClass }: Story) {
  const workspace = await freshWorkspace(
    marked('settings', { companyName: '', companyAddress: '', companyContact: '', homeBase: '' }),
  );
  const vehicleId = await addVehicle(workspace, marked('vehicle', { name: '', plate: '' }));
  const image = async (name: string, kind: 'photo' | 'receipt' | 'signature') => {
    const bytes = new TextEncoder().encode(marker(`${name}.image`));
    return {
      ...marked(name, await storeImage(workspace, kind, { mime: 'image/png', bytes })),
      kind,
    };
  };
  const nameParty = async (
    prefix: string,
    ids = { clientId: randomUUID(), projectId: randomUUID() },
  ) => {
    const { clientId, projectId } = ids;
    await saveClient(
      workspace,
      marked(`${prefix}client`, { id: clientId, name: '', address: '', contactNote: '' }),
    );
    await saveProject(
      workspace,
      marked(`${prefix}project`, { id: projectId, clientId, name: '', code: '', site: '' }),
    );
    return ids;
  };
  const job = async (prefix: string, values: Partial<JobRecord>) => {
    const [photo, receipt, ownReceipt] = [
      await image(`${prefix}photo`, 'photo'),
      await image(`${prefix}receipt`, 'receipt'),
      await image(`${prefix}ownreceipt`, 'receipt'),
    ];
    const { start: departure, end: arrival } = aTimeEntry('05:43', '06:47');
    const rows = {
      times: [marked(`${prefix}time`, aTimeEntry('08:00', '12:00'))],
      materials: [marked(`${prefix}material`, aMaterial({ unitPrice: 4_321 }))],
      expenses: [
        marked(`${prefix}expense`, anExpense({ receiptId: receipt.id })),
        marked(
          `${prefix}owncost`,
          anExpense({ receiptId: ownReceipt.id, amount: 9_137, ownCost: true }),
        ),
      ],
      segments: [
        marked(
          `${prefix}trip`,
          aSegment({ vehicleId, odoStart: 654_321, odoEnd: 654_333, departure, arrival }),
        ),
        marked(`${prefix}owntrip`, aSegment({ vehicleId, tripClass, distance: 777_000 })),
      ],
      attachments: [photo, receipt, ownReceipt],
    };
    return { ...marked(`${prefix}record`, aRecord(rows)), ...values };
  };
  const signed = async (name: string, record: JobRecord) =>
    signedBy(marker(`${name}.name`), record, { drawing: await image(name, 'signature') });

  const [party, otherParty] = [await nameParty('renamed'), await nameParty('other')];
  await addFinal(workspace, await signed('neighboursignature', await job('neighbour', otherParty)));
  const former = await signed('formersignature', await job('former', otherParty));
  let record = await job('', { ...party, id: former.id, ...(!hasWorkText && { workText: '' }) });
  if (signer === 'theClient') record = await signed('signature', record);
  if (signer === 'theFormerClient')
    record = withSignature(record, former.signature!, former.attachments.at(-1)!);

  if (isFinal) {
    await addFinal(workspace, former);
    expect((await correctRecord(workspace, record, marker('correction.reason'))).problems).toEqual(
      [],
    );
  } else await addDraft(workspace, record);
  await nameParty('', party);
  await setHidesPrices(workspace, { id: party.clientId, hidesPrices });
  return { workspace, recordId: record.id, vehicleId, ...party };
}

it('lets nothing outside the list reach a PDF, a CSV, a file name or the signing screen', () =>
  fc.assert(
    fc.asyncProperty(stories, async (story) => {
      const { workspace, recordId, clientId, vehicleId } = await play(story);
      const words = story.language === 'de' ? GERMAN : BRITISH;
      const held = (names: string[]) =>
        names.filter((name) => story.hasWorkText || name !== 'record.workText').sort();
      const allowed = held([...ALLOWED, ...(story.signer === 'theClient' ? THEIR_SIGNATURE : [])]);
      const expectDiscreet = (whole: string, visible = whole) => {
        expect(markersIn(whole).filter((name) => !allowed.includes(name))).toEqual([]);
        expect(visible).not.toMatch(SECRET_FIGURES);
        expect(visible).not.toContain(words.t('common.badge.changed'));
        expect(PRICES.test(visible)).toBe(!story.hidesPrices);
      };

      const filter = { clientId, ...(story.byVehicle && { vehicleId }) };
      for (const kind of ['report', 'project'] as const) {
        const pdf = await exportPdf(workspace, { kind, recordId, filter }, words);
        const csv = await exportCsv(workspace, { kind, recordId, filter }, words);
        expectDiscreet(pdf.name + pdf.html + pdf.feet.join(), pdf.text);
        expectDiscreet(csv.name + csv.text);
        if (kind === 'report') expect(markersIn(pdf.html)).toEqual(allowed);
      }

      const copy = copyToSign(
        await loadRecord(workspace, recordId),
        await loadDirectory(workspace),
      );
      render(
        <FormatProvider unit="km">
          <SigningSummary copy={copy} />
        </FormatProvider>,
      );
      const shown = JSON.stringify(screen.toJSON());
      screen.unmount();
      expectDiscreet(shown);
      expect(markersIn(shown)).toEqual(held(SHOWN_AT_SIGNING));
    }),
    { numRuns: 15 },
  ));

it('has the rest in the own copy, which says on each page that it is internal', async () => {
  const { workspace, recordId, clientId } = await play({
    signer: 'theFormerClient',
    isFinal: true,
    hidesPrices: true,
    hasWorkText: true,
    tripClass: 'commute',
    byVehicle: false,
    language: 'en',
  });
  const request = { kind: 'report', recordId, ownCopy: true } as const;
  const pdf = await exportPdf(workspace, request);
  const rest = [
    'trip.from',
    'trip.purpose',
    'owntrip.to',
    'owncost.category',
    'formerrecord.workText',
    'renamedclient.name',
    'renamedclient.address',
    'renamedproject.code',
    'renamedproject.site',
    'formersignature.name',
    'correction.reason',
  ];
  for (const { name, text } of [pdf, await exportCsv(workspace, request)]) {
    expect(markersIn(text)).toEqual(expect.arrayContaining(rest));
    expect(text).toMatch(PRICES);
    expect(name).toMatch(/^Internal-Report-2026-002_/);
  }
  expect(markersIn(pdf.html)).toContain('ownreceipt.image');

  const summary = await exportPdf(workspace, {
    kind: 'project',
    filter: { clientId },
    ownCopy: true,
  });
  expect(markersIn(summary.text)).toContain('trip.from');
  for (const { feet } of [pdf, summary, await exportPdf(workspace, { kind: 'project' })])
    expect(feet).toEqual(Array(2).fill(expect.stringMatching(/^Internal, not for the customer/)));
});
