import type { Zone } from '../moments';
import { blankRecord, type RecordSeed } from './lifecycle';
import { withoutEmptyRows } from './rows';
import { addRoutes, routeOf, type TripContext } from './routes';
import { addShifts, shiftsOf } from './time';
import type { JobRecord } from './types';

/** A new draft with an earlier record's client, project, references, routes and clock times. */
export function repeated(
  earlier: JobRecord,
  seed: Omit<RecordSeed, 'type'>,
  tools: { context: TripContext; zone: Zone; newId: () => string },
): JobRecord {
  const { type, clientId, projectId, quoteRef, orderRef, claimRef, segments } =
    withoutEmptyRows(earlier);
  const header = {
    ...blankRecord({ ...seed, type, clientId, projectId }),
    quoteRef,
    orderRef,
    claimRef,
  };
  const driven = addRoutes(header, segments.map(routeOf), tools.context, tools.newId);
  return addShifts(driven, shiftsOf(earlier), tools.zone, tools.newId);
}
