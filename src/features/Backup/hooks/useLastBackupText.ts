import { useFormat } from '@/context/format';
import { deviceZone, momentAt } from '@/domain/moments';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/store/api/settings';

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { lastBackupAt } = useSettings();
  if (lastBackupAt === null) return t('backup.never');
  return t('backup.last', { when: format.moment(momentAt(lastBackupAt, deviceZone)) });
}
