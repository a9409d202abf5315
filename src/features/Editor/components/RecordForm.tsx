import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/components/molecules/ActionBar';
import { Page } from '@/components/molecules/Page';
import type { Section } from '@/domain/record/sections';
import type { RecordType } from '@/domain/record/types';
import type { OpenRecord } from '@/store/openRecords';

import type { EditorTarget } from '../hooks/editorContext';
import { ExpensesPane } from '../Tabs/Expenses/ExpensesPane';
import { HeaderPane } from '../Tabs/Header/HeaderPane';
import { MaterialsPane } from '../Tabs/Materials/MaterialsPane';
import { PhotosPane } from '../Tabs/Photos/PhotosPane';
import { SignaturePane } from '../Tabs/Signature/SignaturePane';
import { TripPane } from '../Tabs/Trip/TripPane';
import { WorkPane } from '../Tabs/Work/WorkPane';
import { ContextBar } from './ContextBar';
import { CorrectionButtons } from './CorrectionButtons';
import { FinalizeButton } from './FinalizeButton';
import { PickNotes } from './PickNotes';
import { RecordScope } from './RecordScope';
import { RecordTopBar } from './RecordTopBar';
import { SectionTabs } from './SectionTabs';
import { SectionTotal } from './SectionTotal';
import { UnsavedNote } from './UnsavedNote';

const PANES: Record<Section, () => ReactElement> = {
  header: HeaderPane,
  trip: TripPane,
  work: WorkPane,
  materials: MaterialsPane,
  expenses: ExpensesPane,
  photos: PhotosPane,
  signature: SignaturePane,
};

const FIRST_SECTION: Record<RecordType, Section> = {
  trip: 'trip',
  work: 'work',
  combined: 'header',
};

interface RecordFormProps {
  open: OpenRecord;
  firstTarget?: EditorTarget;
}

/** The tabbed form, for a draft and for a correction alike. */
export function RecordForm({
  open: { record, blank, uncorrected, failure },
  firstTarget,
}: RecordFormProps): ReactElement {
  const { id, type, date, clientId, projectId } = record;
  const [target, goTo] = useState(firstTarget ?? { section: FIRST_SECTION[type] });
  const Pane = PANES[target.section];
  const phase = uncorrected
    ? 'correcting'
    : failure
      ? 'unsaved'
      : record === blank
        ? 'new'
        : 'draft';
  return (
    <RecordScope record={record} target={target} goTo={goTo}>
      <Page>
        <RecordTopBar id={id} type={type} phase={phase} isEarlier={!blank} />
        <ContextBar type={type} date={date} clientId={clientId} projectId={projectId} />
        {failure && <UnsavedNote failure={failure} />}
        <SectionTabs />
        <View className="flex-1">
          <Pane />
        </View>
        <PickNotes ownerId={id} className="mx-4 my-2" />
        <ActionBar>
          <SectionTotal />
          {uncorrected ? <CorrectionButtons uncorrected={uncorrected} /> : <FinalizeButton />}
        </ActionBar>
      </Page>
    </RecordScope>
  );
}
