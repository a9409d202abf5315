import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';

import { useFormat } from '@/context/format';
import type { ValueKind } from '@/domain/input/kinds';
import type { InputFault } from '@/domain/input/reading';
import { useTranslation } from '@/i18n';

import { GlyphButton } from '../atoms/GlyphButton';
import { Txt } from '../atoms/Txt';
import { Field, type FieldProps } from './Field';
import { useSettled } from './useSettled';

/** A value, or the text that could not be read as one. Both are null for an empty field. */
export interface Typed {
  value: number | null;
  unread: string | null;
}

export interface ValueFieldProps extends Typed, Omit<FieldProps, 'value' | 'onChangeText'> {
  kind: ValueKind;
  onChange: (typed: Typed, text: string) => void;
  unit?: string;
  /** Why text that reads well was still not taken. */
  rejection?: InputFault;
}

export function faultText({ code, params }: InputFault, t: TFunction): string {
  return t(`input.${code}`, { count: 0, limit: '', unit: '', example: '', length: '', ...params });
}

/** A number or clock time. It reads each keystroke, and shows its reading when it is left. */
export function ValueField({
  kind,
  value,
  unread,
  onChange,
  unit,
  rejection,
  error,
  onFocusChange,
  ...field
}: ValueFieldProps): ReactElement {
  const { t } = useTranslation();
  const { region } = useFormat();
  const [typed, setTyped] = useState<string | null>(null);

  // Without grouping marks: deleting a digit from "1,200" would otherwise leave 1.2.
  const show = (shown: number | null): string =>
    shown === null ? '' : kind.show(shown, { ...region, groupMark: '' });
  const isTypedCurrent =
    typed !== null && (unread !== null || show(kind.read(typed, region).value) === show(value));
  const text = isTypedCurrent ? typed : (unread ?? show(value));

  const fault =
    unread === null
      ? undefined
      : (kind.read(unread, region).fault ?? rejection ?? { code: 'notANumber' });
  const isMidWord = useSettled(text) !== text && typed !== null && fault?.code !== 'tooLarge';

  const read = (next: string): void => {
    const reading = kind.read(next, region);
    setTyped(next);
    onChange({ value: reading.value, unread: reading.fault ? next : null }, next);
  };

  const unitLabel = unit && (
    <Txt variant="detail" className="pointer-events-none px-3">
      {unit}
    </Txt>
  );
  // Phones' decimal pads have no minus key.
  const signButton = kind.keys === 'signed' && !!value && (
    <GlyphButton
      icon="plus-minus-variant"
      color="muted"
      label={t('input.changeSign')}
      tabIndex={-1}
      onPress={() => read(show(-value))}
    />
  );

  return (
    <Field
      value={text}
      onChangeText={read}
      inputMode={kind.keys === 'digits' ? 'numeric' : 'decimal'}
      selectTextOnFocus
      error={fault ? (isMidWord ? undefined : faultText(fault, t)) : error}
      trailing={signButton || unitLabel}
      onFocusChange={(isFocused) => {
        if (!isFocused) setTyped(null);
        onFocusChange?.(isFocused);
      }}
      {...field}
    />
  );
}
