import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { GlyphName } from '@/components/atoms/Glyph';
import { PillButton } from '@/components/atoms/PillButton';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Page } from '@/components/molecules/Page';
import { useFeedback } from '@/context/feedback';
import { launchEmpty, type Obstacle } from '@/store/launch';

import type { Launcher } from '../hooks/useLaunch';

const ICONS: Record<Obstacle, GlyphName> = {
  keyMissing: 'key-remove',
  alreadyOpen: 'tab',
  newer: 'update',
  failed: 'harddisk-remove',
};

interface ObstacleScreenProps {
  obstacle: Obstacle;
  relaunch: (launcher?: Launcher) => Promise<void>;
}

export function ObstacleScreen({ obstacle, relaunch }: ObstacleScreenProps): ReactElement {
  const { t } = useTranslation();
  const { ask } = useFeedback();
  const startEmpty = async (): Promise<void> => {
    const question = { title: t('launch.startEmptyTitle'), message: t('launch.startEmptyMessage') };
    if (await ask({ ...question, tone: 'danger' })) await relaunch(launchEmpty);
  };

  return (
    <Page>
      <ScrollView contentContainerClassName="grow justify-center p-4">
        <EmptyState
          icon={ICONS[obstacle]}
          tone="warning"
          title={t(`launch.${obstacle}.title`)}
          help={t(`launch.${obstacle}.help`)}
        >
          <PillButton label={t('common.retry')} onPress={() => relaunch()} />
          {obstacle === 'keyMissing' && (
            <PillButton kind="outline" label={t('launch.startEmpty')} onPress={startEmpty} />
          )}
        </EmptyState>
      </ScrollView>
    </Page>
  );
}
