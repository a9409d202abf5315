import type { Month } from '@/domain/days';
import type { Logbook } from '@/domain/logbook/logbook';
import {
  explainGap,
  lockMonth,
  type GapReason,
  type VehicleMonth,
} from '@/services/logbook/commands';
import { loadDrivenMonths, loadLogbook, type LogbookQuery } from '@/services/logbook/read';
import { loadIsLogbookFixed } from '@/services/logbook/strictMode';

import { serviceApi } from './base';

export const logbookApi = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    logbook: build.query<Logbook, LogbookQuery>({
      query: (query) => (workspace) => loadLogbook(workspace, query),
      providesTags: ['Records', 'Directory'],
    }),
    drivenMonths: build.query<Month[], string>({
      query: (vehicleId) => (workspace) => loadDrivenMonths(workspace, vehicleId),
      providesTags: ['Records'],
    }),
    isLogbookFixed: build.query<boolean, string>({
      query: (vehicleId) => (workspace) => loadIsLogbookFixed(workspace, vehicleId),
    }),
    explainGap: build.mutation<null, GapReason>({
      query: (reason) => (workspace) => explainGap(workspace, reason),
      invalidatesTags: ['Records'],
    }),
    lockMonth: build.mutation<null, VehicleMonth>({
      query: (month) => (workspace) => lockMonth(workspace, month),
      invalidatesTags: ['Directory'],
    }),
  }),
});

export const {
  useLogbookQuery,
  useDrivenMonthsQuery,
  useIsLogbookFixedQuery,
  useExplainGapMutation,
  useLockMonthMutation,
} = logbookApi;
