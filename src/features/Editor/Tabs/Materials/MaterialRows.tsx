import { memo, type ReactElement } from 'react';

import { Card } from '@/components/atoms/Card';
import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import { NearRows } from '@/components/molecules/NearRows';
import { unreadKey } from '@/domain/record/rows';
import type { Material } from '@/domain/record/types';
import { joined } from '@/domain/text';
import { useRowText } from '@/features/Records/hooks/useRowText';
import { useTranslation } from '@/i18n';
import { useTextScale } from '@/platform/screen/textScale';

import { RowProblem } from '../../components/RowProblem';
import { useEditor, useRecord } from '../../hooks/editorContext';
import { QuantityStepper } from './QuantityStepper';

/** At the usual text size. With less room, the stepper moves to a line of its own. */
const NARROWEST_TEXT = 140;
const LETTER_WIDTH = 9;

/** Enough that no word of the name has to break. */
function roomFor(name: string): number {
  return Math.max(NARROWEST_TEXT, ...name.split(/[\s-]/).map((word) => word.length * LETTER_WIDTH));
}

const MaterialCard = memo(function MaterialCard({
  material,
  currency,
  unreadQuantity,
}: {
  material: Material;
  currency: string;
  unreadQuantity?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { goTo } = useEditor();
  const { id: rowId, quantity } = material;
  const { title, detail, amount } = useRowText().material(material, currency, unreadQuantity);
  const result = joined((quantity ?? 0) < 0 && t('money.returned'), amount);
  return (
    <Card className="flex-row flex-wrap items-center justify-end pr-2">
      <Tappable
        className="min-h-field shrink grow justify-center py-2 pl-4 pr-2"
        style={{ flexBasis: roomFor(title) * useTextScale() }}
        onPress={() => goTo({ section: 'materials', rowId })}
      >
        <Txt>{title}</Txt>
        <Txt variant="detail">{detail}</Txt>
        {result !== '' && <Txt variant="smallFigure">{result}</Txt>}
        <RowProblem rowId={rowId} />
      </Tappable>
      {quantity !== null && <QuantityStepper rowId={rowId} name={title} quantity={quantity} />}
    </Card>
  );
});

/** The record's materials, on any screen inside a `RecordScope`. */
export function MaterialRows(): ReactElement {
  const { materials, currency, unread } = useRecord();
  return (
    <NearRows
      rows={materials}
      lineHeight={66}
      renderRow={(material) => (
        <MaterialCard
          material={material}
          currency={currency}
          unreadQuantity={unread[unreadKey(material.id, 'quantity')]}
        />
      )}
    />
  );
}
