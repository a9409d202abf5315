import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateSheet } from '@/components/molecules/DateSheet';
import { PickerSheet } from '@/components/molecules/PickerSheet';
import type { Day } from '@/domain/days';
import { activeClients, byId, PRIVATE_CLIENT_ID, type Project } from '@/domain/directory';
import { withClient } from '@/domain/record/lifecycle';
import { withFreshSuggestions } from '@/domain/record/readings';
import { moveToDate } from '@/domain/record/time';
import { timedEntry } from '@/domain/record/timer';
import { Refusal } from '@/domain/refusal';
import { uniqueBy } from '@/domain/text';
import { ClientForm } from '@/features/Clients/components/ClientForm';
import { ProjectForm } from '@/features/Clients/components/ProjectForm';
import { useDirectory } from '@/store/api/directory';

import { useEditor, useRecord } from '../hooks/editorContext';
import { useHabits, useTripContextLookUp } from '../hooks/useMemory';

interface PickerProps {
  onClose: () => void;
}

/** The clients that can be chosen, the most recently used first, and then the built-in one. */
export function useClientChoices(): { value: string; label: string; hint: string }[] {
  const { t } = useTranslation();
  const active = activeClients(useDirectory().clients);
  const recent = useHabits().clientIds.flatMap((id) => byId(active, id) ?? []);
  return [
    ...uniqueBy([...recent, ...active], ({ id }) => id).map(({ id, name, address }) => ({
      value: id,
      label: name,
      hint: address,
    })),
    { value: PRIVATE_CLIENT_ID, label: t('common.privateClient'), hint: t('clients.privateHint') },
  ];
}

export function useActiveProjects(clientId: string | null): Project[] {
  return useDirectory().projects.filter(
    (project) => project.clientId === clientId && !project.archived,
  );
}

function ClientPicker({ onClose }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const { clientId } = useRecord();
  const choices = useClientChoices();
  const [newName, setNewName] = useState<string | null>(null);
  const choose = (id: string): Promise<boolean> => edit((record) => withClient(record, id));

  if (newName !== null)
    return <ClientForm client={{ name: newName }} onSaved={choose} onClose={onClose} />;
  return (
    <PickerSheet
      title={t('field.clientId')}
      choices={choices}
      chosen={clientId ?? undefined}
      onChoose={choose}
      onClose={onClose}
      create={{ label: t('clients.add'), run: setNewName }}
    />
  );
}

function ProjectPicker({ onClose }: PickerProps): ReactElement | null {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const { clientId, projectId: chosen } = useRecord();
  const projects = useActiveProjects(clientId);
  const [newName, setNewName] = useState<string | null>(null);
  const choose = (projectId: string | null): Promise<boolean> =>
    edit((record) => ({ ...record, projectId }));

  if (!clientId) return null;
  if (newName !== null)
    return <ProjectForm project={{ clientId, name: newName }} onSaved={choose} onClose={onClose} />;
  return (
    <PickerSheet
      title={t('field.projectId')}
      choices={[
        { value: null, label: t('clients.noProject') },
        ...projects.map(({ id, name, code }) => ({ value: id, label: name, hint: code })),
      ]}
      chosen={chosen}
      onChoose={choose}
      onClose={onClose}
      create={{ label: t('clients.addProject'), run: setNewName }}
    />
  );
}

function DatePicker({ onClose }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const { date, status } = useRecord();
  const lookUp = useTripContextLookUp();
  const choose = async (day: Day): Promise<void> => {
    const [knownBefore, known] = [await lookUp(date), await lookUp(day)];
    await edit((record, { zone }) => {
      if (timedEntry(record) && day !== record.date) throw new Refusal('timerRunning');
      const moved = moveToDate(record, day, zone);
      return knownBefore && known && status === 'draft' && moved !== record
        ? withFreshSuggestions([record, knownBefore], [moved, known])
        : moved;
    });
  };
  return <DateSheet title={t('field.date')} chosen={date} onChoose={choose} onClose={onClose} />;
}

const PICKERS = { date: DatePicker, client: ClientPicker, project: ProjectPicker };

export type PickerName = keyof typeof PICKERS;

export function RecordPicker({
  name,
  onClose,
}: PickerProps & { name: PickerName | null }): ReactElement | null {
  if (!name) return null;
  const Picker = PICKERS[name];
  return <Picker onClose={onClose} />;
}
