import { byId, type Directory, PRIVATE_CLIENT_ID } from '../directory';
import { segmentDistance } from '../distance';
import { dayOf, type Moment } from '../moments';
import { distinctNames } from '../namesakes';
import {
  type Change,
  type ChangedEntity,
  type ChangedField,
  type HistoryPart,
  type HistoryValue,
  textValue,
} from './history';
import { routeLabel } from './routes';
import { photosOf } from './rows';
import { minutesInto, netMinutes } from './time';
import type { JobRecord } from './types';

type Names = Omit<Directory, 'locks'>;

/** A record's header or one of its rows, as the history sees it. */
interface Entry {
  id: string;
  subject: string;
  values: Partial<Record<ChangedField, HistoryValue>>;
  /** Tells apart two clients, projects or vehicles of the same name. */
  links?: Partial<Record<ChangedField, string | null>>;
}

function part<Value>(value: Value | null, toPart: (value: Value) => HistoryPart): HistoryValue {
  return value === null ? [] : [toPart(value)];
}

function entriesOf(record: JobRecord, directory: Names): [ChangedEntity, Entry[]][] {
  const { id, clientId, projectId, currency, signature } = record;
  const money = (value: number | null): HistoryValue =>
    part(value, (minor) => ({ kind: 'money', minor, currency }));
  const reading = (value: number | null): HistoryValue =>
    part(value, (at) => ({ kind: 'reading', reading: at }));
  const time = (value: Moment | null): HistoryValue =>
    part(value, (moment) => ({ kind: 'time', moment, nextDay: dayOf(moment) > record.date }));

  const header: Entry = {
    id,
    subject: '',
    links: { clientId, projectId },
    values: {
      date: [{ kind: 'day', day: record.date }],
      clientId:
        clientId === PRIVATE_CLIENT_ID
          ? [{ kind: 'privateClient' }]
          : textValue(distinctNames(directory.clients).get(clientId ?? '')),
      projectId: textValue(byId(directory.projects, projectId)?.name),
      quoteRef: textValue(record.quoteRef),
      orderRef: textValue(record.orderRef),
      claimRef: textValue(record.claimRef),
      workText: textValue(record.workText),
    },
  };
  const segments = record.segments.map((row): Entry => ({
    id: row.id,
    subject: routeLabel(row),
    links: { vehicleId: row.vehicleId },
    values: {
      from: textValue(row.from),
      to: textValue(row.to),
      odoStart: reading(row.odoStart),
      odoEnd: reading(row.odoEnd),
      distance: part(segmentDistance(row), (milli) => ({
        kind: 'distance',
        distance: { milli, unit: row.unit },
      })),
      departure: time(row.departure),
      arrival: time(row.arrival),
      purpose: textValue(row.purpose),
      tripClass: [{ kind: 'tripClass', tripClass: row.tripClass }],
      vehicleId: textValue(byId(directory.vehicles, row.vehicleId)?.name),
    },
  }));
  const times = record.times.map((row, index): Entry => ({
    id: row.id,
    subject: record.times.length > 1 ? String(index + 1) : '',
    values: {
      start: time(row.start),
      end: time(row.end),
      breakMin: part(row.breakMin || null, (minutes) => ({ kind: 'minutes', minutes })),
      length: part(netMinutes(record, row), (minutes) => ({ kind: 'hours', minutes })),
      kind: [{ kind: 'hoursKind', name: row.kind }],
    },
  }));
  const materials = record.materials.map((row): Entry => ({
    id: row.id,
    subject: row.name,
    values: {
      name: textValue(row.name),
      quantity: part(row.quantity, (milli) => ({ kind: 'quantity', milli })),
      unit: textValue(row.unit),
      unitPrice: money(row.unitPrice),
    },
  }));
  const expenses = record.expenses.map((row): Entry => ({
    id: row.id,
    subject: row.category,
    values: {
      category: textValue(row.category),
      amount: money(row.amount),
      vatRate: [{ kind: 'rate', millionths: row.vatRate ?? 0 }],
      ownCost: [{ kind: 'ownCost', isOwn: row.ownCost }],
      receipt: part(row.receiptId, (attachmentId) => ({ kind: 'image', attachmentId })),
    },
  }));
  const photos = photosOf(record).map((row, index): Entry => ({
    id: row.id,
    subject: row.caption || String(index + 1),
    values: { row: [{ kind: 'image', attachmentId: row.id }], caption: textValue(row.caption) },
  }));
  const signatures = (signature ? [signature] : []).map((row): Entry => ({
    id: row.id,
    subject: row.signerName,
    values: {
      signerName: textValue(row.signerName),
      signedAt: [{ kind: 'moment', moment: row.signedAt }],
    },
  }));

  return [
    ['record', [header]],
    ['segment', segments],
    ['time', times],
    ['material', materials],
    ['expense', expenses],
    ['photo', photos],
    ['signature', signatures],
  ];
}

/** Clock times that only moved along with the date are covered by the date's own change. */
function comparable(entry: Entry, field: ChangedField, movedDay: string | null): string {
  const parts = (entry.values[field] ?? []).map((value) =>
    value.kind === 'time' && movedDay ? minutesInto(movedDay, value.moment) : value,
  );
  return JSON.stringify([parts, entry.links?.[field]]);
}

function entityChanges(
  entity: ChangedEntity,
  olds: Entry[],
  news: Entry[],
  [before, after]: [JobRecord, JobRecord],
): Change[] {
  const whole = (entry: Entry): HistoryValue => Object.values(entry.values).flat();
  const about = (entry: Entry): Pick<Change, 'entity' | 'entityId' | 'subject'> => ({
    entity,
    entityId: entry.id,
    subject: entry.subject,
  });
  const [oldDay, newDay] = before.date === after.date ? [null, null] : [before.date, after.date];
  const changes = olds.flatMap((old): Change[] => {
    const now = byId(news, old.id);
    if (!now)
      return [{ ...about(old), kind: 'remove', field: 'row', oldValue: whole(old), newValue: [] }];
    return (Object.keys(now.values) as ChangedField[])
      .filter((field) => comparable(old, field, oldDay) !== comparable(now, field, newDay))
      .map((field) => ({
        ...about(old),
        kind: 'edit',
        field,
        oldValue: old.values[field] ?? [],
        newValue: now.values[field] ?? [],
      }));
  });
  for (const added of news.filter(({ id }) => !byId(olds, id))) {
    changes.push({
      ...about(added),
      kind: 'add',
      field: 'row',
      oldValue: [],
      newValue: whole(added),
    });
  }

  const oldOrder = olds.filter(({ id }) => byId(news, id));
  const newOrder = news.filter(({ id }) => byId(olds, id));
  if (oldOrder.some(({ id }, index) => id !== newOrder[index]?.id)) {
    const names = (entries: Entry[]): HistoryValue =>
      entries.flatMap((entry) =>
        entry.subject ? textValue(entry.subject) : whole(entry).slice(0, 1),
      );
    changes.push({
      kind: 'edit',
      entity,
      entityId: after.id,
      subject: '',
      field: 'order',
      oldValue: names(oldOrder),
      newValue: names(newOrder),
    });
  }
  return changes;
}

/** Every difference between two states of a record, as the history will keep it. */
export function changesBetween(before: JobRecord, after: JobRecord, directory: Names): Change[] {
  const olds = new Map(entriesOf(before, directory));
  return entriesOf(after, directory).flatMap(([entity, news]) =>
    entityChanges(entity, olds.get(entity) ?? [], news, [before, after]),
  );
}
