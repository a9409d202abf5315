import { type ReactElement, useState } from 'react';

import { PickerField } from '@/components/molecules/PickerField';
import { PickerSheet } from '@/components/molecules/PickerSheet';
import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import { byId } from '@/domain/directory';
import { drivenIn, hasBothReadings } from '@/domain/distance';
import { patchRow } from '@/domain/record/rows';
import { isSuggested } from '@/domain/suggestions/marking';
import { VehicleForm } from '@/features/Vehicles/components/VehicleForm';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';
import { currentRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';

import { useEditor } from '../../hooks/editorContext';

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
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { ask } = useFeedback();
  const { recordId, edit } = useEditor();
  const { vehicles } = useDirectory();
  const [sheet, setSheet] = useState<'list' | { newName: string } | null>(null);
  const close = (): void => setSheet(null);

  const choose = async (
    vehicleId: string | null,
    unit = byId(vehicles, vehicleId)?.unit,
  ): Promise<void> => {
    const record = dispatch(currentRecord(recordId));
    const leg = byId(record.segments, rowId);
    // Typed readings stay as they are, so another unit makes them another distance.
    const driven =
      leg && hasBothReadings(leg) && !isSuggested(record, rowId, 'odoStart') && drivenIn(leg);
    if (driven && unit && unit !== driven.unit) {
      const distances = { was: format.distance(driven), now: format.distance({ ...driven, unit }) };
      if (
        !(await ask({
          title: t('trip.otherUnitTitle', distances),
          message: t('trip.otherUnitMessage', distances),
        }))
      )
        return;
    }
    await edit((draft) => patchRow(draft, 'segments', rowId, { vehicleId }));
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
