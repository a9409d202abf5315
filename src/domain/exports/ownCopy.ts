import type { Correction } from '../record/history';
import { headlineOf } from '../record/lifecycle';
import { routeLabel } from '../record/routes';
import type { JobRecord, Segment } from '../record/types';
import { joined } from '../text';
import type { Wording } from './context';
import {
  copiedExpense,
  type CopiedExpense,
  copiedSignature,
  type CopyTerms,
  customerCopy,
  type CustomerCopy,
} from './customerCopy';

/** The customer's copy, and all that it leaves out. */
export interface OwnCopy
  extends CustomerCopy, Pick<JobRecord, 'clientId' | 'projectId' | 'segments'> {
  ownCosts: CopiedExpense[];
  history: readonly Correction[];
}

/** `record` has been through `tidied`. */
export function ownCopy(record: JobRecord, { party, history = [] }: CopyTerms): OwnCopy {
  const { clientId, projectId, segments } = record;
  return Object.assign(customerCopy(record, { party, history }), {
    clientId,
    projectId,
    segments,
    history,
    signature: copiedSignature(record),
    ownCosts: record.expenses.filter(({ ownCost }) => ownCost).map(copiedExpense),
  });
}

export function isOwnCopy(copy: CustomerCopy): copy is OwnCopy {
  return 'ownCosts' in copy;
}

/** The start of the work text, marked where more follows. Without one, the route. */
export function shortDescription(copy: OwnCopy): string {
  const headline = headlineOf(copy);
  return headline.length < copy.workText.length ? `${headline.trimEnd()} …` : headline;
}

export function tripText(segment: Segment, { t }: Wording): string {
  const { purpose, tripClass } = segment;
  return joined(
    routeLabel(segment),
    purpose,
    tripClass !== 'business' && t(`common.tripClass.${tripClass}`),
  );
}
