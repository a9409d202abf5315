import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/atoms/Card';
import { Callout } from '@/components/molecules/Callout';
import { FormScroll } from '@/components/molecules/FormScroll';
import { PickerField } from '@/components/molecules/PickerField';
import { useFormat } from '@/context/format';
import { useNames } from '@/context/useNames';
import { activeClients, PRIVATE_CLIENT_ID } from '@/domain/directory';
import { otherTypeFor } from '@/domain/record/retyping';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';

import { NextStopButton } from '../../components/NextStopButton';
import { QuickWayCard } from '../../components/QuickWayCard';
import { type PickerName, RecordPicker } from '../../components/RecordPickers';
import { TypeChangeRow } from '../../components/TypeChangeRow';
import { useEditor, useProblems, useRecord, useTarget } from '../../hooks/editorContext';
import { EntryWarnings } from '../Work/EntryNotes';
import { DaySummary } from './DaySummary';
import { ReferenceFields } from './ReferenceFields';

export function HeaderPane(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const nameOf = useNames();
  const record = useRecord();
  const { goTo } = useEditor();
  const hasClients = activeClients(useDirectory().clients).length > 0;
  const lacksClient = useProblems().some(({ code }) => code === 'clientMissing');
  const isSentToClient = useTarget().field === 'clientId';
  const [picker, setPicker] = useState<PickerName | null>(null);
  const otherType = otherTypeFor(record);
  const closePicker = (): void => {
    setPicker(null);
    goTo({ section: 'header' });
  };

  return (
    <FormScroll>
      {!hasClients && !record.clientId && (
        <Callout
          text={t('editor.noClients')}
          action={{
            label: t('clients.add'),
            run: () => navigation.navigate('Clients', { add: true, forRecordId: record.id }),
          }}
        />
      )}
      <QuickWayCard name="usual" />
      {/* A repeated or usual day is finalized from here, without a look at its Work tab. */}
      {record.times.map((entry) => (
        <EntryWarnings key={entry.id} record={record} entry={entry} />
      ))}

      <Card>
        <DaySummary record={record} onSelect={(section) => goTo({ section })} />
      </Card>
      <PickerField
        label={t('field.date')}
        icon="calendar-month-outline"
        value={format.day(record.date)}
        onPress={() => setPicker('date')}
      />
      <PickerField
        label={t('field.clientId')}
        value={nameOf(record.clientId)}
        error={lacksClient ? t('problem.clientMissing') : undefined}
        onPress={() => setPicker('client')}
      />
      {record.clientId !== PRIVATE_CLIENT_ID && (
        <PickerField
          label={t('field.projectId')}
          value={nameOf(record.projectId)}
          disabled={!record.clientId}
          onPress={() => setPicker('project')}
        />
      )}
      <ReferenceFields />
      {otherType && (
        <Card className="mt-1">
          <TypeChangeRow to={otherType} />
        </Card>
      )}
      {record.status === 'draft' && <NextStopButton record={record} />}
      <RecordPicker name={isSentToClient ? 'client' : picker} onClose={closePicker} />
    </FormScroll>
  );
}
