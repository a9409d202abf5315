import type { Day, Month } from '@/domain/days';
import type { Figures } from '@/domain/logbook/figures';
import type { Logbook } from '@/domain/logbook/logbook';
import {
  explainGap,
  type GapReason,
  noteReading,
  type ReadingNote,
  removeReading,
} from '@/services/logbook/commands';
import {
  loadLockPlan,
  lockMonth,
  type LockPlan,
  type VehicleMonth,
} from '@/services/logbook/locking';
import {
  loadDrivenMonths,
  loadFigures,
  loadLogbook,
  type LogbookQuery,
} from '@/services/logbook/read';
import { loadIsLogbookFixed } from '@/services/logbook/strictMode';

import { serviceApi } from './base';

export const logbookApi = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    logbook: build.query<Logbook, LogbookQuery>({
      query: (query) => (workspace) => loadLogbook(workspace, query),
      providesTags: ['Records', 'Directory'],
    }),
    figures: build.query<Figures, Required<LogbookQuery>>({
      query: (query) => (workspace) => loadFigures(workspace, query),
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
    noteReading: build.mutation<Day, ReadingNote>({
      query: (note) => (workspace) => noteReading(workspace, note),
      invalidatesTags: ['Records'],
    }),
    removeReading: build.mutation<null, string>({
      query: (id) => (workspace) => removeReading(workspace, id),
      invalidatesTags: ['Records'],
    }),
    lockPlan: build.query<LockPlan, VehicleMonth>({
      query: (month) => (workspace) => loadLockPlan(workspace, month),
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
  useLazyLockPlanQuery,
  useFiguresQuery,
  useNoteReadingMutation,
  useRemoveReadingMutation,
} = logbookApi;
