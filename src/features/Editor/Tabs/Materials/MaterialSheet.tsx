import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/atoms/Pill';
import { FieldPair } from '@/components/molecules/FieldPair';
import { Offers, PillRow } from '@/components/molecules/PillRow';
import { useFormat } from '@/context/format';
import type { KnownMaterial } from '@/domain/habits';
import { moneyKind } from '@/domain/input/kinds';
import { quantityKindIn, withUnit } from '@/domain/input/quantity';
import { lineTotal } from '@/domain/money';
import type { Material } from '@/domain/record/types';
import { uniqueBy } from '@/domain/text';
import { useOlderMaterialsQuery } from '@/store/api/memory';
import { useSettings } from '@/store/api/settings';

import { LabelledFigure } from '../../components/LabelledFigure';
import { phraseOffers } from '../../components/phraseOffers';
import { RowText, RowValue, type RowPlace } from '../../components/RowFields';
import { RowSheet } from '../../components/RowSheet';
import { useEditor, useRecord } from '../../hooks/editorContext';
import { useHabits } from '../../hooks/useMemory';
import { materialFrom, materialLabel } from './knownMaterial';

const MOST_UNITS = 12;

function NameOffers({ material, place }: { material: Material; place: RowPlace }): ReactElement {
  const format = useFormat();
  const { id: recordId, currency } = useRecord();
  const { edit, goTo } = useEditor();
  const typed = material.name;
  const older =
    useOlderMaterialsQuery(typed.trim().length > 1 ? { recordId, typed } : skipToken).data ?? [];
  const take = async (known: KnownMaterial): Promise<void> => {
    if (
      await edit((record) =>
        withUnit(record, material.id, materialFrom(known, currency), format.region),
      )
    )
      goTo({ ...place, field: 'quantity' });
  };
  // A name that is typed out in full is still offered while its price is missing.
  const offers = phraseOffers(
    [...useHabits().materials, ...older],
    typed,
    take,
    (known) => materialLabel(known, currency, format),
    material.unitPrice === null,
  );
  return <Offers offers={offers} />;
}

function UnitChips({
  chosen,
  onChoose,
}: {
  chosen: string;
  onChoose: (unit: string) => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const used = useHabits().materials.map(({ unit }) => unit.trim());
  const common = t(useSettings().unit === 'mi' ? 'money.unitsWithMiles' : 'money.commonUnits');
  const units = uniqueBy([...used, ...common.split('|')].filter(Boolean), (unit) =>
    unit.toLowerCase(),
  );
  return (
    <PillRow>
      {units.slice(0, MOST_UNITS).map((unit) => (
        <Pill key={unit} label={unit} selected={unit === chosen} onPress={() => onChoose(unit)} />
      ))}
    </PillRow>
  );
}

export function MaterialSheet({ material }: { material: Material }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useRecord();
  const place: RowPlace = { section: 'materials', rowId: material.id };
  const { edit } = useEditor();
  const setUnit = (unit: string): Promise<boolean> =>
    edit((record) => withUnit(record, material.id, { unit }, format.region));
  return (
    <RowSheet
      place={place}
      result={
        <LabelledFigure
          label={t('money.lineTotal')}
          text={format.money(lineTotal(material, currency) ?? 0, currency)}
        />
      }
    >
      <RowText
        place={place}
        field="name"
        next="quantity"
        value={material.name}
        offers={<NameOffers material={material} place={place} />}
      />
      <View>
        <FieldPair>
          <RowValue
            place={place}
            field="quantity"
            next="unitPrice"
            kind={quantityKindIn(material.unit)}
            value={material.quantity}
          />
          <RowText
            place={place}
            field="unit"
            next="unitPrice"
            autoCapitalize="none"
            value={material.unit}
            onChangeText={setUnit}
          />
        </FieldPair>
        <UnitChips chosen={material.unit} onChoose={setUnit} />
      </View>
      <RowValue
        place={place}
        field="unitPrice"
        kind={moneyKind(currency)}
        unit={currency}
        value={material.unitPrice}
      />
    </RowSheet>
  );
}
