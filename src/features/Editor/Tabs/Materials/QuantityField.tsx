import { type ReactElement, useState } from 'react';

import { Offers } from '@/components/molecules/PillRow';
import { MILLI } from '@/domain/arithmetic';
import { quantityKindIn } from '@/domain/input/quantity';
import { patchRow } from '@/domain/record/rows';
import type { Material } from '@/domain/record/types';

import { type RowPlace, RowValue } from '../../components/RowFields';
import { useEditor } from '../../hooks/editorContext';

const FRACTIONS = { '¼': 250, '½': 500, '¾': 750 };

/** No number pad has a slash, so the common fractions are pills that go on from what was typed. */
export function QuantityField({
  place,
  quantity,
  unit,
}: { place: RowPlace } & Pick<Material, 'quantity' | 'unit'>): ReactElement {
  const { edit } = useEditor();
  const [wasTyped, setWasTyped] = useState(false);
  // The 1 that a new row starts with is replaced, as typing would replace it.
  const given = quantity === MILLI && !wasTyped ? 0 : (quantity ?? 0);
  const whole = Math.floor(Math.abs(given) / MILLI);
  const offers = Object.entries(FRACTIONS).map(([label, part]) => {
    const values = { quantity: (given < 0 ? -1 : 1) * (whole * MILLI + part) };
    return {
      label,
      take: () => edit((record) => patchRow(record, 'materials', place.rowId, values)),
    };
  });
  return (
    <RowValue
      place={place}
      field="quantity"
      next="unitPrice"
      kind={quantityKindIn(unit)}
      value={quantity}
      onTyped={() => setWasTyped(true)}
      offers={<Offers offers={offers} />}
    />
  );
}
