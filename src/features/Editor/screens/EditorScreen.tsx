import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { PillButton } from '@/components/atoms/PillButton';
import { ActionBar } from '@/components/molecules/ActionBar';
import { Page } from '@/components/molecules/Page';
import { useFeedback } from '@/context/feedback';
import { copyToSign, holdsJob } from '@/domain/exports/copies';
import { SendReportButton } from '@/features/Exports/components/SendReportButton';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';
import { useAppDispatch } from '@/store/hooks';
import { beginCorrection } from '@/store/recordCommands';

import { PickNotes } from '../components/PickNotes';
import { RecordForm } from '../components/RecordForm';
import { RecordTopBar } from '../components/RecordTopBar';
import { useHeldRecord } from '../hooks/useHeldRecord';
import { RecordReport } from '../Report/RecordReport';

/** A draft or a correction opens as a form, and a final record as a report. */
export function EditorScreen({ route: { params } }: ScreenProps<'Editor'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { dismissNotice } = useFeedback();
  const { id, target, correct } = params;
  const open = useHeldRecord(id);
  const directory = useDirectory();
  const isCorrectable = open?.record.status === 'final' && open.record.voidedAt === null;

  useEffect(() => {
    if (correct && isCorrectable) dispatch(beginCorrection(id));
  }, [correct, dispatch, id, isCorrectable]);

  if (!open) return <Page />;
  const { record } = open;
  if (record.status === 'draft' || open.uncorrected)
    return <RecordForm open={open} firstTarget={target} />;

  const startCorrecting = (): void => {
    dismissNotice();
    navigation.setParams({ target: undefined });
    dispatch(beginCorrection(id));
  };
  return (
    <Page>
      <RecordTopBar
        id={id}
        type={record.type}
        phase={isCorrectable ? 'final' : 'voided'}
        isEarlier
      />
      <PickNotes ownerId={id} className="mx-4 my-2" />
      <RecordReport record={record} />
      {isCorrectable && (
        <ActionBar>
          <PillButton
            kind="outline"
            className="grow"
            icon="pencil-outline"
            label={t('editor.correct')}
            onPress={startCorrecting}
          />
          {holdsJob(copyToSign(record, directory)) && <SendReportButton id={id} />}
        </ActionBar>
      )}
    </Page>
  );
}
