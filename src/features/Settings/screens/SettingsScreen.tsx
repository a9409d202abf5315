import type { ReactElement } from 'react';

import { Txt } from '@/components/atoms/Txt';
import { FormScroll } from '@/components/molecules/FormScroll';
import { ListRow } from '@/components/molecules/ListRow';
import { HomeBarGap, Page, TopBar } from '@/components/molecules/Page';
import { ChoiceRow } from '@/components/molecules/SettingRows';
import { SettingsGroup } from '@/components/molecules/SettingsGroup';
import { useFeedback } from '@/context/feedback';
import { LANGUAGES } from '@/domain/settings';
import { BackupSettings } from '@/features/Backup/components/BackupSettings';
import { CompanySettings } from '@/features/Exports/components/CompanySettings';
import { ProSettings } from '@/features/Pro/components/ProSettings';
import { useTranslation } from '@/i18n';

import { AppLockSetting } from '../components/AppLockSetting';
import { RecordingSettings } from '../components/RecordingSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { showErrorLog } = useFeedback();
  const languages = [
    { value: null, label: t('settings.deviceLanguage') },
    ...LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) })),
  ];
  return (
    <Page>
      <TopBar title={t('settings.title')} />
      <FormScroll>
        <RecordingSettings />
        <CompanySettings />
        <BackupSettings />
        <ProSettings />
        <SettingsGroup title={t('settings.app')}>
          <ChoiceRow
            name="locale"
            icon="translate"
            title={t('settings.language')}
            choices={languages}
          />
          <AppLockSetting />
          <ListRow
            icon="text-box-search-outline"
            title={t('errors.title')}
            aria-label={t('errors.title')}
            hint={t('errors.hint')}
            onPress={() => showErrorLog()}
          />
        </SettingsGroup>
        <Txt variant="detail" className="px-1 pt-2">
          {t('settings.disclaimer')}
        </Txt>
        <HomeBarGap />
      </FormScroll>
    </Page>
  );
}
