import { useState, type ReactElement } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/atoms/Card';
import { GlyphDisc } from '@/components/atoms/Glyph';
import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { ActionBar } from '@/components/molecules/ActionBar';
import { ChoiceField } from '@/components/molecules/ChoiceField';
import { Page } from '@/components/molecules/Page';
import { PillChoice } from '@/components/molecules/PillRow';
import { useCurrencyChoices, useUnitChoices } from '@/components/molecules/useChoices';
import { useFeedback } from '@/context/feedback';
import { RestoreButton } from '@/features/Backup/components/RestoreButton';
import { useTranslation } from '@/i18n';
import { deviceUnits } from '@/platform/locale/deviceLocale';
import { screenLock } from '@/platform/lock/screenLock';
import { useCreateSettingsMutation } from '@/store/api/settings';

import mark from '../../../../assets/adaptive-icon.png';
import { AppLockRow } from '../components/AppLockRow';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { attempt } = useFeedback();
  const [createSettings] = useCreateSettingsMutation();
  const [first, setFirst] = useState(() => ({ ...deviceUnits(), appLock: false }));
  const currencies = useCurrencyChoices();
  const units = useUnitChoices();

  return (
    <Page>
      <ScrollView contentContainerClassName="grow">
        <View
          className="grow items-center justify-center bg-sky px-6 pb-12"
          style={{ paddingTop: top }}
        >
          {/* Less its empty rim, so that Restore shows on a small phone beneath the app lock. */}
          <Image
            aria-hidden
            source={mark}
            style={{ width: 168, height: 168, marginVertical: -28 }}
          />
          <Txt role="heading" variant="title" color="on-sky" className="text-center">
            {t('launch.appName')}
          </Txt>
          <Txt color="on-sky" className="text-center">
            {t('launch.tagline')}
          </Txt>
        </View>
        <View className="-mt-8 gap-3 rounded-t-sheet bg-page p-5">
          <ChoiceField
            label={t('settings.currency')}
            choices={currencies}
            chosen={first.currency}
            onChoose={(currency) => setFirst({ ...first, currency })}
          />
          <PillChoice
            label={t('settings.unit')}
            choices={units}
            chosen={first.unit}
            onChoose={(unit) => setFirst({ ...first, unit })}
          />
          {screenLock.isSupported && (
            <Card>
              <AppLockRow
                isOn={first.appLock}
                onChange={(appLock) => setFirst({ ...first, appLock })}
              />
            </Card>
          )}
          <View className="flex-row items-center gap-3">
            <GlyphDisc name="shield-lock-outline" tone="success" />
            <Txt variant="detail" color="heading" className="flex-1">
              {t('launch.privacy')}
            </Txt>
          </View>
          <RestoreButton kind="plain" className="-my-2" />
        </View>
      </ScrollView>
      <ActionBar>
        <PillButton
          className="grow"
          label={t('launch.getStarted')}
          onPress={() => attempt(() => createSettings(first).unwrap())}
        />
      </ActionBar>
    </Page>
  );
}
