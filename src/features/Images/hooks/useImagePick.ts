import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { failureText, useFeedback } from '@/context/feedback';
import { LIMITS } from '@/domain/limits';
import type { PickRequest, PreparedImage } from '@/platform/images/contract';
import { imageSource } from '@/platform/images/imageSource';
import { noteFailure } from '@/store/errorLog';

export type ImageOrigin = PickRequest['from'];

export interface ImagePick {
  /** Resolves to false when permission was denied. */
  pick(from: ImageOrigin): Promise<boolean>;
  denied: ImageOrigin | null;
  /** Says how far a pick of several images has come. */
  progress: string | null;
  /** Why files were left out. */
  complaints: string[];
}

export function useImagePick(
  request: Omit<PickRequest, 'from'>,
  receive: (image: PreparedImage) => Promise<unknown>,
): ImagePick {
  const { t } = useTranslation();
  const { notify, detailsOf } = useFeedback();
  const [denied, setDenied] = useState<ImageOrigin | null>(null);
  const [progress, setProgress] = useState<string | null>(null);
  const [complaints, setComplaints] = useState<string[]>([]);
  const complain = (text: string): void =>
    setComplaints((earlier) => [...new Set([...earlier, text])]);

  const pick = async (from: ImageOrigin): Promise<boolean> => {
    setComplaints([]);
    const status = await imageSource
      .pick({ ...request, from }, async ({ image, refusal, name, index, count }) => {
        setProgress(t('media.adding', { done: index + 1, total: count }));
        if (image) await receive(image);
        else
          complain(
            t(`media.${refusal}`, {
              name: name ?? t('media.unnamedFile'),
              limit: LIMITS.pickedImageMegabytes,
            }),
          );
      })
      .catch((error: unknown) => {
        const failure = noteFailure('images', error);
        const text = `${t('media.pickFailed')} ${failureText(failure, t)}`;
        notify({ text, tone: 'danger', action: detailsOf(failure) });
      });
    setProgress(null);
    setDenied(status === 'denied' ? from : null);
    return status !== 'denied';
  };
  return { pick, denied, progress, complaints };
}
