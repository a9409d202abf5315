import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { GlyphDisc, type GlyphName } from '@/components/atoms/Glyph';
import { Txt } from '@/components/atoms/Txt';
import { useIsLargeText } from '@/components/atoms/useIsLargeText';
import { FormScroll } from '@/components/molecules/FormScroll';
import { HomeBarGap, Page, TopBar } from '@/components/molecules/Page';
import { useTranslation } from '@/i18n';
import { useTextScale } from '@/platform/screen/textScale';

import { CreateButton } from '../components/CreateButton';
import { RestoreButton } from '../components/RestoreButton';
import { useLastBackupText } from '../hooks/useLastBackupText';

/** What a title's longest word needs at the usual text size. */
const TITLE_WIDTH = 140;

interface TaskCardProps extends PropsWithChildren {
  icon: GlyphName;
  title: string;
  status?: string;
  help: string;
}

function TaskCard({ icon, title, status, help, children }: TaskCardProps): ReactElement {
  const scale = useTextScale();
  const isLargeText = useIsLargeText();
  return (
    <Card className="mt-1 gap-3 p-4">
      {/* At a large text size, the title moves beneath the icon. */}
      <View className="flex-row flex-wrap items-center gap-3">
        <GlyphDisc name={icon} />
        <View className="max-w-full grow" style={{ flexBasis: TITLE_WIDTH * scale }}>
          <Txt role="heading" variant="strong">
            {title}
          </Txt>
          {!!status && <Txt variant="control">{status}</Txt>}
        </View>
      </View>
      <Txt variant="detail">{help}</Txt>
      <View className={isLargeText ? '-mx-2' : ''}>{children}</View>
    </Card>
  );
}

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const lastBackup = useLastBackupText();
  return (
    <Page>
      <TopBar title={t('backup.title')} />
      <FormScroll>
        <TaskCard
          icon="shield-lock-outline"
          title={t('backup.createTitle')}
          status={lastBackup}
          help={t('backup.createHelp')}
        >
          <CreateButton />
        </TaskCard>
        <TaskCard
          icon="backup-restore"
          title={t('backup.restoreTitle')}
          help={t('backup.restoreHelp')}
        >
          <RestoreButton kind="outline" />
        </TaskCard>
        <HomeBarGap />
      </FormScroll>
    </Page>
  );
}
