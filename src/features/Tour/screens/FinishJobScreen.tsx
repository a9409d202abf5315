import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { GlyphButton } from '@/components/atoms/GlyphButton';
import { PillButton } from '@/components/atoms/PillButton';
import { ActionBar } from '@/components/molecules/ActionBar';
import { Callout } from '@/components/molecules/Callout';
import { FormScroll } from '@/components/molecules/FormScroll';
import { Page, TopBar } from '@/components/molecules/Page';
import { copyToSign } from '@/domain/exports/copies';
import { findProblems } from '@/domain/record/problems';
import { signState } from '@/domain/record/signing';
import type { JobRecord } from '@/domain/record/types';
import { ContextBar } from '@/features/Editor/components/ContextBar';
import { FinalizeButton } from '@/features/Editor/components/FinalizeButton';
import { PickNotes } from '@/features/Editor/components/PickNotes';
import { RecordPicker } from '@/features/Editor/components/RecordPickers';
import { RecordScope } from '@/features/Editor/components/RecordScope';
import { SigningSummary } from '@/features/Editor/components/SigningSummary';
import { UnsavedNote } from '@/features/Editor/components/UnsavedNote';
import { type EditorTarget, useRecord } from '@/features/Editor/hooks/editorContext';
import { useHeldRecord } from '@/features/Editor/hooks/useHeldRecord';
import { SignatureBlock } from '@/features/Editor/Report/SignatureBlock';
import { ExpenseCards, OpenExpense } from '@/features/Editor/Tabs/Expenses/ExpensesPane';
import { KnownMaterials } from '@/features/Editor/Tabs/Materials/KnownMaterials';
import { MaterialRows } from '@/features/Editor/Tabs/Materials/MaterialRows';
import { AddMaterialButton, OpenMaterial } from '@/features/Editor/Tabs/Materials/MaterialsPane';
import { RecordPhotos } from '@/features/Editor/Tabs/Photos/PhotosPane';
import { useGetSignature } from '@/features/Editor/Tabs/Signature/useGetSignature';
import { OpenSegment } from '@/features/Editor/Tabs/Trip/TripPane';
import { WorkTextField } from '@/features/Editor/Tabs/Work/WorkTextField';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';
import type { OpenRecord } from '@/store/openRecords';

import { JobTimes } from '../components/JobTimes';

function SignButton(): ReactElement | null {
  const { t } = useTranslation();
  const getSignature = useGetSignature();
  const state = signState(useRecord());
  if (state === 'signed') return null;
  return (
    <PillButton
      kind="soft"
      className="grow"
      icon="draw"
      label={t(state === 'changed' ? 'media.signAgain' : 'media.getSignature')}
      onPress={getSignature}
    />
  );
}

/** They lie under the keyboard at first, so the screen does not wait for them. */
function JobItems(): ReactElement | null {
  return useDeferredValue(true, false) ? (
    <>
      <KnownMaterials />
      <MaterialRows />
      <AddMaterialButton />
      <ExpenseCards />
      <RecordPhotos />
    </>
  ) : null;
}

/** A missing time comes first. Otherwise the typing goes straight into an empty work text. */
function firstTarget(record: JobRecord): EditorTarget {
  const { rowId, field } = findProblems(record).find(({ section }) => section === 'work') ?? {};
  return {
    section: 'work',
    rowId,
    field: field ?? (record.workText === '' ? 'workText' : undefined),
  };
}

function JobForm({ open: { record, failure } }: { open: OpenRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, type, date, clientId, projectId } = record;
  const directory = useDirectory();
  const [target, goTo] = useState(() => firstTarget(record));
  const [wasLeftOpen] = useState(target.field === 'end' && !record.isRetold);
  const asksForEnd = wasLeftOpen && record.times.some(({ start, end }) => start && !end);
  const isSigned = signState(record) === 'signed';

  return (
    <RecordScope record={record} target={target} goTo={goTo}>
      <Page>
        <TopBar title={t('tour.finishJob')}>
          <GlyphButton
            icon="file-document-edit-outline"
            label={t('tour.fullEditor')}
            onPress={() => navigation.dispatch(StackActions.replace('Editor', { id }))}
          />
        </TopBar>
        {!isSigned && (
          <ContextBar type={type} date={date} clientId={clientId} projectId={projectId} />
        )}
        {asksForEnd && !isSigned && (
          <Callout tone="warning" className="mx-4 my-2" text={t('tour.realEnd')} />
        )}
        {failure && <UnsavedNote failure={failure} />}
        {/* After Accept the phone is in the customer's hands, who must see no trip or own cost. */}
        {isSigned ? (
          <>
            <SigningSummary copy={copyToSign(record, directory)} />
            <View className="border-t border-divider bg-white px-4 py-2">
              <SignatureBlock record={record} />
            </View>
          </>
        ) : (
          <FormScroll>
            <JobTimes />
            <WorkTextField />
            <JobItems />
            {record.signature && (
              <Card className="p-4">
                <SignatureBlock record={record} />
              </Card>
            )}
          </FormScroll>
        )}
        <PickNotes ownerId={id} className="mx-4 my-2" />
        <ActionBar>
          <SignButton />
          <FinalizeButton />
        </ActionBar>
        <OpenSegment />
        <OpenMaterial />
        <OpenExpense />
        <RecordPicker
          name={target.field === 'clientId' ? 'client' : null}
          onClose={() => goTo({ section: 'work' })}
        />
      </Page>
    </RecordScope>
  );
}

/** All that closes a job, on one screen. Leaving it keeps the draft, and Finalize leads back to Home. */
export function FinishJobScreen({ route: { params } }: ScreenProps<'FinishJob'>): ReactElement {
  const navigation = useNavigation();
  const open = useHeldRecord(params.id);
  const isFinal = open?.record.status === 'final';
  useEffect(() => {
    if (isFinal) navigation.goBack();
  }, [isFinal, navigation]);

  return open && !isFinal ? <JobForm open={open} /> : <Page />;
}
