import type { Billed } from '@/domain/exports/billingLines';
import type { Coverage, ExportScope } from '@/domain/exports/request';
import type { RecordFilter } from '@/domain/listing';
import type { PlainImage, StoredImage } from '@/services/attachments';
import { type BilledBatch, markBilled } from '@/services/exports/billing';
import { listReportChoices, loadCoverage, type ReportChoice } from '@/services/exports/selection';
import { loadLogo, setLogo } from '@/services/logo';
import { loadBilled, unmarkBilled } from '@/services/records/billed';

import { serviceApi } from './base';

export const {
  useCoverageQuery,
  useReportChoicesQuery,
  useLogoQuery,
  useSetLogoMutation,
  useBilledQuery,
  useMarkBilledMutation,
  useUnmarkBilledMutation,
} = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    coverage: build.query<Coverage, ExportScope>({
      query: (scope) => (workspace) => loadCoverage(workspace, scope),
      providesTags: ['Records'],
    }),
    reportChoices: build.query<ReportChoice[], ExportScope>({
      query: (scope) => (workspace) => listReportChoices(workspace, scope),
      providesTags: ['Records'],
    }),
    billed: build.query<Billed | null, string>({
      query: (recordId) => (workspace) => loadBilled(workspace, recordId),
      providesTags: ['Records'],
    }),
    markBilled: build.mutation<BilledBatch, RecordFilter>({
      query: (filter) => (workspace) => markBilled(workspace, filter),
      invalidatesTags: ['Records'],
    }),
    unmarkBilled: build.mutation<null, { batchId: string } | { recordId: string }>({
      query: (marks) => (workspace) => unmarkBilled(workspace, marks),
      invalidatesTags: ['Records'],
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
