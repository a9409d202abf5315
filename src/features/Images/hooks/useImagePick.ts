import { useState } from 'react';

import { failureText, useFeedback } from '@/context/feedback';
import { LIMITS } from '@/domain/limits';
import { useTranslation } from '@/i18n';
import type { PickRequest, PreparedImage } from '@/platform/images/contract';
import { imageSource } from '@/platform/images/imageSource';
import { noteFailure } from '@/store/errorLog';
import type { PickReport } from '@/store/imagePicks';

export type ImageOrigin = PickRequest['from'];

export interface ImagePick extends PickReport {
  /** Resolves to false when permission was denied. `report` takes the place of this hook's own. */
  pick(from: ImageOrigin, report?: (report: PickReport) => void): Promise<boolean>;
  denied: ImageOrigin | null;
}

export function useImagePick(
  request: Omit<PickRequest, 'from'>,
  receive: (image: PreparedImage) => Promise<unknown>,
): ImagePick {
  const { t } = useTranslation();
  const { notify, detailsOf } = useFeedback();
  const [denied, setDenied] = useState<ImageOrigin | null>(null);
  const [own, setOwn] = useState<PickReport>({ progress: null, complaints: [] });

  const pick: ImagePick['pick'] = async (from, report) => {
    const complaints = new Set<string>();
    const show = (progress: string | null): void =>
      (report ?? setOwn)({ progress, complaints: [...complaints] });
    show(t('media.fetching'));
    const status = await imageSource
      .pick({ ...request, from }, async ({ image, refusal, name, index, count }) => {
        show(t('media.adding', { done: index + 1, total: count }));
        if (image) await receive(image);
        else
          complaints.add(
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
    show(null);
    setDenied(status === 'denied' ? from : null);
    return status !== 'denied';
  };
  return { pick, denied, ...own };
}
