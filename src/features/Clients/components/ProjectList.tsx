import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { ListRow } from '@/components/molecules/ListRow';
import { archivedLast } from '@/domain/directory';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';

import { ProjectForm } from './ProjectForm';

export function ProjectList({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projects = useDirectory().projects.filter((project) => project.clientId === clientId);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Card>
      {archivedLast(projects).map(({ id, name, code, archived }) => (
        <ListRow
          key={id}
          icon="folder-outline"
          title={name}
          hint={code}
          trailing={archived ? <Badge label={t('common.badge.archived')} /> : undefined}
          onPress={() => navigation.navigate('Project', { clientId, projectId: id })}
        />
      ))}
      <ListRow
        icon="plus"
        title={t('clients.addProject')}
        trailing={false}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <ProjectForm project={{ clientId }} onClose={() => setIsAdding(false)} />}
    </Card>
  );
}
