import { type RefObject, useEffect, useRef } from 'react';
import { TextInput } from 'react-native';

import type { FieldName } from '@/domain/record/problems';

import { useTarget } from './editorContext';

/** A ref for a field, which gets the focus each time that the editor leads to it. */
export function useFocusWhen(field: FieldName, rowId?: string): RefObject<TextInput | null> {
  const target = useTarget();
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (target.field !== field || (rowId && target.rowId !== rowId)) return;
    inputRef.current?.focus();
    if (inputRef.current?.isFocused()) return;
    // A sheet that is closing keeps the field covered for one more frame.
    const frame = requestAnimationFrame(() => inputRef.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [target, rowId, field]);
  return inputRef;
}
