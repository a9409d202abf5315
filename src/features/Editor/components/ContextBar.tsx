import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/atoms/Glyph';
import { Pill } from '@/components/atoms/Pill';
import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import { Callout } from '@/components/molecules/Callout';
import { PillRow } from '@/components/molecules/PillRow';
import { useFormat } from '@/context/format';
import { useNames } from '@/context/useNames';
import { useToday } from '@/context/useToday';
import { byId, PRIVATE_CLIENT_ID } from '@/domain/directory';
import type { JobRecord } from '@/domain/record/types';
import { patchHeader, withClient } from '@/domain/suggestions/marking';
import { joined } from '@/domain/text';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';

import { useEditor } from '../hooks/editorContext';
import {
  type PickerName,
  RecordPicker,
  useActiveProjects,
  useClientChoices,
} from './RecordPickers';

const CLIENT_CHIPS = 5;

type ContextBarProps = Pick<JobRecord, 'type' | 'date' | 'clientId' | 'projectId'>;

/** Date and client, on every tab. What is still open is offered as chips. */
export function ContextBar({ type, date, clientId, projectId }: ContextBarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const nameOf = useNames();
  const { edit } = useEditor();
  const directory = useDirectory();
  const clients = useClientChoices();
  const projects = useActiveProjects(clientId);
  const [picker, setPicker] = useState<PickerName | null>(null);
  const chips = clients.filter(({ value }, index) =>
    value === PRIVATE_CLIENT_ID ? type === 'trip' : index < CLIENT_CHIPS,
  );
  // Repeat may bring back a client or project that has been archived since.
  const isArchived = (id: string): boolean =>
    !!(byId(directory.clients, id) ?? byId(directory.projects, id))?.archived;
  const chosen = (name: 'client' | 'project', id: string, width = 'shrink'): ReactElement => (
    <Pill
      selected
      className={width}
      label={joined(isArchived(id) && t('common.badge.archived'), nameOf(id))}
      onPress={() => setPicker(name)}
    />
  );

  return (
    <>
      <View className="flex-row items-center border-b border-divider bg-white">
        <Tappable
          className="min-h-target flex-row items-center gap-1.5 pl-4 pr-2"
          onPress={() => setPicker('date')}
        >
          <Glyph name="calendar-month-outline" size={18} color="action" />
          <Txt variant="control" color="action">
            {date === today
              ? t('common.today')
              : format.day(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'numeric')}
          </Txt>
        </Tappable>
        {clientId && (projectId || projects.length === 0) ? (
          <View className="flex-1 flex-row gap-2 pr-4">
            {chosen('client', clientId)}
            {projectId && chosen('project', projectId, '!max-w-[55%] shrink-0')}
          </View>
        ) : (
          <View className="flex-1">
            <PillRow key={clientId} endGap>
              {clientId ? (
                chosen('client', clientId, '!max-w-36')
              ) : (
                <>
                  <Pill
                    icon="account-search-outline"
                    label={clients.length > 1 ? '' : t('editor.chooseClient')}
                    aria-label={t('editor.chooseClient')}
                    onPress={() => setPicker('client')}
                  />
                  {chips.map(({ value, label }) => (
                    <Pill
                      key={value}
                      label={label}
                      onPress={() => edit((record) => withClient(record, value))}
                    />
                  ))}
                </>
              )}
              {projects.slice(0, CLIENT_CHIPS).map(({ id, name }) => (
                <Pill
                  key={id}
                  icon="plus"
                  label={name}
                  onPress={() => edit((record) => patchHeader(record, { projectId: id }))}
                />
              ))}
            </PillRow>
          </View>
        )}
        <RecordPicker name={picker} onClose={() => setPicker(null)} />
      </View>
      {date > today && (
        <Callout tone="warning" className="mx-4 mt-2" text={t('editor.futureDate')} />
      )}
    </>
  );
}
