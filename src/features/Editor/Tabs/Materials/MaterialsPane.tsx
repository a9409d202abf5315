import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/atoms/Pill';
import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { EmptyState } from '@/components/molecules/EmptyState';
import { FormScroll } from '@/components/molecules/FormScroll';
import { useFormat } from '@/context/format';
import { MILLI } from '@/domain/arithmetic';
import { byId } from '@/domain/directory';
import { addRow, unreadKey } from '@/domain/record/rows';
import type { Material } from '@/domain/record/types';
import { useRowText } from '@/features/Records/hooks/useRowText';

import { AfterPaint } from '../../components/AfterPaint';
import { RowCard } from '../../components/RowCard';
import { useRecord, useTarget } from '../../hooks/editorContext';
import { useHabits } from '../../hooks/useMemory';
import { useAddRow } from '../../hooks/useRowActions';
import { materialFrom, materialLabel } from './knownMaterial';
import { MaterialSheet } from './MaterialSheet';

const MOST_CHIPS = 8;

const MaterialCard = memo(function MaterialCard({
  material,
  currency,
  unreadQuantity,
}: {
  material: Material;
  currency: string;
  unreadQuantity?: string;
}): ReactElement {
  return (
    <RowCard
      section="materials"
      rowId={material.id}
      {...useRowText().material(material, currency, unreadQuantity)}
    />
  );
});

function AddMaterial({ currency, isEmpty }: { currency: string; isEmpty: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const add = useAddRow('materials');
  const known = useHabits().materials.slice(0, MOST_CHIPS);
  const addMaterial = (
    values: Pick<Material, 'name' | 'unit' | 'unitPrice'>,
    field: 'name' | 'quantity',
  ): Promise<void> =>
    add((record, id) => addRow(record, 'materials', { id, quantity: MILLI, ...values }), field);

  return (
    <>
      {isEmpty && known.length === 0 && (
        <EmptyState
          icon="package-variant-closed"
          title={t('money.noMaterials')}
          help={t('money.noMaterialsHelp')}
        />
      )}
      <PillButton
        kind="soft"
        icon="plus"
        label={t('money.addMaterial')}
        onPress={() => addMaterial({ name: '', unit: '', unitPrice: null }, 'name')}
      />
      {known.length > 0 && (
        <View>
          <Txt variant="section" className="my-1">
            {t('money.usedBefore')}
          </Txt>
          <View className="flex-row flex-wrap gap-x-2">
            {known.map((material) => (
              <Pill
                key={material.key}
                icon="plus"
                label={materialLabel(material, currency, format)}
                onPress={() => addMaterial(materialFrom(material, currency), 'quantity')}
              />
            ))}
          </View>
        </View>
      )}
    </>
  );
}

function MaterialRows(): ReactElement {
  const { materials, currency, unread } = useRecord();
  return (
    <>
      {materials.map((material) => (
        <MaterialCard
          key={material.id}
          material={material}
          currency={currency}
          unreadQuantity={unread[unreadKey(material.id, 'quantity')]}
        />
      ))}
      <AddMaterial currency={currency} isEmpty={materials.length === 0} />
    </>
  );
}

function OpenMaterial(): ReactElement | null {
  const open = byId(useRecord().materials, useTarget().rowId);
  return open ? <MaterialSheet key={open.id} id={open.id} /> : null;
}

export function MaterialsPane(): ReactElement {
  return (
    <FormScroll>
      <AfterPaint>
        <MaterialRows />
      </AfterPaint>
      <OpenMaterial />
    </FormScroll>
  );
}
