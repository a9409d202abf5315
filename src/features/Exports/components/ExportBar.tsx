import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/atoms/PillButton';
import { ShareBar } from '@/components/atoms/ShareBar';
import { Txt } from '@/components/atoms/Txt';
import { ActionBar } from '@/components/molecules/ActionBar';
import { Callout } from '@/components/molecules/Callout';
import { failureText } from '@/context/feedback';
import {
  type Coverage,
  exportObstacle,
  type ExportRequest,
  MOST_RECORDS_IN_A_PDF,
} from '@/domain/exports/request';
import { useTranslation } from '@/i18n';

import { useExportRun } from '../hooks/useExportRun';
import { FirstExportSheet } from './FirstExportSheet';

function Progress({ share }: { share: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="grow gap-1.5">
      <Txt variant="control">{t('exports.working')}</Txt>
      <ShareBar label={t('exports.working')} share={share} />
    </View>
  );
}

interface ExportBarProps {
  request: ExportRequest;
  /** Undefined while it is counted, or without filters. */
  matches?: Coverage;
}

/** Says how many records match or why they make no file, and runs the export. */
export function ExportBar({ request, matches }: ExportBarProps): ReactElement {
  const { t } = useTranslation();
  const run = useExportRun();
  if (run.progress !== null) {
    return (
      <ActionBar>
        <Progress share={run.progress} />
        <PillButton kind="outline" label={t('common.cancel')} onPress={run.cancel} />
      </ActionBar>
    );
  }
  const isSingle = request.kind === 'report';
  const code = matches ? exportObstacle(request, matches) : null;
  return (
    <ActionBar>
      {code && (
        <Callout
          className="w-full"
          tone="warning"
          text={failureText({ code, params: { limit: MOST_RECORDS_IN_A_PDF } }, t)}
        />
      )}
      {!!matches?.count && (
        <Txt role="status" variant="control">
          {isSingle ? t('exports.oneReport') : t('exports.matches', { count: matches.count })}
        </Txt>
      )}
      <PillButton
        className="grow"
        label={t('exports.run')}
        disabled={code !== null || (isSingle && !request.recordId)}
        onPress={() => run.start(request)}
      />
      {run.firstExport && <FirstExportSheet {...run.firstExport} />}
    </ActionBar>
  );
}
