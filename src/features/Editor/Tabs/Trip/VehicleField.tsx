import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/molecules/PickerField';
import { PickerSheet } from '@/components/molecules/PickerSheet';
import { byId } from '@/domain/directory';
import { vehicleChange } from '@/domain/record/routes';
import { patchRow } from '@/domain/record/rows';
import { VehicleForm } from '@/features/Vehicles/components/VehicleForm';
import { useDirectory } from '@/store/api/directory';

import { useEditor, useRecord } from '../../hooks/editorContext';
import { useTripContextLookUp } from '../../hooks/useMemory';

export function VehicleField({
  rowId,
  chosen,
  disabled,
}: {
  rowId: string;
  chosen: string | null;
  disabled: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const lookUp = useTripContextLookUp();
  const { edit } = useEditor();
  const { date } = useRecord();
  const { vehicles } = useDirectory();
  const [sheet, setSheet] = useState<'list' | { newName: string } | null>(null);
  const close = (): void => setSheet(null);

  const choose = async (vehicleId: string | null): Promise<void> => {
    const context = await lookUp(date);
    await edit((record) => {
      const current = byId(record.segments, rowId);
      return current && context
        ? patchRow(record, 'segments', rowId, vehicleChange(record, current, vehicleId, context))
        : record;
    });
  };
  const choices = [
    ...vehicles
      .filter(({ archived }) => !archived)
      .map(({ id, name, plate }) => ({ value: id, label: name, hint: plate })),
    { value: null, label: t('vehicles.none') },
  ];

  return (
    <>
      <PickerField
        label={t('field.vehicleId')}
        value={byId(vehicles, chosen)?.name}
        disabled={disabled}
        onPress={() => setSheet('list')}
      />
      {sheet === 'list' && (
        <PickerSheet
          title={t('field.vehicleId')}
          choices={choices}
          chosen={chosen}
          onChoose={choose}
          onClose={close}
          create={{ label: t('vehicles.add'), run: (newName) => setSheet({ newName }) }}
        />
      )}
      {sheet && sheet !== 'list' && (
        <VehicleForm suggestedName={sheet.newName} onSaved={choose} onClose={close} />
      )}
    </>
  );
}
