import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlyphButton } from '@/components/atoms/GlyphButton';
import { PillButton } from '@/components/atoms/PillButton';

interface ExportReportButtonProps {
  id: string;
  /** An icon alone, for the top bar of a draft, whose main action is another. */
  compact?: boolean;
}

export function ExportReportButton({ id, compact }: ExportReportButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    label: t('exports.thisReport'),
    onPress: () => navigation.navigate('ReportExport', { id }),
  };
  return compact ? (
    <GlyphButton icon="export-variant" {...action} />
  ) : (
    <PillButton className="grow" {...action} />
  );
}
