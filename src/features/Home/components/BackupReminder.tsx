import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Glyph } from '@/components/atoms/Glyph';
import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import { useToday } from '@/context/useToday';
import { useTranslation } from '@/i18n';
import { useBackupOverdueQuery } from '@/store/api/records';

export function BackupReminder(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useBackupOverdueQuery(useToday()).data) return null;
  return (
    <Tappable
      className="-mb-1.5 -mt-2 min-h-target flex-row items-center gap-1.5 px-1"
      accessibilityHint={t('backup.create')}
      onPress={() => navigation.navigate('Backup')}
    >
      <Glyph name="shield-alert-outline" size={16} color="warning" />
      <Txt variant="caption" color="warning" className="flex-1">
        {t('home.noBackup')}
      </Txt>
      <Glyph name="chevron-right" size={16} color="warning" />
    </Tappable>
  );
}
