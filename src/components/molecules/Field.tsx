import { type ReactElement, type ReactNode, type Ref, useId, useRef, useState } from 'react';
import { type TextInput as NativeInput, type TextInputProps, View } from 'react-native';

import { useFormat } from '@/context/format';
import { LIMITS } from '@/domain/limits';
import { withoutControls } from '@/domain/text';
import { useTranslation } from '@/i18n';

import { Txt } from '../atoms/Txt';
import { useFormFocus } from './FormScroll';
import { OutlinedInput } from './OutlinedInput';

type InputProps = Pick<
  TextInputProps,
  | 'autoFocus'
  | 'autoCapitalize'
  | 'inputMode'
  | 'multiline'
  | 'placeholder'
  | 'readOnly'
  | 'secureTextEntry'
  | 'selectTextOnFocus'
>;

export interface FieldProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  /** Sentences, which the keyboard may correct. It leaves names, plates and references alone. */
  isProse?: boolean;
  /** The app filled it in. It looks so, and the first key replaces it. */
  isSuggested?: boolean;
  /** Longer text is refused whole, with a message, and never cut short. */
  limit?: number;
  /** A unit, or a small button, at the field's right end. */
  trailing?: ReactNode;
  /** Shown under the field while it is the active one. */
  offers?: ReactNode;
  showOffers?: boolean;
  /** Called by the keyboard's "next" key. Without it, that key closes the keyboard. */
  onNext?: () => void;
  onFocusChange?: (isFocused: boolean) => void;
  /** Runs on focus. If it returns an answer to wait for, typing begins only after a yes. */
  askFirst?: () => Promise<boolean> | null;
  inputRef?: Ref<NativeInput>;
  className?: string;
}

export function FieldError({ text }: { text?: string }): ReactElement | null {
  return text ? (
    <Txt role="alert" variant="detail" color="danger" className="px-2 pt-1">
      {text}
    </Txt>
  ) : null;
}

async function focusAfter(
  answer: Promise<boolean>,
  input: Pick<NativeInput, 'blur' | 'focus'>,
): Promise<void> {
  input.blur();
  // The question keeps the field covered for one more frame.
  if (await answer) requestAnimationFrame(() => input.focus());
}

export function Field(props: FieldProps): ReactElement {
  const {
    label,
    onChangeText,
    error,
    isProse = false,
    isSuggested = false,
    limit = LIMITS.nameLength,
    trailing,
    offers,
    showOffers,
    onNext,
    onFocusChange,
    askFirst,
    inputRef,
    className,
    ...input
  } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const id = useId();
  const frame = useRef<View>(null);
  const form = useFormFocus();
  const [wasTooLong, setWasTooLong] = useState(false);
  const isActive = form?.activeId === id;
  const isTinted = isSuggested && input.value !== '' && !input.readOnly;
  const message = wasTooLong ? t('refusal.tooLong', { limit: format.whole(limit) }) : error;

  return (
    <View
      ref={frame}
      collapsable={false}
      className={className}
      onLayout={() => isActive && form.reveal()}
    >
      <View>
        <OutlinedInput
          inputRef={inputRef}
          label={label}
          hasError={!!message}
          hasTrailing={!!trailing}
          isTinted={isTinted}
          accessibilityHint={isTinted ? t('editor.suggested') : undefined}
          selectTextOnFocus={isTinted}
          // Nothing typed here belongs in the system's autofill store.
          autoComplete="off"
          autoCorrect={isProse}
          spellCheck={isProse}
          enterKeyHint={input.multiline ? undefined : onNext ? 'next' : 'done'}
          // For the key above an iPhone's number pad, which React Native words in English.
          inputAccessoryViewButtonLabel={t(onNext ? 'common.next' : 'common.done')}
          submitBehavior={onNext ? 'submit' : undefined}
          onSubmitEditing={onNext}
          onChangeText={(typed) => {
            const text = input.secureTextEntry ? typed : withoutControls(typed);
            setWasTooLong(text.length > limit);
            if (text.length <= limit) onChangeText(text);
          }}
          onFocus={(event) => {
            const answer = askFirst?.();
            if (answer) return void focusAfter(answer, event.currentTarget);
            form?.activate(id, frame);
            onFocusChange?.(true);
          }}
          onBlur={() => onFocusChange?.(false)}
          {...input}
        />
        {!!trailing && (
          <View
            className="absolute bottom-0 right-0 top-1.5 min-w-target items-center justify-center"
            pointerEvents="box-none"
          >
            {trailing}
          </View>
        )}
      </View>
      <FieldError text={message} />
      {(isActive || showOffers) && !input.readOnly && offers}
    </View>
  );
}
