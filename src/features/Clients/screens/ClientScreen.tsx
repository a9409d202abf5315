import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { GlyphButton } from '@/components/atoms/GlyphButton';
import { Txt } from '@/components/atoms/Txt';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Page, TopBar } from '@/components/molecules/Page';
import { PillChoice } from '@/components/molecules/PillRow';
import { useHomeView } from '@/context/useHomeView';
import type { Period } from '@/domain/days';
import { byId } from '@/domain/directory';
import { NewRecordButton } from '@/features/Records/components/NewRecordButton';
import { RecordList } from '@/features/Records/components/RecordList';
import { TallyFigures } from '@/features/Records/components/TallyFigures';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';
import { useTallyQuery } from '@/store/api/records';

import { ClientForm } from '../components/ClientForm';
import { EntryActions } from '../components/EntryActions';
import { HoursByKindLine } from '../components/HoursByKindLine';
import { OtherDrivingLine } from '../components/OtherDrivingLine';
import { ProjectForm } from '../components/ProjectForm';
import { ProjectList } from '../components/ProjectList';
import { SpendingLines } from '../components/SpendingLines';

const MONTHS = ['thisMonth', 'lastMonth'] as const;

/** A client, or one of its projects, with its totals and records. */
export function ClientScreen({
  route: { params },
}: ScreenProps<'Client'> | ScreenProps<'Project'>): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clients, projects } = useDirectory();
  const { resolve } = useHomeView();
  const [period, setPeriod] = useState<Period | undefined>();
  const filter = resolve({ ...params, period });
  const { data: tally } = useTallyQuery({ filter });
  const [isEditing, setIsEditing] = useState(false);
  const [isChoosing, setIsChoosing] = useState(false);

  const client = byId(clients, params.clientId);
  const project = byId(projects, params.projectId);
  const entry = params.projectId ? project : client;
  if (!client || !entry) return null;
  const details = project ? [client.name, project.code] : [client.address, client.contactNote];
  const stopEditing = (): void => setIsEditing(false);

  return (
    <Page>
      <TopBar title={t(project ? 'field.projectId' : 'field.clientId')}>
        <GlyphButton
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => setIsEditing(true)}
        />
        <EntryActions
          kind={project ? 'project' : 'client'}
          entry={entry}
          onDeleted={() => navigation.goBack()}
        />
      </TopBar>
      <RecordList
        query={{ filter }}
        within={project ? 'project' : 'client'}
        header={
          <View className="gap-2 px-4 pt-3">
            <Card className="items-start gap-0.5 p-4">
              <Txt role="heading" variant="title">
                {entry.name}
              </Txt>
              {details.filter(Boolean).map((line) => (
                <Txt key={line} variant="detail" selectable>
                  {line}
                </Txt>
              ))}
              {entry.archived && <Badge label={t('common.badge.archived')} />}
              <View className="mt-2 gap-1 self-stretch">
                <TallyFigures tally={tally} />
                {tally && <HoursByKindLine filter={filter} minutes={tally.minutes} />}
                <OtherDrivingLine filter={filter} />
                <SpendingLines filter={filter} />
                {!!tally?.count && (
                  <Txt variant="detail">{t('common.records', { count: tally.count })}</Txt>
                )}
              </View>
            </Card>
            {(!!tally?.count || period) && (
              <PillChoice
                label={t('home.dates')}
                choices={[
                  { value: undefined, label: t('clients.allTime') },
                  ...MONTHS.map((value) => ({ value, label: t(`common.period.${value}`) })),
                ]}
                chosen={period}
                onChoose={setPeriod}
              />
            )}
            {!project && <ProjectList clientId={client.id} />}
          </View>
        }
        empty={
          <EmptyState
            icon="clipboard-text-outline"
            title={t(period ? 'clients.emptyPeriod' : 'home.emptyTitle')}
            help={t('clients.noRecords')}
          />
        }
      />
      <NewRecordButton seed={params} isOpen={isChoosing} onOpenChange={setIsChoosing} />
      {isEditing &&
        (project ? (
          <ProjectForm project={project} onClose={stopEditing} />
        ) : (
          <ClientForm client={client} onClose={stopEditing} />
        ))}
    </Page>
  );
}
