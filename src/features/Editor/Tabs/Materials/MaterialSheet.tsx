import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/atoms/Pill';
import { FieldPair } from '@/components/molecules/FieldPair';
import { LabelledFigure } from '@/components/molecules/LabelledFigure';
import { phraseOffers } from '@/components/molecules/phraseOffers';
import { Offers, PillRow } from '@/components/molecules/PillRow';
import { useFormat } from '@/context/format';
import { byId } from '@/domain/directory';
import type { KnownMaterial } from '@/domain/habits';
import { priceKind } from '@/domain/input/kinds';
import { withUnit } from '@/domain/input/quantity';
import { lineTotal } from '@/domain/money';
import type { Material } from '@/domain/record/types';
import { uniqueBy } from '@/domain/text';
import { useTranslation } from '@/i18n';
import { useOlderMaterialsQuery } from '@/store/api/memory';
import { useSettings } from '@/store/api/settings';

import { AfterPaint } from '../../components/AfterPaint';
import { type RowPlace, RowText, RowValue } from '../../components/RowFields';
import { RowSheet } from '../../components/RowSheet';
import { useEditor, useRecord } from '../../hooks/editorContext';
import { useHabits } from '../../hooks/useMemory';
import { materialFrom, materialLabel } from './knownMaterial';
import { QuantityField } from './QuantityField';

const MOST_UNITS = 12;

function NameOffers({ place }: { place: RowPlace }): ReactElement {
  const format = useFormat();
  const { recordId, edit, goTo } = useEditor();
  const { materials, currency } = useRecord();
  const material = byId(materials, place.rowId);
  const typed = material?.name ?? '';
  const older =
    useOlderMaterialsQuery(typed.trim().length > 1 ? { recordId, typed } : skipToken).data ?? [];
  const take = async (known: KnownMaterial): Promise<void> => {
    if (
      await edit((record) =>
        withUnit(record, place.rowId, materialFrom(known, currency), format.region),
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
    material?.unitPrice === null,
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

function LineTotal({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { materials, currency } = useRecord();
  const material = byId(materials, id);
  const minor = (material && lineTotal(material, currency)) ?? 0;
  return <LabelledFigure label={t('money.lineTotal')} text={format.money(minor, currency)} />;
}

function MeasureFields({
  place,
  quantity,
  unit,
}: { place: RowPlace } & Pick<Material, 'quantity' | 'unit'>): ReactElement {
  const { region } = useFormat();
  const { edit } = useEditor();
  const setUnit = (text: string): Promise<boolean> =>
    edit((record) => withUnit(record, place.rowId, { unit: text }, region));
  return (
    <View>
      <FieldPair>
        <QuantityField place={place} quantity={quantity} unit={unit} />
        <RowText
          place={place}
          field="unit"
          next="unitPrice"
          autoCapitalize="none"
          value={unit}
          onChangeText={setUnit}
        />
      </FieldPair>
      <UnitChips chosen={unit} onChoose={setUnit} />
    </View>
  );
}

function MaterialFields({ place }: { place: RowPlace }): ReactElement | null {
  const { materials, currency } = useRecord();
  const material = byId(materials, place.rowId);
  // A removed row is gone a moment before its sheet.
  if (!material) return null;
  const { name, quantity, unit, unitPrice } = material;

  return (
    <>
      <RowText
        place={place}
        field="name"
        next="quantity"
        value={name}
        offers={
          <AfterPaint>
            <NameOffers place={place} />
          </AfterPaint>
        }
      />
      <MeasureFields place={place} quantity={quantity} unit={unit} />
      <RowValue
        place={place}
        field="unitPrice"
        kind={priceKind(currency)}
        unit={currency}
        value={unitPrice}
      />
    </>
  );
}

/** Its parts read the row for themselves, so a keystroke does not redraw the sheet around them. */
export function MaterialSheet({ id }: { id: string }): ReactElement {
  const place: RowPlace = { section: 'materials', rowId: id };
  return (
    <RowSheet place={place} result={<LineTotal id={id} />}>
      <MaterialFields place={place} />
    </RowSheet>
  );
}
