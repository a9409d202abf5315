import { REFERENCES } from '../record/types';
import { joined } from '../text';
import { type Column, dayCell } from './cells';
import type { Wording } from './context';
import type { CopiedSignature, CustomerCopy } from './customerCopy';

export interface OfCopy<Copy = CustomerCopy> {
  copy: Copy;
}

type CopyColumnName = 'date' | 'client' | 'project' | 'currency' | 'status' | 'number';

/** The columns that every table takes from a line's report. */
export function copyColumns({
  t,
}: Wording): Record<CopyColumnName, Column<OfCopy>> & { references: Column<OfCopy>[] } {
  // Looked up once, since a CSV may ask for them 100,000 times.
  const badges = t('common.badge', { returnObjects: true });
  return {
    date: { title: t('field.date'), cell: ({ copy }) => dayCell(copy.date) },
    client: { title: t('field.clientId'), cell: ({ copy }) => copy.party.client },
    project: { title: t('field.projectId'), cell: ({ copy }) => copy.party.project },
    references: REFERENCES.map((name) => ({
      title: t(`field.${name}`),
      cell: ({ copy }) => copy[name],
    })),
    currency: { title: t('settings.currency'), cell: ({ copy }) => copy.currency },
    status: {
      title: t('exports.column.status'),
      cell({ copy }): string {
        const status = copy.isDraft ? badges.draft : badges.final;
        return copy.signature?.isOutdated ? joined(status, badges.changed) : status;
      },
    },
    number: { title: t('exports.column.number'), cell: ({ copy }) => copy.number },
  };
}

/** Whether a signature covers a line as it now stands. */
export function signedCell(
  signature: CopiedSignature | null,
  isPriced: boolean,
  { t }: Wording,
): string {
  if (!signature) return '';
  if (signature.isOutdated) return t('common.badge.changed');
  return t(signature.hidPrices && isPriced ? 'exports.signedUnpriced' : 'exports.signedYes');
}
