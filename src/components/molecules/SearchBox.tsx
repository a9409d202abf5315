import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import { LIMITS } from '@/domain/limits';
import { withoutControls } from '@/domain/text';
import { useTranslation } from '@/i18n';
import { palette } from '@/theme/tokens';

import { Glyph } from '../atoms/Glyph';
import { GlyphButton } from '../atoms/GlyphButton';
import { useHeldText } from './useHeldText';

interface SearchBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchBox({ value, onChangeText, className = '' }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const text = useHeldText({
    value,
    onChangeText: (typed) => onChangeText(withoutControls(typed)),
  });
  return (
    <View
      className={`min-h-target flex-row items-center rounded-pill border bg-white pl-3.5 ${isFocused ? 'border-navy' : 'border-divider'} ${className}`}
    >
      <Glyph name="magnify" color="muted" size={22} />
      <TextInput
        aria-label={t('common.search')}
        placeholder={t('common.search')}
        placeholderTextColor={palette.muted}
        className="min-h-target min-w-0 flex-1 px-2 font-regular text-[1rem] text-ink web:outline-none"
        enterKeyHint="search"
        autoComplete="off"
        autoCorrect={false}
        maxLength={LIMITS.nameLength}
        {...text}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {value !== '' && (
        <GlyphButton
          icon="close"
          color="muted"
          label={t('common.emptyField')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
