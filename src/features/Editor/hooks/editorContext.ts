import { requiredContext } from '@/context/requiredContext';
import type { FieldName, Problem } from '@/domain/record/problems';
import type { Section } from '@/domain/record/sections';
import type { JobRecord } from '@/domain/record/types';
import type { RecordEdit } from '@/store/editing';

/** Where the user is: a tab, a row that is open on it, and the field to focus. */
export interface EditorTarget {
  section: Section;
  rowId?: string;
  field?: FieldName;
}

export interface EditorActions {
  recordId: string;
  /**
   * Applies a change unless a rule or the user stops it, and resolves to whether it did.
   * `prepare` runs just before, once nothing more will be asked.
   */
  edit(change: RecordEdit, prepare?: () => Promise<void>): Promise<boolean>;
  /** For the `askFirst` of a field that a signature covers. Null when there is nothing to ask. */
  askIfSigned(): Promise<boolean> | null;
  goTo(target: EditorTarget): void;
  /** From now on the fields also point out what is merely missing. */
  showOmissions(): void;
}

// Separate contexts, so that a keystroke redraws only what reads the record.
export const [RecordContext, useRecord] = requiredContext<JobRecord>('An open record');
export const [ActionsContext, useEditor] = requiredContext<EditorActions>('An editor');
export const [TargetContext, useTarget] = requiredContext<EditorTarget>('An editor target');
/** The problems that the form points out at present. */
export const [ProblemsContext, useProblems] = requiredContext<readonly Problem[]>('A problem list');
