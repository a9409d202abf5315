import type { ReactElement } from 'react';

import { Card } from '@/components/atoms/Card';
import { ToggleRow } from '@/components/molecules/ListRow';
import type { ExportScope } from '@/domain/exports/request';
import { useTranslation } from '@/i18n';
import { useExportCountQuery } from '@/store/api/exports';

interface BilledChoiceProps {
  scope: ExportScope;
  onChange: (withBilled: boolean) => void;
}

/** Offers the matching records that were billed already, if there are any. */
export function BilledChoice({ scope, onChange }: BilledChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  const all = useExportCountQuery({ ...scope, withBilled: true }).data ?? 0;
  const count = all - (useExportCountQuery({ ...scope, withBilled: false }).data ?? all);
  if (count <= 0) return null;
  return (
    <Card>
      <ToggleRow
        title={t('billed.include')}
        hint={t('billed.includeHint', { count })}
        isOn={!!scope.withBilled}
        onChange={onChange}
      />
    </Card>
  );
}
