import { loadImage, type ImageSize, type StoredImage } from '@/services/attachments';

import { serviceApi } from './base';

const KEEP_SECONDS = 30;

export const { useImageQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    image: build.query<string | null, StoredImage & { size: ImageSize }>({
      query:
        ({ size, ...image }) =>
        (workspace) =>
          loadImage(workspace, image, size),
      keepUnusedDataFor: KEEP_SECONDS,
    }),
  }),
});
