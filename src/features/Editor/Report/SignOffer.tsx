import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/atoms/PillButton';
import { hasSection } from '@/domain/record/sections';
import { signState } from '@/domain/record/signing';
import type { SectionProps } from '@/features/Records/components/ReportSections';
import { useTranslation } from '@/i18n';

/** The customer often turns up only after the record is final. */
export function SignOffer({ record }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = signState(record);
  if (state === 'signed' || record.voidedAt !== null || !hasSection(record.type, 'signature'))
    return null;
  return (
    <PillButton
      kind="soft"
      className="mt-2"
      icon="draw"
      label={t(state === 'changed' ? 'media.signAgain' : 'media.getSignature')}
      onPress={() => navigation.navigate('Signature', { id: record.id })}
    />
  );
}
