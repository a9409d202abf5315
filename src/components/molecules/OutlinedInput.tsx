import { memo, type ReactElement, type Ref } from 'react';
import { TextInput as NativeInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { requiredContext } from '@/context/requiredContext';
import { selectOnFocus } from '@/platform/screen/selectOnFocus';
import { textSize, useTextScale } from '@/platform/screen/textScale';
import { palette, radii, sizes } from '@/theme/tokens';

import { useHeldText } from './useHeldText';

const [InputContext, useInputProps] = requiredContext<TextInputProps>('An outlined input');

/** Takes its look from Paper, and its text and handlers from `OutlinedInput`. */
function BareInput(paper: TextInputProps): ReactElement {
  const own = useInputProps();
  const selecting = own.selectTextOnFocus ? selectOnFocus : {};
  return (
    <NativeInput
      {...paper}
      {...own}
      {...useHeldText(own)}
      {...selecting}
      onFocus={(event) => {
        selecting.onFocus?.(event);
        paper.onFocus?.(event);
        own.onFocus?.(event);
      }}
      onBlur={(event) => {
        paper.onBlur?.(event);
        own.onBlur?.(event);
      }}
    />
  );
}

const renderInput = (paper: TextInputProps): ReactElement => <BareInput {...paper} />;

interface LookProps extends Pick<TextInputProps, 'multiline' | 'placeholder' | 'readOnly'> {
  label: string;
  hasError: boolean;
  hasTrailing: boolean;
  isTinted: boolean;
  inputRef?: Ref<NativeInput>;
}

const Outline = memo(function Outline({
  label,
  hasText,
  hasError,
  hasTrailing,
  isTinted,
  inputRef,
  multiline,
  placeholder,
  readOnly,
}: LookProps & { hasText: boolean }): ReactElement {
  // Paper draws its outline 2 points higher than the input.
  const height = Math.max(sizes.field - 2, 36 * useTextScale());
  return (
    <TextInput
      mode="outlined"
      activeOutlineColor={palette.navy}
      outlineColor={readOnly ? palette.divider : undefined}
      textColor={readOnly ? palette.muted : isTinted ? palette.action : undefined}
      outlineStyle={[
        { borderRadius: radii.field },
        isTinted && { borderStyle: 'dashed', backgroundColor: palette.tint },
      ]}
      style={{ fontSize: textSize(16), height: multiline ? undefined : height }}
      contentStyle={[hasTrailing && { paddingRight: 48 }, multiline && { minHeight: 132 }]}
      ref={inputRef as Ref<never>}
      label={label}
      accessibilityLabel={label}
      error={hasError}
      value={hasText ? ' ' : ''}
      multiline={multiline}
      placeholder={placeholder}
      readOnly={readOnly}
      render={renderInput}
    />
  );
});

/**
 * Paper's outlined field. Paper redraws its label and restarts that label's animation for every new
 * value, so it learns only whether there is text, and a keystroke redraws the bare input alone.
 */
export function OutlinedInput({
  label,
  hasError,
  hasTrailing,
  isTinted,
  inputRef,
  multiline,
  placeholder,
  readOnly,
  ...input
}: LookProps & TextInputProps): ReactElement {
  return (
    <InputContext value={input}>
      <Outline
        label={label}
        hasText={!!input.value}
        hasError={hasError}
        hasTrailing={hasTrailing}
        isTinted={isTinted}
        inputRef={inputRef}
        multiline={multiline}
        placeholder={placeholder}
        readOnly={readOnly}
      />
    </InputContext>
  );
}
