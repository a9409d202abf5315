import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/atoms/PillButton';
import type { SectionProps } from '@/features/Records/components/ReportSections';
import { useTourStep } from '@/features/Records/hooks/useTourStep';
import { useTranslation } from '@/i18n';

/** Goes on from a typed record with the next stop of its day, which Home then asks for. */
export function NextStopButton({ record }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const step = useTourStep();
  if (record.voidedAt !== null || record.times.length + record.segments.length === 0) return null;

  const goOn = async (): Promise<void> => {
    if (await step({ name: 'nextStop', retoldAfter: record }))
      navigation.dispatch(StackActions.popToTop());
  };
  return (
    <PillButton
      kind="soft"
      icon="map-marker-plus-outline"
      label={t('tour.nextStop')}
      onPress={goOn}
    />
  );
}
