import { skipToken } from '@reduxjs/toolkit/query';

import type { Choice } from '@/components/molecules/PickerSheet';
import { useFormat } from '@/context/format';
import { useNames } from '@/context/useNames';
import type { ExportScope } from '@/domain/exports/request';
import { joined } from '@/domain/text';
import { useTranslation } from '@/i18n';
import { useReportChoicesQuery } from '@/store/api/exports';

/** The records that a single report can be made of, newest first. Other kinds have none. */
export function useReportChoices(
  scope: ExportScope,
): (Choice<string> & { clientId: string | null })[] {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNames();
  const { currentData = [] } = useReportChoicesQuery(scope.kind === 'report' ? scope : skipToken);
  return currentData.map(({ id, type, date, clientId, headline, status }) => ({
    value: id,
    clientId,
    label: joined(format.day(date, 'numeric'), nameOf(clientId) ?? t('common.noClient'), headline),
    hint: joined(t(`common.type.${type}`), status === 'draft' && t('common.badge.draft')),
  }));
}
