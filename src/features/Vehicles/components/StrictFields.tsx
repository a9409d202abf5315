import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';

import { Txt } from '@/components/atoms/Txt';
import { DateField } from '@/components/molecules/DateField';
import { FieldPair } from '@/components/molecules/FieldPair';
import { FormValue } from '@/components/molecules/FormSheet';
import { ToggleRow } from '@/components/molecules/ListRow';
import { useFormat } from '@/context/format';
import { useToday } from '@/context/useToday';
import { odometerKind } from '@/domain/input/kinds';
import { Paywall } from '@/features/Pro/components/Paywall';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/store/api/settings';

import { useReadingError, type VehicleValues } from './vehicleValues';

interface StrictFieldsProps {
  /** A vehicle with trips becomes strict from a stated date and reading. */
  isUsed: boolean;
  isFixed: boolean;
}

export function StrictFields({ isUsed, isFixed }: StrictFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { proActive } = useSettings();
  const { values, initialValues, setValues, setFieldValue } = useFormikContext<VehicleValues>();
  const [isOffering, setIsOffering] = useState(false);
  const { isStrict, strictFrom, strictFromOdo, unit } = values;
  const readingError = useReadingError('strictFromOdo');
  const isOpen = proActive || initialValues.isStrict;

  const turn = (isOn: boolean): unknown =>
    setValues((now) => ({
      ...now,
      isStrict: isOn,
      strictFrom: isOn && isUsed && !initialValues.isStrict ? today : initialValues.strictFrom,
    }));

  return (
    <>
      <ToggleRow
        className="-mx-3"
        title={t('vehicles.strict')}
        hint={t(isOpen ? 'vehicles.strictHint' : 'vehicles.strictProHint')}
        isOn={isStrict}
        disabled={isFixed}
        onChange={(isOn) => (isOpen ? turn(isOn) : setIsOffering(true))}
      />
      {isFixed && (
        <Txt variant="detail">
          {strictFrom &&
            `${t('vehicles.strictSince', { day: format.day(strictFrom, 'numeric'), reading: format.whole(strictFromOdo.value ?? 0) })} `}
          {t('refusal.logbookFixed')}
        </Txt>
      )}
      {!isFixed && isStrict && strictFrom && (
        <FieldPair>
          <DateField
            label={t('vehicles.strictFrom')}
            dayStyle="numeric"
            chosen={strictFrom}
            onChoose={(day) => setFieldValue('strictFrom', day)}
          />
          <FormValue
            name="strictFromOdo"
            label={t('vehicles.strictFromOdo')}
            kind={odometerKind(unit)}
            error={readingError}
          />
        </FieldPair>
      )}
      {isOffering && <Paywall onUnlocked={() => turn(true)} onClose={() => setIsOffering(false)} />}
    </>
  );
}
