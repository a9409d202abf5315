import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Txt } from '@/components/atoms/Txt';
import { PillChoice } from '@/components/molecules/PillRow';
import { EXPORT_FORMATS, type ExportFormat } from '@/domain/exports/request';

interface FormatChoiceProps {
  chosen: ExportFormat;
  onChoose: (format: ExportFormat) => void;
}

export function FormatChoice(props: FormatChoiceProps): ReactElement {
  const { t } = useTranslation();
  const choices = EXPORT_FORMATS.map((value) => ({ value, label: value.toUpperCase() }));
  return (
    <>
      <Txt variant="section">{t('exports.format')}</Txt>
      <PillChoice label={t('exports.format')} choices={choices} {...props} />
    </>
  );
}
