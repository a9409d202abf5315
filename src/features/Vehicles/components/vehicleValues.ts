import { useFormikContext } from 'formik';
import { object, type ObjectShape } from 'yup';

import { readableValue } from '@/components/molecules/FormSheet';
import type { Typed } from '@/components/molecules/ValueField';
import type { Day } from '@/domain/days';
import type { Vehicle } from '@/domain/directory';
import { useTranslation } from '@/i18n';

export interface VehicleValues extends Pick<Vehicle, 'name' | 'plate' | 'unit'> {
  startOdo: Typed;
  isDefault: boolean;
  isStrict: boolean;
  /** Null for a logbook that is strict from the start odometer on. */
  strictFrom: Day | null;
  strictFromOdo: Typed;
}

type ReadingField = 'startOdo' | 'strictFromOdo';

/** A strict logbook needs the one reading that it begins with. */
function isMissing(name: ReadingField, values: VehicleValues): boolean {
  const first: ReadingField = values.strictFrom ? 'strictFromOdo' : 'startOdo';
  return values.isStrict && name === first && values[name].value === null;
}

export const READING_RULES: ObjectShape = {
  startOdo: readableValue().test('given', (_, { parent }) => !isMissing('startOdo', parent)),
  strictFromOdo: object().test('given', (_, { parent }) => !isMissing('strictFromOdo', parent)),
};

export function useReadingError(name: ReadingField): string | undefined {
  const { t } = useTranslation();
  const { values, submitCount } = useFormikContext<VehicleValues>();
  return submitCount > 0 && isMissing(name, values) ? t('refusal.readingNeeded') : undefined;
}
