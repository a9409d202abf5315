import type { ReactElement } from 'react';

import { Txt } from '@/components/atoms/Txt';
import { PillChoice } from '@/components/molecules/PillRow';
import { useFormat } from '@/context/format';
import { EXPORT_FORMATS, type ExportRequest } from '@/domain/exports/request';
import { useTranslation } from '@/i18n';

export type FileChoice = Pick<ExportRequest, 'fileFormat' | 'decimalMark'>;

interface FormatChoiceProps {
  chosen: FileChoice;
  onChoose: (choice: FileChoice) => void;
}

export function FormatChoice({ chosen, onChoose }: FormatChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { region } = useFormat();
  return (
    <>
      <Txt variant="section">{t('exports.format')}</Txt>
      <PillChoice
        label={t('exports.format')}
        choices={EXPORT_FORMATS.map((value) => ({ value, label: value.toUpperCase() }))}
        chosen={chosen.fileFormat}
        onChoose={(fileFormat) => onChoose({ ...chosen, fileFormat })}
      />
      {chosen.fileFormat === 'csv' && (
        <PillChoice
          label={t('exports.decimal.mark')}
          choices={[
            { value: '.', label: t('exports.decimal.point') },
            { value: ',', label: t('exports.decimal.comma') },
          ]}
          chosen={(chosen.decimalMark ?? region.decimalMark) === ',' ? ',' : '.'}
          onChoose={(decimalMark) => onChoose({ ...chosen, decimalMark })}
        />
      )}
    </>
  );
}
