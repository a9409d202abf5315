import type { ReactElement, RefObject } from 'react';
import type { TextInput } from 'react-native';

import { Field, type FieldProps } from '@/components/molecules/Field';
import { type Typed, ValueField, type ValueFieldProps } from '@/components/molecules/ValueField';
import type { FieldName } from '@/domain/record/problems';
import { patchRow, unreadKey, withUnread } from '@/domain/record/rows';
import type { JobRecord } from '@/domain/record/types';
import { isSuggested } from '@/domain/suggestions/marking';
import { useTranslation } from '@/i18n';
import type { Clock } from '@/services/workspace';

import { useEditor, useProblems, useRecord } from '../hooks/editorContext';
import { useFocusWhen } from '../hooks/useFocusWhen';
import { listOf, type RowSection, useProblemText } from '../hooks/useProblemText';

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

type Wiring = Pick<FieldProps, 'label' | 'error' | 'onNext' | 'askFirst' | 'isSuggested'> & {
  inputRef: RefObject<TextInput | null>;
};

/** Gives a row's field its label and message, and focuses it whenever the editor leads to it. */
function useWiring({ place, field, next }: RowFieldProps): Wiring {
  const { t } = useTranslation();
  const { goTo, askIfSigned } = useEditor();

  const record = useRecord();
  const text = useProblemText(record);
  const problem = useProblems().find(
    (found) => found.rowId === place.rowId && found.field === field,
  );
  const inputRef = useFocusWhen(field, place.rowId);

  return {
    inputRef,
    label: t(`field.${field}`),
    error: problem && text.what(problem),
    isSuggested: isSuggested(record, place.rowId, field),
    askFirst: ['work', 'materials'].includes(place.section) ? askIfSigned : undefined,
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
  /** Takes the place of the plain write. The value is null for empty or unreadable text. */
  write?: (record: JobRecord, value: number | null, text: string, clock: Clock) => JobRecord;
  onTyped?: () => void;
}

export function RowValue({
  place,
  field,
  next,
  write = (record, value) =>
    patchRow(record, listOf(place.section), place.rowId, { [field]: value }),
  onTyped,

  ...props
}: RowValueProps): ReactElement {
  const { edit } = useEditor();
  const { rowId } = place;
  const unread = useRecord().unread[unreadKey(rowId, field)] ?? null;
  const change = (typed: Typed, text: string): unknown => {
    onTyped?.();
    return edit((record, clock) =>
      typed.unread === null
        ? write(record, typed.value, text, clock)
        : withUnread(write(record, null, text, clock), rowId, field, typed.unread),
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
