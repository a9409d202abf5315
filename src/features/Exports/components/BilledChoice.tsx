import type { ReactElement } from 'react';

import { Card } from '@/components/atoms/Card';
import { ToggleRow } from '@/components/molecules/ListRow';
import type { ExportScope } from '@/domain/exports/request';
import { useTranslation } from '@/i18n';
import { useCoverageQuery } from '@/store/api/exports';

interface BilledChoiceProps {
  scope: ExportScope;
  onChange: (withBilled: boolean) => void;
}

/** Offers the matching records that were billed already, if there are any. */
export function BilledChoice({ scope, onChange }: BilledChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  const all = useCoverageQuery({ ...scope, withBilled: true }).data?.count ?? 0;
  const count = all - (useCoverageQuery({ ...scope, withBilled: false }).data?.count ?? all);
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
