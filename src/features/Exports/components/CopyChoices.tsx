import type { ReactElement } from 'react';

import { Card } from '@/components/atoms/Card';
import { ToggleRow } from '@/components/molecules/ListRow';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/store/api/settings';

import { PricesRow } from './PricesRow';
import { SenderRow } from './SenderSheet';

interface CopyChoicesProps {
  clientId: string | null | undefined;
  ownCopy: boolean;
  onOwnCopyChange: (isOn: boolean) => void;
}

/** For a document that a customer may get. */
export function CopyChoices({
  clientId,
  ownCopy,
  onOwnCopyChange,
}: CopyChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { companyName } = useSettings();
  return (
    <Card>
      <ToggleRow
        title={t('exports.ownCopy')}
        hint={t('exports.ownCopyHint')}
        isOn={ownCopy}
        onChange={onOwnCopyChange}
      />
      {!ownCopy && <PricesRow clientId={clientId} />}
      {companyName === '' && <SenderRow />}
    </Card>
  );
}
