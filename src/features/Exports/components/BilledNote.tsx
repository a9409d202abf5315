import type { ReactElement } from 'react';

import { Callout } from '@/components/molecules/Callout';
import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { billedText } from '@/domain/exports/billingLines';
import { useTranslation } from '@/i18n';
import { useBilledQuery, useUnmarkBilledMutation } from '@/store/api/exports';

/** Says on a record that it was billed, and shows nothing for any other. */
export function BilledNote({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { attempt } = useFeedback();
  const billed = useBilledQuery(recordId).data;
  const [unmark] = useUnmarkBilledMutation();
  if (!billed) return null;
  return (
    <Callout
      tone={billed.changes.length > 0 ? 'warning' : 'neutral'}
      text={billedText(billed, { t, format })}
      action={{
        label: t('billed.unmark'),
        run: () => attempt(() => unmark({ recordId }).unwrap()),
      }}
    />
  );
}
