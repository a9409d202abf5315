import type { Day } from '../days';
import type { Distance } from '../distance';
import type { Moment } from '../moments';
import type { TripClass } from './types';

/** A value in the history, free of any locale. It is put into words when shown. */
export type HistoryPart =
  | { kind: 'text'; text: string }
  | { kind: 'privateClient' }
  | { kind: 'day'; day: Day }
  | { kind: 'time'; moment: Moment; nextDay: boolean }
  | { kind: 'moment'; moment: Moment }
  | { kind: 'minutes'; minutes: number }
  | { kind: 'hours'; minutes: number }
  | { kind: 'hoursKind'; name: string }
  | { kind: 'quantity'; milli: number }
  | { kind: 'money'; minor: number; currency: string }
  | { kind: 'rate'; millionths: number }
  | { kind: 'ownCost'; isOwn: boolean }
  | { kind: 'reading'; reading: number }
  | { kind: 'distance'; distance: Distance }
  | { kind: 'tripClass'; tripClass: TripClass }
  | { kind: 'image'; attachmentId: string };

/** Empty for no value; several parts describe a whole row. */
export type HistoryValue = HistoryPart[];

export const CHANGE_KINDS = ['edit', 'add', 'remove', 'void', 'gap'] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

export type ChangedEntity =
  | 'record'
  | 'time'
  | 'material'
  | 'expense'
  | 'segment'
  | 'photo'
  | 'signature'
  | 'client'
  | 'project'
  | 'vehicle';

export type ChangedField =
  | 'row'
  | 'order'
  | 'date'
  | 'clientId'
  | 'projectId'
  | 'quoteRef'
  | 'orderRef'
  | 'claimRef'
  | 'workText'
  | 'start'
  | 'end'
  | 'breakMin'
  | 'length'
  | 'kind'
  | 'name'
  | 'plate'
  | 'address'
  | 'code'
  | 'quantity'
  | 'unit'
  | 'unitPrice'
  | 'category'
  | 'amount'
  | 'vatRate'
  | 'ownCost'
  | 'receipt'
  | 'from'
  | 'to'
  | 'purpose'
  | 'tripClass'
  | 'vehicleId'
  | 'odoStart'
  | 'odoEnd'
  | 'departure'
  | 'arrival'
  | 'site'
  | 'distance'
  | 'caption'
  | 'signerName'
  | 'signedAt';

export interface Change {
  kind: ChangeKind;
  entity: ChangedEntity;
  entityId: string;
  /** The user's own words for the row, such as a material's name. */
  subject: string;
  field: ChangedField;
  oldValue: HistoryValue;
  newValue: HistoryValue;
}

export interface Correction extends Change {
  id: string;
  /** Null for a renamed client, project or vehicle. */
  recordId: string | null;
  /** Shared by the changes that one reason covers. */
  groupId: string;
  reason: string;
  at: Moment;
}

export function textValue(text: string | undefined): HistoryValue {
  return text ? [{ kind: 'text', text }] : [];
}
