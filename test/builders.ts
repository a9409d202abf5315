/** Records and rows that are complete unless a test says otherwise. Nothing here is stored. */
import { randomUUID } from 'node:crypto';

import type { Vehicle } from '@/domain/directory';
import { blankExpense, blankSegment, blankTimeEntry } from '@/domain/record/blankRows';
import { blankRecord } from '@/domain/record/lifecycle';
import { sign, type Signing } from '@/domain/record/signing';
import type {
  Attachment,
  Expense,
  JobRecord,
  Material,
  Segment,
  TimeEntry,
} from '@/domain/record/types';

import { BERLIN, localMoment } from './zones';

/** A Tuesday. */
export const TODAY = '2026-03-10';

/** The type follows from the rows, unless it is given. */
export function aRecord(values: Partial<JobRecord> = {}): JobRecord {
  const { segments = [], times = [], date = TODAY } = values;
  const type = segments.length === 0 ? 'work' : times.length === 0 ? 'trip' : 'combined';
  const seed = { id: randomUUID(), date, currency: 'EUR', createdAt: Date.parse(date) };
  return { ...blankRecord({ ...seed, type }), ...values };
}

/** 12 km from Workshop to Site. With both readings it has no distance of its own. */
export function aSegment(values: Partial<Segment> = {}): Segment {
  return {
    ...blankSegment(randomUUID()),
    from: 'Workshop',
    to: 'Site',
    purpose: 'Repair',

    distance: values.odoEnd === undefined ? 12_000 : null,

    ...values,
  };
}

/** An end such as "25:30" lies on the next day. */
export function aTimeEntry(
  start: string,
  end: string,
  { breakMin = null as number | null, date = TODAY, zone = BERLIN } = {},
): TimeEntry {
  return {
    ...blankTimeEntry(randomUUID()),
    start: localMoment(`${date} ${start}`, zone),
    end: localMoment(`${date} ${end}`, zone),
    breakMin,
  };
}

export function aMaterial(values: Partial<Material> = {}): Material {
  return { id: randomUUID(), name: 'Cable', quantity: 2_000, unit: 'm', unitPrice: 150, ...values };
}

export function anExpense(values: Partial<Expense> = {}): Expense {
  const id = randomUUID();
  return { ...blankExpense(id), category: 'Parking', amount: 500, vatRate: 190_000, ...values };
}

/** The row alone: it has no file. */
export function anAttachment(values: Partial<Attachment> = {}): Attachment {
  const id = randomUUID();
  const path = `attachments/${id}`;
  return { id, kind: 'photo', path, mime: 'image/jpeg', caption: '', createdAt: 0, ...values };
}

export function aVehicle(values: Partial<Vehicle> = {}): Vehicle {
  return {
    id: randomUUID(),
    name: 'Van',
    plate: '',
    startOdo: null,
    unit: 'km',
    mode: 'simple',
    strictFrom: null,
    strictFromOdo: null,
    archived: false,
    ...values,
  };
}

export function signedBy(
  signerName: string,
  record: JobRecord,
  shown: Partial<Signing> = {},
): JobRecord {
  return sign(record, {
    id: randomUUID(),
    signerName,
    drawing: anAttachment({ kind: 'signature', mime: 'image/png' }),
    signedAt: localMoment(`${record.date} 17:00`),
    party: null,
    hidPrices: false,
    ...shown,
  });
}
