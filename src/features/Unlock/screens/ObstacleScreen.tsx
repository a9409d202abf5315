import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { GlyphName } from '@/components/atoms/Glyph';
import { PillButton } from '@/components/atoms/PillButton';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ErrorLogButton } from '@/components/molecules/ErrorLogOutlet';
import { Page } from '@/components/molecules/Page';
import { useFeedback } from '@/context/feedback';
import { FormatProvider } from '@/context/format';
import { useRelaunch } from '@/context/useLaunch';
import { RestoreButton } from '@/features/Backup/components/RestoreButton';
import { useTranslation } from '@/i18n';
import { launchEmpty, type Obstacle } from '@/store/launch';

const ICONS: Record<Obstacle, GlyphName> = {
  keyMissing: 'key-remove',
  alreadyOpen: 'tab',
  newer: 'update',
  storageFull: 'harddisk-remove',
  notUpgraded: 'update',
  failed: 'alert-circle-outline',
};

export function ObstacleScreen({ obstacle }: { obstacle: Obstacle }): ReactElement {
  const { t } = useTranslation();
  const { ask } = useFeedback();
  const { top, bottom } = useSafeAreaInsets();
  const relaunch = useRelaunch();
  const isFault = obstacle === 'failed' || obstacle === 'notUpgraded';
  const isKeyMissing = obstacle === 'keyMissing';
  const startEmpty = async (): Promise<void> => {
    const question = { title: t('launch.startEmptyTitle'), message: t('launch.startEmptyMessage') };
    if (await ask({ ...question, tone: 'danger' })) await relaunch(launchEmpty);
  };

  return (
    <FormatProvider unit="km">
      <Page>
        <ScrollView
          style={{ marginTop: top, marginBottom: bottom }}
          contentContainerClassName="grow justify-center p-4"
        >
          <EmptyState
            icon={ICONS[obstacle]}
            tone="warning"
            title={t(`launch.${obstacle}.title`)}
            help={t(`launch.${obstacle}.help`)}
          />
          <View className="gap-2">
            {isKeyMissing && <RestoreButton />}
            <PillButton
              kind={isKeyMissing ? 'outline' : 'main'}
              label={t('common.retry')}
              onPress={() => relaunch()}
            />
            {/* No retry mends a damaged database. */}
            {isFault && <RestoreButton kind="plain" />}
            {isFault && <ErrorLogButton />}
            {isKeyMissing && (
              <PillButton kind="plain" label={t('launch.startEmpty')} onPress={startEmpty} />
            )}
          </View>
        </ScrollView>
      </Page>
    </FormatProvider>
  );
}
