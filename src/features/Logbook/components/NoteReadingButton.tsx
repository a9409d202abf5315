import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';

import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { DateField } from '@/components/molecules/DateField';
import { FieldPair } from '@/components/molecules/FieldPair';
import { FormSheet, FormValue, readableValue } from '@/components/molecules/FormSheet';
import type { Typed } from '@/components/molecules/ValueField';
import { useToday } from '@/context/useToday';
import { type Day, type Month, monthOf } from '@/domain/days';
import type { Vehicle } from '@/domain/directory';
import { odometerKind } from '@/domain/input/kinds';
import { useTranslation } from '@/i18n';
import { useNoteReadingMutation } from '@/store/api/logbook';

interface ReadingValues {
  readOn: Day;
  reading: Typed;
}

function ReadingFields({ unit }: Pick<Vehicle, 'unit'>): ReactElement {
  const { t } = useTranslation();
  const { values, submitCount, setFieldValue } = useFormikContext<ReadingValues>();
  const isMissing = submitCount > 0 && values.reading.value === null && !values.reading.unread;
  return (
    <>
      <FieldPair>
        <DateField
          label={t('field.date')}
          dayStyle="numeric"
          chosen={values.readOn}
          onChoose={(day) => setFieldValue('readOn', day)}
        />
        <FormValue
          autoFocus
          name="reading"
          label={t('logbook.reading.field')}
          kind={odometerKind(unit)}
          error={isMissing ? t('logbook.reading.missing') : undefined}
        />
      </FieldPair>
      <Txt variant="detail">{t('logbook.reading.help')}</Txt>
    </>
  );
}

interface NoteReadingButtonProps {
  vehicle: Vehicle;

  onNoted: (month: Month) => void;
}

export function NoteReadingButton({ vehicle, onNoted }: NoteReadingButtonProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [noteReading] = useNoteReadingMutation();
  const [isOpen, setIsOpen] = useState(false);

  const save = async ({ readOn, reading: { value } }: ReadingValues): Promise<void> => {
    if (value !== null)
      onNoted(
        monthOf(await noteReading({ vehicleId: vehicle.id, readOn, reading: value }).unwrap()),
      );
  };
  return (
    <>
      <PillButton
        kind="outline"
        className="grow"
        label={t('logbook.reading.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FormSheet<ReadingValues>
          title={t('logbook.reading.title')}
          initialValues={{
            readOn: today,
            reading: { value: null, unread: null },
          }}
          rules={{
            reading: readableValue().test('given', (typed) => (typed as Typed).value !== null),
          }}
          onSave={save}
          onClose={() => setIsOpen(false)}
        >
          <ReadingFields unit={vehicle.unit} />
        </FormSheet>
      )}
    </>
  );
}
