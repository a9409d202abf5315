import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/atoms/Glyph';
import { Pill } from '@/components/atoms/Pill';
import { Txt } from '@/components/atoms/Txt';
import { PillRow } from '@/components/molecules/PillRow';
import { useFormat } from '@/context/format';
import type { KnownMaterial } from '@/domain/habits';
import { rowFinder, withOneMore } from '@/domain/record/materials';
import { withSuggestedPrice } from '@/domain/suggestions/marking';
import { materialOffers } from '@/domain/suggestions/offers';
import { useTranslation } from '@/i18n';
import { newId } from '@/platform/crypto/ids';

import { useEditor, useRecord } from '../../hooks/editorContext';
import { useHabits, useMemory } from '../../hooks/useMemory';
import { materialFrom, materialLabel } from './knownMaterial';

const MOST_PILLS = 12;
const FIT_ONE_LINE = 2;

const KnownPill = memo(function KnownPill({
  known,
  currency,
  quantity,
}: {
  known: KnownMaterial;
  currency: string;
  quantity?: number | null;
}): ReactElement {
  const format = useFormat();
  const { edit } = useEditor();
  return (
    <Pill
      repeats
      label={known.text}
      aria-label={materialLabel(known, currency, format)}
      selected={!!quantity}
      trailing={
        <View className="min-w-5 items-center">
          {quantity ? (
            <Txt variant="smallFigure">{format.quantity(quantity)}</Txt>
          ) : (
            <Glyph name="plus" size={18} />
          )}
        </View>
      }
      onPress={() => {
        const id = newId();
        return edit((record) =>
          withSuggestedPrice(withOneMore(record, id, materialFrom(known, currency)), id),
        );
      }}
    />
  );
});

/** Each tap adds one. Place it above the rows, so that a new row moves no pill from under the finger. */
export function KnownMaterials(): ReactElement | null {
  const { t } = useTranslation();
  const { materials, currency } = useRecord();
  const offered = materialOffers(useMemory()?.job, useHabits()).slice(0, MOST_PILLS);
  if (offered.length === 0) return null;
  const rowOf = rowFinder(materials);
  const lines = offered.length > FIT_ONE_LINE ? [0, 1] : [0];

  return (
    <View>
      <Txt variant="section" className="mt-1">
        {t('money.usedBefore')}
      </Txt>
      <PillRow>
        <View>
          {lines.map((line) => (
            <View key={line} className="flex-row gap-2">
              {offered
                .filter((_, index) => index % lines.length === line)
                .map((known) => (
                  <KnownPill
                    key={known.key}
                    known={known}
                    currency={currency}
                    quantity={rowOf(materialFrom(known, currency))?.quantity}
                  />
                ))}
            </View>
          ))}
        </View>
      </PillRow>
    </View>
  );
}
