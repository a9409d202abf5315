import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { GlyphButton } from '@/components/atoms/GlyphButton';
import { Txt } from '@/components/atoms/Txt';
import { TopBar } from '@/components/molecules/Page';
import { useFeedback } from '@/context/feedback';
import type { RecordType } from '@/domain/record/types';
import { Refusal } from '@/domain/refusal';
import { ExportReportButton } from '@/features/Exports/components/ExportReportButton';
import { ReasonSheet } from '@/features/Records/components/ReasonSheet';
import { useRecordLinks } from '@/features/Records/hooks/useRecordLinks';
import { useTranslation } from '@/i18n';
import { currentRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';
import { findRemoval, markVoid, removeRecord, restoreDraft } from '@/store/recordCommands';

export type RecordPhase = 'new' | 'draft' | 'unsaved' | 'final' | 'correcting' | 'voided';

function DeleteButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { ask, attempt, notify } = useFeedback();
  const [isVoiding, setIsVoiding] = useState(false);

  const remove = async (): Promise<void> => {
    const record = dispatch(currentRecord(id));
    const removal = await dispatch(findRemoval(record));
    if (removal === 'locked') throw new Refusal('periodLocked');
    if (removal === 'void') return setIsVoiding(true);
    const question = {
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage'),
      tone: 'danger',
    } as const;
    if (removal === 'delete' && !(await ask(question))) return;

    await dispatch(removeRecord(record));
    navigation.goBack();
    const undo = {
      label: t('common.undo'),
      run: () => attempt(() => dispatch(restoreDraft(record))),
    };
    notify(
      removal === 'delete'
        ? { text: t('editor.recordDeleted') }
        : { text: t('editor.draftDeleted'), action: undo },
    );
  };

  return (
    <>
      <GlyphButton
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => navigation.isFocused() && attempt(remove)}
      />
      {isVoiding && (
        <ReasonSheet
          title={t('editor.voidTitle')}
          saveLabel={t('editor.void')}
          onSave={(reason) => dispatch(markVoid(id, reason))}
          onClose={() => setIsVoiding(false)}
        >
          <Txt color="heading">{t('editor.voidHelp')}</Txt>
        </ReasonSheet>
      )}
    </>
  );
}

interface RecordTopBarProps {
  id: string;
  type: RecordType;
  phase: RecordPhase;
  /** Whether the record was there before this visit, and so is worth repeating. */
  isEarlier: boolean;
}

export function RecordTopBar({ id, type, phase, isEarlier }: RecordTopBarProps): ReactElement {
  const { t } = useTranslation();
  const links = useRecordLinks();
  const isSettled = phase === 'final' || phase === 'voided';
  return (
    <TopBar
      title={t(`common.type.${type}`)}
      subtitle={
        !isSettled && (
          <Txt
            variant="caption"
            color={phase === 'unsaved' ? 'danger' : phase === 'correcting' ? 'warning' : 'muted'}
          >
            {t(`editor.phase.${phase}`)}
          </Txt>
        )
      }
    >
      {(phase === 'draft' || phase === 'final') && <ExportReportButton id={id} />}
      {isEarlier && phase !== 'correcting' && (
        <GlyphButton
          icon="repeat"
          label={t('common.repeat')}
          onPress={() => links.repeat(id, 'replace')}
        />
      )}
      {phase !== 'correcting' && phase !== 'voided' && <DeleteButton id={id} />}
    </TopBar>
  );
}
