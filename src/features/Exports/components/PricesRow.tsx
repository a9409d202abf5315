import type { ReactElement } from 'react';

import { ToggleRow } from '@/components/molecules/ListRow';
import { useFeedback } from '@/context/feedback';
import { byId } from '@/domain/directory';
import { useTranslation } from '@/i18n';
import { useDirectory, useSetHidesPricesMutation } from '@/store/api/directory';

/** Whether a client sees material prices. The choice is kept with the client. */
export function PricesRow({
  clientId,
}: {
  clientId: string | null | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const { attempt } = useFeedback();
  const client = byId(useDirectory().clients, clientId);
  const [setHidesPrices] = useSetHidesPricesMutation();
  if (!client || client.builtIn) return null;
  return (
    <ToggleRow
      title={t('exports.prices')}
      hint={t('exports.pricesHint')}
      isOn={!client.hidesPrices}
      onChange={(isOn) =>
        attempt(() => setHidesPrices({ id: client.id, hidesPrices: !isOn }).unwrap())
      }
    />
  );
}
