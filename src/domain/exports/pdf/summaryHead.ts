import type { DayRange } from '../../days';
import type { Party } from '../../record/types';
import { joined } from '../../text';
import type { Wording } from '../context';
import type { ExportKind } from '../request';
import { partyFacts, type Sheet } from './page';

export interface SummaryScope {
  kind: ExportKind;
  span: DayRange;
  party: Party;
  vehicleName?: string;
  count: number;
  voided?: number;
  /** Records that are left out because they were billed. */
  billed?: number;
  isFinalOnly: boolean;
}

/** Says which records a summary covers, so that nobody takes a part for the whole. */
export function summaryHead(
  { kind, span, party, vehicleName, count, voided = 0, billed = 0, isFinalOnly }: SummaryScope,
  wording: Wording,
): Omit<Sheet, 'body'> {
  const { t, format } = wording;
  return {
    title: t(`exports.kind.${kind}`),
    dates: [...new Set([span.from, span.to])].map((day) => format.day(day, 'numeric')).join(' – '),
    facts: [
      ...partyFacts(party, wording),
      { label: t('field.vehicleId'), value: vehicleName },
      {
        label: t('exports.covers'),
        value: t('common.records', { count: count - voided }),
        detail: joined(
          voided > 0 && t('exports.besidesVoided', { number: voided }),
          billed > 0 && t('billed.leftOut', { count: billed }),
          isFinalOnly && t('exports.finalOnly'),
        ),
      },
    ],
  };
}
