import type { Day } from '../days';
import type { DistanceUnit } from '../distanceUnits';
import type { Moment } from '../moments';

export const RECORD_TYPES = ['trip', 'work', 'combined'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const TRIP_CLASSES = ['business', 'commute', 'private'] as const;
export type TripClass = (typeof TRIP_CLASSES)[number];

export const REFERENCES = ['quoteRef', 'orderRef', 'claimRef'] as const;
export type Reference = (typeof REFERENCES)[number];

export interface Timer {
  /** When the present pause began. Null while running. */
  pausedAt: number | null;
}

/** Two instants. */
export interface Pause {
  from: number;
  to: number;
}

export interface TimeEntry {
  id: string;
  /** `WORK`, `TRAVEL` or a name that the user gave. */
  kind: string;
  start: Moment | null;
  /** Before `start` until the user confirms that the entry ends on the next day. */
  end: Moment | null;
  breakMin: number | null;
  /** In minutes, for an entry without clock times. */
  length: number | null;
  timer: Timer | null;
  /** The pauses that the timer has ended. They make the break, until the user types one. */
  pauses: Pause[];
}

export interface Material {
  id: string;
  name: string;
  /** In thousandths. */
  quantity: number | null;
  unit: string;
  /** In minor units. */
  unitPrice: number | null;
}

export interface Expense {
  id: string;
  category: string;
  /** Gross, in minor units. */
  amount: number | null;
  /** In millionths. */
  vatRate: number | null;
  receiptId: string | null;
  /** The user bears it, and the client neither sees nor pays it. */
  ownCost: boolean;
}

export interface Segment {
  id: string;
  vehicleId: string | null;
  from: string;
  to: string;
  purpose: string;
  tripClass: TripClass;
  odoStart: number | null;
  odoEnd: number | null;
  /** As entered by hand, in thousandths of `unit`. Use `segmentDistance` for the one that counts. */
  distance: number | null;
  unit: DistanceUnit;
  /** An unusually long distance between readings that the user has vouched for. */
  confirmedDistance: number | null;
  departure: Moment | null;
  arrival: Moment | null;
}

export interface Attachment {
  id: string;
  kind: 'photo' | 'receipt' | 'signature' | 'logo';
  /** Of the encrypted file, relative to the app's storage. */
  path: string;
  mime: string;
  caption: string;
  createdAt: number;
}

/** What a report prints of its client and project. */
export interface Party {
  client: string;
  address: string;
  project: string;
  projectCode: string;
  site: string;
}

export interface Signature {
  id: string;
  signerName: string;
  attachmentId: string;
  signedAt: Moment;
  /** What the signer was shown, as `signedContent` wrote it. */
  content: string;
  /** As worded at the time. Where that is not known, a report has today's wording. */
  party: Party | null;
  /** The signer was shown the materials without their prices. */
  hidPrices: boolean;
}

export interface RowLists {
  times: TimeEntry[];
  materials: Material[];
  expenses: Expense[];
  segments: Segment[];
  attachments: Attachment[];
}

export type RowList = keyof RowLists;
export type RowOf<List extends RowList> = RowLists[List][number];

/**
 * Why a value is not simply the user's own. `suggested` follows what it was drawn from, and `back`
 * the place where the record began. `open` awaits an answer. `bare` was typed in part: an hour
 * without its half of the day, or a reading by its last digits.
 */
export type Mark = 'suggested' | 'back' | 'open' | 'bare';

/** How a draft's rows were brought in one tap. */
export type QuickWay = { name: 'usual' | 'last' } | { name: 'repeat'; recordId: string };

export interface Suggested {
  /** By `unreadKey`. A field without a mark is the user's own. */
  marks: Record<string, Mark>;
  way?: QuickWay;
  /** The choices that the suggested values were last drawn for. */
  basis?: string;
}

/** One record with all of its rows. Every edit makes a new one. */
export interface JobRecord extends RowLists, Record<Reference, string> {
  id: string;
  type: RecordType;
  date: Day;
  clientId: string | null;
  projectId: string | null;
  workText: string;
  currency: string;
  status: 'draft' | 'final';
  createdAt: number;
  finalizedAt: number | null;
  voidedAt: number | null;
  /** Counts up through the stops of all tours. The record with the highest is the present stop. */
  stopRank: number | null;
  /** A stop that is entered after the event, so that no step takes the present time. */
  isRetold: boolean;
  /** Such as 2027-014. Given at Finalize, and never changed or used again. */
  reportNumber: string | null;
  signature: Signature | null;
  /** Typed text that could not be read, by `unreadKey`. The value that it stands for is null. */
  unread: Record<string, string>;
  suggested: Suggested;
}
