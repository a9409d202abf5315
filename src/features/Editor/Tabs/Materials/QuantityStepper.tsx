import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GlyphButton } from '@/components/atoms/GlyphButton';
import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import { reachesZero, type Step, withQuantityStepped } from '@/domain/record/materials';
import { useTranslation } from '@/i18n';

import { useEditor } from '../../hooks/editorContext';
import { useRemoveRow } from '../../hooks/useRowActions';

interface QuantityStepperProps {
  rowId: string;
  name: string;
  quantity: number;
}

/** One less, the figure to type over, and one more. The step that would reach zero removes the row. */
export function QuantityStepper({ rowId, name, quantity }: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();
  const { edit, goTo } = useEditor();
  const remove = useRemoveRow();
  const figure = useFormat().quantity(quantity);
  const stepButton = (step: Step): ReactElement =>
    reachesZero(quantity, step) ? (
      <GlyphButton
        icon="trash-can-outline"
        color="muted"
        label={t('money.removeMaterial', { name })}
        onPress={() => remove('materials', rowId)}
      />
    ) : (
      <GlyphButton
        repeats
        icon={step > 0 ? 'plus' : 'minus'}
        label={t(step > 0 ? 'money.oneMore' : 'money.oneLess', { name })}
        onPress={() => edit((record) => withQuantityStepped(record, rowId, step))}
      />
    );

  return (
    <View className="my-2 flex-row items-center rounded-pill bg-page">
      {stepButton(-1)}
      <Tappable
        aria-label={t('money.quantityOf', { name, quantity: figure })}
        className="min-h-target min-w-target items-center justify-center"
        onPress={() => goTo({ section: 'materials', rowId, field: 'quantity' })}
      >
        <Txt variant="figure">{figure}</Txt>
      </Tappable>
      {stepButton(1)}
    </View>
  );
}
