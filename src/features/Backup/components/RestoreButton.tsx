import { type ComponentProps, type ReactElement, useContext, useState } from 'react';
import { ReactReduxContext } from 'react-redux';

import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { failureText, useFeedback } from '@/context/feedback';
import { useRelaunch } from '@/context/useLaunch';
import type { Failure } from '@/domain/refusal';
import { useTranslation } from '@/i18n';
import type { IncomingFile } from '@/platform/sharing/inboxContract';
import { noteFailure } from '@/store/errorLog';
import {
  launchRestored,
  openBackup,
  pickBackup,
  releaseBackup,
  type StagedRestore,
} from '@/store/restore';
import type { AppStore } from '@/store/state';

import { PasswordSheet } from './PasswordSheet';
import { PreviewSheet } from './PreviewSheet';

type Look = Pick<ComponentProps<typeof PillButton>, 'kind' | 'className'>;

/** The whole way from picking a file to the restored app. It works with or without open data. */
export function RestoreButton(look: Look): ReactElement {
  const { t } = useTranslation();
  const { notify, detailsOf } = useFeedback();
  const relaunch = useRelaunch();
  const store = (useContext(ReactReduxContext)?.store ?? null) as AppStore | null;
  const [file, setFile] = useState<IncomingFile | null>(null);
  const [staged, setStaged] = useState<StagedRestore | null>(null);

  const explain = (failure: Failure): string =>
    failure.code === 'storageFull' ? t('backup.restoreFailed') : failureText(failure, t);
  const report = (error: unknown): void => {
    const failure = noteFailure('backup', error);
    notify({ text: explain(failure), tone: 'danger', action: detailsOf(failure) });
  };

  return (
    <>
      <PillButton
        {...look}
        label={t('backup.restore')}
        onPress={() => pickBackup().then(setFile, report)}
      />
      {file && (
        <PasswordSheet
          title={t('backup.restore')}
          task={async (password, watcher) => {
            setStaged(await openBackup(store, file, password, watcher));
            setFile(null);
          }}
          explain={explain}
          onClose={() => {
            setFile(null);
            void releaseBackup();
          }}
        >
          <Txt variant="control" color="navy" className="px-1" numberOfLines={2}>
            {file.name}
          </Txt>
        </PasswordSheet>
      )}
      {staged && (
        <PreviewSheet
          staged={staged}
          onConfirm={() =>
            relaunch(() => launchRestored(store, staged)).then(() => {
              setStaged(null);
              notify({ text: t('backup.restored'), tone: 'success' });
            }, report)
          }
          onCancel={() => staged.discard().then(() => setStaged(null))}
        />
      )}
    </>
  );
}
