import type { Correction } from '../record/history';
import { headlineOf, tidied } from '../record/lifecycle';
import { routeLabel } from '../record/routes';
import type { JobRecord, Segment } from '../record/types';
import { joined } from '../text';
import type { Wording } from './context';
import {
  type CopiedExpense,
  copiedExpense,
  copiedSignature,
  copyOfTidied,
  type CopyTerms,
  type CustomerCopy,
} from './customerCopy';

/** The customer's copy, and all that it leaves out. */
export interface OwnCopy
  extends CustomerCopy, Pick<JobRecord, 'clientId' | 'projectId' | 'segments'> {
  /** The first line of the work text, or else the route. */
  headline: string;
  ownCosts: CopiedExpense[];
  history: readonly Correction[];
}

export function ownCopy(stored: JobRecord, { party, history = [] }: CopyTerms): OwnCopy {
  const record = tidied(stored);
  const { clientId, projectId, segments } = record;
  return Object.assign(copyOfTidied(record, { party, history }), {
    clientId,
    projectId,
    segments,
    history,
    signature: copiedSignature(record),
    headline: headlineOf(record),
    ownCosts: record.expenses.filter(({ ownCost }) => ownCost).map(copiedExpense),
  });
}

export function isOwnCopy(copy: CustomerCopy): copy is OwnCopy {
  return 'ownCosts' in copy;
}

/** The start of the work text, marked where more follows. Without one, the route. */
export function shortDescription({ headline, workText }: OwnCopy): string {
  return headline.length < workText.length ? `${headline.trimEnd()} …` : headline;
}

export function tripText(segment: Segment, { t }: Wording): string {
  const { purpose, tripClass } = segment;
  return joined(
    routeLabel(segment),
    purpose,
    tripClass !== 'business' && t(`common.tripClass.${tripClass}`),
  );
}
