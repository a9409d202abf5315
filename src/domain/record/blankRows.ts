import { MILLI } from '../arithmetic';
import type { Expense, Material, RowList, RowOf, Segment, TimeEntry } from './types';

export function blankTimeEntry(id: string): TimeEntry {
  return {
    id,
    kind: 'work',
    start: null,
    end: null,
    breakMin: null,
    length: null,
    timer: null,
    pauses: [],
  };
}

export function blankMaterial(id: string): Material {
  return { id, name: '', quantity: MILLI, unit: '', unitPrice: null };
}

export function blankExpense(id: string): Expense {
  return { id, category: '', amount: null, vatRate: null, receiptId: null, ownCost: false };
}

export function blankSegment(id: string): Segment {
  return {
    id,
    vehicleId: null,
    from: '',
    to: '',
    purpose: '',
    tripClass: 'business',
    odoStart: null,
    odoEnd: null,
    distance: null,
    unit: 'km',
    confirmedDistance: null,
    departure: null,
    arrival: null,
  };
}

export const BLANK_ROWS: { [List in RowList]: (id: string) => RowOf<List> } = {
  times: blankTimeEntry,
  materials: blankMaterial,
  expenses: blankExpense,
  segments: blankSegment,
  attachments: (id) => ({ id, kind: 'photo', path: '', mime: '', caption: '', createdAt: 0 }),
};
