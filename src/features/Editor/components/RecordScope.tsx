import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from 'react';

import { LayerWrap } from '@/components/molecules/layerWrap';
import type { JobRecord } from '@/domain/record/types';
import { useAppDispatch } from '@/store/hooks';
import { recall } from '@/store/suggesting';

import {
  ActionsContext,
  type EditorActions,
  type EditorTarget,
  ProblemsContext,
  RecordContext,
  TargetContext,
} from '../hooks/editorContext';
import { useRecordEdit } from '../hooks/useRecordEdit';
import { useShownProblems } from '../hooks/useShownProblems';

interface RecordScopeProps extends PropsWithChildren {
  record: JobRecord;
  target: EditorTarget;
  /** Leads to a field: in place where the screen has it, and otherwise in the editor. */
  goTo: EditorActions['goTo'];
}

/** Lets the editor's fields, trip actions and Finalize work on a held record, on any screen. */
export function RecordScope({ record, target, goTo, children }: RecordScopeProps): ReactElement {
  const [wasChecked, setWasChecked] = useState(false);
  const problems = useShownProblems(record, wasChecked);
  const { id: recordId } = record;
  const { edit, askIfSigned } = useRecordEdit(recordId);
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(recall(recordId)), [dispatch, recordId]);
  const showOmissions = (): void => setWasChecked(true);

  const provide = (content: ReactNode): ReactElement => (
    <ActionsContext value={{ recordId, edit, askIfSigned, goTo, showOmissions }}>
      <RecordContext value={record}>
        <TargetContext value={target}>
          <ProblemsContext value={problems}>
            <LayerWrap value={provide}>{content}</LayerWrap>
          </ProblemsContext>
        </TargetContext>
      </RecordContext>
    </ActionsContext>
  );

  return provide(children);
}
