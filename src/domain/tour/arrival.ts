/** What an arrival fills in beyond the suggestions, so that only a figure is ever asked for. */

import { MILLI } from '../arithmetic';
import { byId, PRIVATE_CLIENT_ID, type Vehicle } from '../directory';
import { convertDistance, drivenIn } from '../distance';
import { countsAsTravel } from '../record/driveTimes';
import { type FieldName, findProblems } from '../record/problems';
import { samePlace } from '../record/routes';
import { patchRow } from '../record/rows';
import { spanMinutes } from '../record/time';
import type { JobRecord } from '../record/types';
import { hasWork } from '../record/work';

/** Purposes in the user's language, for drives that the history has none for. */
export type StockPurposes = Record<'visit' | 'parts' | 'home', string>;

export function withStockPurpose(
  record: JobRecord,
  legId: string,
  homePlace: string,
  purposes: StockPurposes,
): JobRecord {
  const leg = byId(record.segments, legId);
  if (leg?.purpose !== '' || leg.tripClass !== 'business' || record.clientId === PRIVATE_CLIENT_ID)
    return record;
  const errand = samePlace(leg.to, homePlace) && !hasWork(record) ? purposes.home : purposes.parts;
  return patchRow(record, 'segments', legId, {
    purpose: record.type === 'trip' || hasWork(record) ? errand : purposes.visit,
  });
}

/** No drive takes longer than an hour, and three minutes for each kilometre. */
const SLOWEST = { minutes: 60, perKm: 3 };

/** Whether Arrive seems to have been tapped late, so that hours of standing would count as Travel. */
export function tookTooLong(record: JobRecord): boolean {
  const leg = record.segments.at(-1);
  if (!leg || record.isRetold || !countsAsTravel(record, leg.id)) return false;
  const km = convertDistance(drivenIn(leg) ?? { milli: 0, unit: 'km' }, 'km') / MILLI;
  return (
    (spanMinutes({ start: leg.departure, end: leg.arrival }) ?? 0) >
    SLOWEST.minutes + SLOWEST.perKm * km
  );
}

/** The fields of the last leg that the user still has to give, in the order of asking. */
export function stillToAsk(record: JobRecord, vehicles: readonly Vehicle[]): FieldName[] {
  const leg = record.segments.at(-1);
  if (!leg || record.status === 'final') return [];
  const missing = findProblems(record, vehicles).flatMap(
    ({ rowId, field }) => (rowId === leg.id && field) || [],
  );
  return leg.arrival && !tookTooLong(record) ? missing : [...missing, 'arrival'];
}
