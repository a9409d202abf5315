import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { FormSheet, FormText } from '@/components/molecules/FormSheet';
import type { Project } from '@/domain/directory';
import { useTranslation } from '@/i18n';
import { newId } from '@/platform/crypto/ids';
import { useDirectory, useSaveProjectMutation } from '@/store/api/directory';

import { ArchivedOffers } from './ArchivedOffers';
import { nameRule } from './nameRule';

interface ProjectFormProps {
  /** Without an id, the form makes a new project. */
  project: Partial<Project> & Pick<Project, 'clientId'>;
  onSaved?: (projectId: string) => unknown;
  onClose: () => void;
}

export function ProjectForm({ project, onSaved, onClose }: ProjectFormProps): ReactElement {
  const { t } = useTranslation();
  const { clientId } = project;
  const siblings = useDirectory().projects.filter((other) => other.clientId === clientId);
  const [saveProject] = useSaveProjectMutation();
  const [id] = useState(() => project.id ?? newId());
  const code = useRef<TextInput>(null);
  const site = useRef<TextInput>(null);

  return (
    <FormSheet
      title={t(project.id ? 'clients.editProject' : 'clients.newProject')}
      initialValues={{
        name: project.name ?? '',
        code: project.code ?? '',
        site: project.site ?? '',
      }}
      rules={{ name: nameRule(siblings, id, t) }}
      onSave={async (values) => {
        await saveProject({ id, clientId, ...values }).unwrap();
        await onSaved?.(id);
      }}
      onClose={onClose}
    >
      <FormText
        name="name"
        label={t('clients.projectName')}
        autoFocus={!project.id}
        onNext={() => code.current?.focus()}
      />
      {!project.id && (
        <ArchivedOffers kind="project" entries={siblings} onChosen={onSaved} onClose={onClose} />
      )}
      <FormText
        name="code"
        label={t('clients.projectCode')}
        autoCapitalize="characters"
        inputRef={code}
        onNext={() => site.current?.focus()}
      />
      <FormText name="site" label={t('field.site')} autoCapitalize="words" inputRef={site} />
    </FormSheet>
  );
}
