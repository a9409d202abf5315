import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useFeedback } from '@/context/feedback';
import { useFormat } from '@/context/format';
import type { ExportRequest } from '@/domain/exports/request';
import { useTranslation } from '@/i18n';
import { outbox } from '@/platform/sharing/outbox';
import { preferences } from '@/platform/storage/preferences';
import { exportFile } from '@/store/exporting';
import { useAppDispatch } from '@/store/hooks';

const DISCLAIMER_SEEN = 'exportDisclaimerSeen';

export interface FirstExport {
  onConfirm: () => void;
  onClose: () => void;
}

export interface ExportRun {
  /** For a `FirstExportSheet`, while the first export waits for it. */
  firstExport: FirstExport | null;
  /** From 0 to 1 while a file is being made, and otherwise null. */
  progress: number | null;
  start(request: ExportRequest): Promise<void>;
  cancel(): void;
}

/** Makes a file and opens it on the result screen. Leaving the screen cancels it. */
export function useExportRun({ isSending = false } = {}): ExportRun {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { attempt } = useFeedback();
  const [progress, setProgress] = useState<number | null>(null);
  const [waiting, setWaiting] = useState<ExportRequest | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const make = async (request: ExportRequest, signal: AbortSignal): Promise<void> => {
    const onProgress = (share: number): void => void (signal.aborted || setProgress(share));
    const file = await dispatch(exportFile(request, { t, format }, { signal, onProgress })).catch(
      (error: unknown) => (signal.aborted ? null : Promise.reject(error)),
    );
    if (!file) return;
    if (signal.aborted || !navigation.isFocused()) return outbox.discard(file);

    navigation.navigate('ExportResult', { file, request, isSending });
  };

  const run = async (request: ExportRequest): Promise<void> => {
    const controller = new AbortController();
    running.current = controller;
    setProgress(0);
    await attempt(() => make(request, controller.signal));
    if (!controller.signal.aborted) setProgress(null);
  };

  // If the flag cannot be read or kept, the worst that follows is a second showing.
  return {
    progress,
    firstExport: waiting && {
      onConfirm(): void {
        void preferences.write(DISCLAIMER_SEEN, 'yes').catch(() => undefined);
        void run(waiting);
      },
      onClose: () => setWaiting(null),
    },
    async start(request): Promise<void> {
      const isSeen = await preferences.read(DISCLAIMER_SEEN).catch(() => null);
      return isSeen ? run(request) : setWaiting(request);
    },
    cancel(): void {
      running.current?.abort();
      setProgress(null);
    },
  };
}
