import type { ExportScope } from '@/domain/exports/request';
import type { PlainImage, StoredImage } from '@/services/attachments';
import { countMatches, listReportChoices, type ReportChoice } from '@/services/exports/selection';
import { loadLogo, setLogo } from '@/services/logo';

import { serviceApi } from './base';

export const { useExportCountQuery, useReportChoicesQuery, useLogoQuery, useSetLogoMutation } =
  serviceApi.injectEndpoints({
    endpoints: (build) => ({
      exportCount: build.query<number, ExportScope>({
        query: (scope) => (workspace) => countMatches(workspace, scope),
        providesTags: ['Records'],
      }),
      reportChoices: build.query<ReportChoice[], ExportScope>({
        query: (scope) => (workspace) => listReportChoices(workspace, scope),
        providesTags: ['Records'],
      }),
      logo: build.query<StoredImage | null, void>({
        query: () => loadLogo,
        providesTags: ['Settings'],
      }),
      setLogo: build.mutation<null, PlainImage | null>({
        query: (image) => (workspace) => setLogo(workspace, image),
        invalidatesTags: ['Settings'],
      }),
    }),
  });
