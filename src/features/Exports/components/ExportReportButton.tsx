import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { GlyphButton } from '@/components/atoms/GlyphButton';
import { useTranslation } from '@/i18n';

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
