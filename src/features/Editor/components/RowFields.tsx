import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Field, type FieldProps } from '@/components/molecules/Field';
import { ValueField, type Typed, type ValueFieldProps } from '@/components/molecules/ValueField';
import type { FieldName } from '@/domain/record/problems';
import { patchRow, unreadKey, withUnread } from '@/domain/record/rows';
import type { JobRecord } from '@/domain/record/types';

import { useEditor, useProblems, useRecord, useTarget } from '../hooks/editorContext';
import { listOf, useProblemText, type RowSection } from '../hooks/useProblemText';

export interface RowPlace {
  section: RowSection;
  rowId: string;
}

interface RowFieldProps {
  place: RowPlace;
  field: FieldName;
  /** Where the keyboard's "next" key leads. */
  next?: FieldName;
}

type Wiring = Pick<FieldProps, 'label' | 'error' | 'onNext'> & {
  inputRef: RefObject<TextInput | null>;
};

/** Gives a row's field its label and message, and focuses it whenever the editor leads to it. */
function useWiring({ place, field, next }: RowFieldProps): Wiring {
  const { t } = useTranslation();
  const { goTo } = useEditor();
  const target = useTarget();
  const text = useProblemText(useRecord());
  const problem = useProblems().find(
    (found) => found.rowId === place.rowId && found.field === field,
  );
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (target.rowId !== place.rowId || target.field !== field) return;
    inputRef.current?.focus();
    if (inputRef.current?.isFocused()) return;
    // A sheet that is closing keeps the field covered for one more frame.
    const frame = requestAnimationFrame(() => inputRef.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [target, place.rowId, field]);

  return {
    inputRef,
    label: t(`field.${field}`),
    error: problem && text.what(problem),
    onNext: next && (() => goTo({ ...place, field: next })),
  };
}

type RowTextProps = RowFieldProps &
  Omit<FieldProps, 'label' | 'onChangeText'> &
  Partial<Pick<FieldProps, 'onChangeText'>>;

export function RowText({ place, field, next, ...props }: RowTextProps): ReactElement {
  const { edit } = useEditor();
  const list = listOf(place.section);
  return (
    <Field
      {...useWiring({ place, field, next })}
      onChangeText={(text) =>
        void edit((record) => patchRow(record, list, place.rowId, { [field]: text }))
      }
      {...props}
    />
  );
}

interface RowValueProps
  extends RowFieldProps, Omit<ValueFieldProps, 'label' | 'unread' | 'onChange'> {
  /** Takes the place of the plain write, for a value that was read. */
  onValue?: (value: number) => unknown;
  onTyped?: () => void;
  /** Carries the plain write over to other rows. */
  follow?: (before: JobRecord, after: JobRecord) => JobRecord;
}

const leaveOthers = (_before: JobRecord, after: JobRecord): JobRecord => after;

export function RowValue({
  place,
  field,
  next,
  onValue,
  onTyped,
  follow = leaveOthers,
  ...props
}: RowValueProps): ReactElement {
  const { edit } = useEditor();
  const { rowId, section } = place;
  const unread = useRecord().unread[unreadKey(rowId, field)] ?? null;
  const change = (typed: Typed): unknown => {
    onTyped?.();
    if (onValue && typed.value !== null) return onValue(typed.value);
    return edit((record) =>
      follow(
        record,
        withUnread(
          patchRow(record, listOf(section), rowId, { [field]: typed.value }),
          rowId,
          field,
          typed.unread,
        ),
      ),
    );
  };
  return (
    <ValueField
      {...useWiring({ place, field, next })}
      unread={unread}
      onChange={change}
      {...props}
    />
  );
}
