import type { ReactElement } from 'react';

import { Card } from '@/components/atoms/Card';
import { ChoiceField } from '@/components/molecules/ChoiceField';
import { ToggleRow } from '@/components/molecules/ListRow';
import { archivedLast } from '@/domain/directory';
import {
  ClientFilterFields,
  DateFilterFields,
  type FilterFieldsProps,
} from '@/features/Records/components/FilterFields';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';

export function ExportFilters({ filter, onChange }: FilterFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { vehicles } = useDirectory();
  return (
    <>
      <ClientFilterFields filter={filter} onChange={onChange} />
      {vehicles.length > 0 && (
        <ChoiceField
          label={t('field.vehicleId')}
          choices={[
            { value: undefined, label: t('exports.allVehicles') },
            ...archivedLast(vehicles).map(({ id, name, plate }) => ({
              value: id,
              label: name,
              hint: plate,
            })),
          ]}
          chosen={filter.vehicleId}
          onChoose={(vehicleId) => onChange({ ...filter, vehicleId })}
        />
      )}
      <DateFilterFields filter={filter} onChange={onChange} />
      <Card>
        <ToggleRow
          title={t('exports.finalOnly')}
          hint={t('exports.finalOnlyHint')}
          isOn={filter.status === 'final'}
          onChange={(isOn) => onChange({ ...filter, status: isOn ? 'final' : undefined })}
        />
      </Card>
    </>
  );
}
