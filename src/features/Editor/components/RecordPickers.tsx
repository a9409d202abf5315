import { type ReactElement, useState } from 'react';

import { DateSheet } from '@/components/molecules/DateSheet';
import { PickerSheet } from '@/components/molecules/PickerSheet';
import { useNames } from '@/context/useNames';
import { activeClients, byId, PRIVATE_CLIENT_ID, type Project } from '@/domain/directory';
import { uniqueBy } from '@/domain/text';
import { ClientForm } from '@/features/Clients/components/ClientForm';
import { ProjectForm } from '@/features/Clients/components/ProjectForm';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';

import { useRecord } from '../hooks/editorContext';
import { useHeaderChanges } from '../hooks/useHeaderChanges';
import { useHabits } from '../hooks/useMemory';

interface PickerProps {
  onClose: () => void;
}

/** The clients that can be chosen, the most recently used first, and then the built-in one. */
export function useClientChoices(): { value: string; label: string; hint: string }[] {
  const { t } = useTranslation();
  const nameOf = useNames();
  const active = activeClients(useDirectory().clients);
  const recent = useHabits().clientIds.flatMap((id) => byId(active, id) ?? []);
  return [
    ...uniqueBy([...recent, ...active], ({ id }) => id).map(({ id, name, address }) => ({
      value: id,
      label: nameOf(id) ?? name,
      // A namesake's label holds the address already.
      hint: nameOf(id) === name ? address : '',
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
  const { setClient: choose } = useHeaderChanges();
  const { clientId } = useRecord();
  const choices = useClientChoices();
  const [newName, setNewName] = useState<string | null>(null);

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
  const { setProject: choose } = useHeaderChanges();
  const { clientId, projectId: chosen } = useRecord();
  const projects = useActiveProjects(clientId);
  const [newName, setNewName] = useState<string | null>(null);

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
  const { setDate: choose } = useHeaderChanges();
  const { date } = useRecord();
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
