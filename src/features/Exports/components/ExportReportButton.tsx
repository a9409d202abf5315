import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlyphButton } from '@/components/atoms/GlyphButton';

/** Leads to the single report's choices: its format, its prices and the own copy. */
export function ExportReportButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <GlyphButton
      icon="export-variant"
      label={t('exports.thisReport')}
      onPress={() => navigation.navigate('ReportExport', { id })}
    />
  );
}
