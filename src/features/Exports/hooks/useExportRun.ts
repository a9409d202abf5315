import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import type { ExportRequest } from '@/domain/exports/request';
import { outbox } from '@/platform/sharing/outbox';
import { preferences } from '@/platform/storage/preferences';
import { exportFile } from '@/store/exporting';
import { useAppDispatch } from '@/store/hooks';

const DISCLAIMER_SEEN = 'exportDisclaimerSeen';

export interface ExportRun {
  /** From 0 to 1 while a file is being made, and otherwise null. */
  progress: number | null;
  start(request: ExportRequest): Promise<void>;
  cancel(): void;
}

/** Makes a file and opens it on the result screen. Leaving the screen cancels it. */
export function useExportRun(): ExportRun {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { ask, attempt } = useFeedback();
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  // If the flag cannot be read or kept, the worst that follows is a second showing.
  const passDisclaimer = async (): Promise<boolean> => {
    if (await preferences.read(DISCLAIMER_SEEN).catch(() => null)) return true;
    const question = { title: t('exports.disclaimerTitle'), message: t('settings.disclaimer') };
    if (!(await ask({ ...question, tone: 'info' }))) return false;
    await preferences.write(DISCLAIMER_SEEN, 'yes').catch(() => undefined);
    return true;
  };

  const make = async (request: ExportRequest, signal: AbortSignal): Promise<void> => {
    const onProgress = (share: number): void => void (signal.aborted || setProgress(share));
    const file = await dispatch(exportFile(request, { t, format }, { signal, onProgress })).catch(
      (error: unknown) => (signal.aborted ? null : Promise.reject(error)),
    );
    if (!file) return;
    if (signal.aborted) return outbox.discard(file);
    const { fileFormat } = request;
    navigation.navigate('ExportResult', { file, fileFormat });
  };

  return {
    progress,
    async start(request): Promise<void> {
      if (!(await passDisclaimer())) return;
      const controller = new AbortController();
      running.current = controller;
      setProgress(0);
      await attempt(() => make(request, controller.signal));
      if (!controller.signal.aborted) setProgress(null);
    },
    cancel(): void {
      running.current?.abort();
      setProgress(null);
    },
  };
}
