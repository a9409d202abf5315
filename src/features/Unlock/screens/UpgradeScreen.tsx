import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ShareBar } from '@/components/atoms/ShareBar';
import { EmptyState } from '@/components/molecules/EmptyState';
import { useTranslation } from '@/i18n';

export function UpgradeScreen({ share }: { share: number }): ReactElement {
  const { t } = useTranslation();
  const title = t('launch.upgrading.title');
  return (
    <View className="flex-1 justify-center bg-page p-6">
      <EmptyState icon="update" title={title} help={t('launch.upgrading.help')} />
      <ShareBar label={title} share={share} />
    </View>
  );
}
