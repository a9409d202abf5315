import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/atoms/PillButton';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Page } from '@/components/molecules/Page';
import { useTranslation } from '@/i18n';

/** What the customer holds after signing. Its button lies away from where Accept was. */
export function HandBack(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page>
      <View className="flex-1 justify-center">
        <EmptyState
          icon="check"
          tone="success"
          title={t('exports.thanks')}
          help={t('exports.handBack')}
        >
          <PillButton
            kind="outline"
            label={t('common.back')}
            onPress={() => navigation.isFocused() && navigation.goBack()}
          />
        </EmptyState>
      </View>
    </Page>
  );
}
