import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { GlyphDisc } from '@/components/atoms/Glyph';
import { AmountRow } from '@/components/molecules/AmountRow';
import { ListRow } from '@/components/molecules/ListRow';
import { SettingsGroup } from '@/components/molecules/SettingsGroup';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/store/api/settings';

import { Paywall } from './Paywall';

const ICON = 'crown-outline';

export function ProSettings(): ReactElement {
  const { t } = useTranslation();
  const { proActive } = useSettings();
  const [isOffering, setIsOffering] = useState(false);
  return (
    <SettingsGroup title={t('pro.name')}>
      {proActive ? (
        <View className="px-4 py-2">
          <AmountRow
            leading={<GlyphDisc name={ICON} size={36} tone="warning" />}
            title={t('pro.active')}
            detail={t('pro.activeHint')}
          />
        </View>
      ) : (
        <ListRow
          icon={ICON}
          tone="warning"
          title={t('pro.get')}
          hint={t('pro.getHint')}
          onPress={() => setIsOffering(true)}
        />
      )}
      {isOffering && <Paywall onClose={() => setIsOffering(false)} />}
    </SettingsGroup>
  );
}
