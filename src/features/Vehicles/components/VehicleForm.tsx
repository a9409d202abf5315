import { skipToken } from '@reduxjs/toolkit/query';
import { useFormikContext } from 'formik';
import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Txt } from '@/components/atoms/Txt';
import { FieldPair } from '@/components/molecules/FieldPair';
import { FormSheet, FormText, FormValue } from '@/components/molecules/FormSheet';
import { ToggleRow } from '@/components/molecules/ListRow';
import { PillChoice } from '@/components/molecules/PillRow';
import { useUnitChoices } from '@/components/molecules/useChoices';
import { byId } from '@/domain/directory';
import type { DistanceUnit } from '@/domain/distanceUnits';
import { odometerKind } from '@/domain/input/kinds';
import { EntryActions } from '@/features/Clients/components/EntryActions';
import { nameRule } from '@/features/Clients/components/nameRule';
import { useTranslation } from '@/i18n';
import { newId } from '@/platform/crypto/ids';
import { useDirectory, useSaveVehicleMutation, useUsageQuery } from '@/store/api/directory';
import { useIsLogbookFixedQuery } from '@/store/api/logbook';
import { useSettings } from '@/store/api/settings';

import { StrictFields } from './StrictFields';
import { READING_RULES, useReadingError, type VehicleValues } from './vehicleValues';

function VehicleFields({ id, isNew }: { id: string; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<VehicleValues>();
  const isUsed = !!useUsageQuery({ kind: 'vehicle', id }).data;
  const isFixed = !!useIsLogbookFixedQuery(isNew ? skipToken : id).data;
  const plate = useRef<TextInput>(null);
  const odometer = useRef<TextInput>(null);
  return (
    <>
      <FormText
        name="name"
        label={t('vehicles.name')}
        autoCapitalize="words"
        autoFocus={isNew}
        onNext={() => plate.current?.focus()}
      />
      <FieldPair>
        <FormText
          name="plate"
          label={t('field.plate')}
          autoCapitalize="characters"
          inputRef={plate}
          onNext={() => odometer.current?.focus()}
        />
        <FormValue
          name="startOdo"
          label={t('field.odoStart')}
          kind={odometerKind(values.unit)}
          readOnly={isFixed}
          error={useReadingError('startOdo')}
          inputRef={odometer}
        />
      </FieldPair>
      <StrictFields isUsed={isUsed} isFixed={isFixed} />
      <PillChoice
        label={t('settings.unit')}
        choices={useUnitChoices()}
        chosen={values.unit}
        disabled={isUsed || isFixed}
        onChoose={(unit) => setFieldValue('unit', unit)}
      />
      {isUsed && <Txt variant="detail">{t('refusal.unitFixed')}</Txt>}
      <ToggleRow
        className="-mx-3"
        title={t('vehicles.isDefault')}
        hint={t('vehicles.isDefaultHint')}
        isOn={values.isDefault}
        onChange={(isOn) => setFieldValue('isDefault', isOn)}
      />
    </>
  );
}

interface VehicleFormProps {
  /** Without an id, the form makes a new vehicle. */
  vehicleId?: string;
  suggestedName?: string;
  onSaved?: (vehicleId: string, unit: DistanceUnit) => unknown;
  onClose: () => void;
}

export function VehicleForm({
  vehicleId,
  suggestedName = '',
  onSaved,
  onClose,
}: VehicleFormProps): ReactElement {
  const { t } = useTranslation();
  const { vehicles } = useDirectory();
  const { unit, defaultVehicleId } = useSettings();
  const [saveVehicle] = useSaveVehicleMutation();
  const [id] = useState(() => vehicleId ?? newId());
  const vehicle = byId(vehicles, vehicleId);
  const [initialValues] = useState<VehicleValues>({
    name: vehicle?.name ?? suggestedName,
    plate: vehicle?.plate ?? '',
    unit: vehicle?.unit ?? unit,
    startOdo: { value: vehicle?.startOdo ?? null, unread: null },
    isStrict: vehicle?.mode === 'strict',
    strictFrom: vehicle?.strictFrom ?? null,
    strictFromOdo: { value: vehicle?.strictFromOdo ?? null, unread: null },
    isDefault: vehicle ? defaultVehicleId === id : vehicles.every(({ archived }) => archived),
  });

  return (
    <FormSheet
      title={t(vehicleId ? 'vehicles.editVehicle' : 'vehicles.newVehicle')}
      initialValues={initialValues}
      rules={{ name: nameRule(vehicles, id, t), ...READING_RULES }}
      onSave={async ({ isStrict, strictFrom, strictFromOdo, ...values }) => {
        const strictMode = {
          mode: isStrict ? 'strict' : 'simple',
          strictFrom,
          strictFromOdo: strictFromOdo.value,
        } as const;
        await saveVehicle({ ...values, id, startOdo: values.startOdo.value, strictMode }).unwrap();
        await onSaved?.(id, values.unit);
      }}
      onClose={onClose}
      otherActions={vehicle && <EntryActions kind="vehicle" entry={vehicle} onDeleted={onClose} />}
    >
      <VehicleFields id={id} isNew={!vehicleId} />
    </FormSheet>
  );
}
