import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { PillButton } from '@/components/atoms/PillButton';
import { ActionBar } from '@/components/molecules/ActionBar';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { LongList } from '@/components/molecules/LongList';
import { Page, TopBar } from '@/components/molecules/Page';
import { FEW_CHOICES } from '@/components/molecules/PickerSheet';
import { SearchBox } from '@/components/molecules/SearchBox';
import { archivedLast } from '@/domain/directory';
import { withClient } from '@/domain/suggestions/marking';
import { fold, matching, tidyLine } from '@/domain/text';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';
import { editInBackground } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';

import { ClientForm } from '../components/ClientForm';

export function ClientsScreen({ route: { params } }: ScreenProps<'Clients'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { clients, projects } = useDirectory();
  const [isAdding, setIsAdding] = useState(!!params?.add);
  const [search, setSearch] = useState('');

  const own = clients
    .filter(({ builtIn }) => !builtIn)
    .map((client) => ({ ...client, key: fold(`${client.name} ${client.address}`) }));
  const projectCount = (clientId: string): string => {
    const count = projects.filter(
      (project) => project.clientId === clientId && !project.archived,
    ).length;
    return count > 0 ? t('clients.projectCount', { count }) : '';
  };
  const leadOn = async (clientId: string): Promise<void> => {
    if (!params?.forRecordId) return navigation.navigate('Client', { clientId });
    await dispatch(editInBackground(params.forRecordId, (record) => withClient(record, clientId)));
    navigation.goBack();
  };

  return (
    <Page>
      <TopBar title={t('clients.title')} />
      {own.length > FEW_CHOICES && (
        <SearchBox className="mx-4 mt-3" value={search} onChangeText={setSearch} />
      )}
      <LongList
        data={archivedLast(matching(own, search, ({ key }) => key))}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ padding: 16 }}
        ListEmptyComponent={
          own.length === 0 ? (
            <EmptyState
              icon="account-group-outline"
              title={t('clients.emptyTitle')}
              help={t('clients.emptyHelp')}
            />
          ) : (
            <EmptyState
              icon="magnify"
              title={t('common.nothingMatches')}
              help={t('home.noMatchHelp')}
            />
          )
        }
        renderItem={({ item: { id, name, address, archived } }) => (
          <Card className="mb-2">
            <ListRow
              icon="account-outline"
              title={name}
              hint={[address, projectCount(id)].filter(Boolean).join(' · ')}
              trailing={archived ? <Badge label={t('common.badge.archived')} /> : undefined}
              onPress={() => navigation.navigate('Client', { clientId: id })}
            />
          </Card>
        )}
      />
      <ActionBar>
        <PillButton
          className="grow"
          icon="plus"
          label={t('clients.add')}
          onPress={() => setIsAdding(true)}
        />
      </ActionBar>
      {isAdding && (
        <ClientForm
          client={{ name: tidyLine(search) }}
          onSaved={leadOn}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Page>
  );
}
