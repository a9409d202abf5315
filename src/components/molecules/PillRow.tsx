import { memo, useLayoutEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { GlyphName } from '../atoms/Glyph';
import { Pill } from '../atoms/Pill';
import type { Choice } from './PickerSheet';

/** One line of pills that scrolls sideways. Tapping one leaves the keyboard open. */
export function PillRow({
  children,
  endGap,
}: PropsWithChildren<{ endGap?: boolean }>): ReactElement {
  return (
    <ScrollView
      horizontal
      className="shrink-0 grow-0"
      contentContainerClassName={`items-center gap-2 ${endGap ? 'pr-4' : ''}`}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
    >
      {children}
    </ScrollView>
  );
}

export interface Offer {
  label: string;
  /** The full name, where the label is shorter. */
  name?: string;
  icon?: GlyphName;
  take: () => unknown;
}

const OfferPill = memo(function OfferPill({
  index,
  onTake,
  name,
  ...look
}: Omit<Offer, 'take'> & { index: number; onTake: (index: number) => unknown }): ReactElement {
  return <Pill {...look} aria-label={name} onPress={() => onTake(index)} />;
});

/** Values that fill a field in one tap. A keystroke redraws only those whose label it changes. */
export function Offers({ offers }: { offers: readonly Offer[] }): ReactElement | null {
  const latest = useRef(offers);
  useLayoutEffect(() => {
    latest.current = offers;
  });
  const take = (index: number): unknown => latest.current[index]?.take();

  if (offers.length === 0) return null;
  return (
    <PillRow>
      {offers.map(({ label, name, icon }, index) => (
        <OfferPill
          key={`${index} ${label}`}
          index={index}
          label={label}
          name={name}
          icon={icon}
          onTake={take}
        />
      ))}
    </PillRow>
  );
}

interface PillChoiceProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  chosen: Value | undefined;
  onChoose: (value: Value) => unknown;
  disabled?: boolean;
  pillClassName?: string;
}

/** So few fit one line, which they then fill. */
const FEW_PILLS = 3;

/** One of a few values, all in view. Choosing moves none of them. */
export function PillChoice<Value>({
  label,
  choices,
  chosen,
  onChoose,
  disabled,
  pillClassName = '',
}: PillChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {choices.map(({ value, label: name }) => (
        <Pill
          key={String(value)}
          role="radio"
          aria-checked={value === chosen}
          className={choices.length <= FEW_PILLS ? 'grow' : pillClassName}
          label={name}
          selected={value === chosen}
          disabled={disabled}
          onPress={() => onChoose(value)}
        />
      ))}
    </View>
  );
}
