import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/molecules/ListRow';
import { SettingsGroup } from '@/components/molecules/SettingsGroup';
import { useTranslation } from '@/i18n';

import { useLastBackupText } from '../hooks/useLastBackupText';

export function BackupSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastBackup = useLastBackupText();
  return (
    <SettingsGroup title={t('backup.group')}>
      <ListRow
        icon="backup-restore"
        title={t('backup.title')}
        hint={lastBackup}
        aria-label={t('backup.title')}
        accessibilityHint={lastBackup}
        onPress={() => navigation.navigate('Backup')}
      />
    </SettingsGroup>
  );
}
