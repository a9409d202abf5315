import type { Day } from '@/domain/days';
import type { DistanceSum } from '@/domain/distance';
import type { RecordFilter, RecordPage, Spending, Tally } from '@/domain/listing';
import type { Correction } from '@/domain/record/history';
import type { JobRecord } from '@/domain/record/types';
import { isCorrected, loadHistory } from '@/services/records/history';
import {
  countDrafts,
  hasRecords,
  listRecords,
  markDays,
  tallyMatches,
  type DayMarks,
  type ListQuery,
} from '@/services/records/lists';
import { sumOtherDriving } from '@/services/records/otherDriving';
import { loadTimedRecord } from '@/services/records/read';
import { sumSpending } from '@/services/records/spending';

import { serviceApi } from './base';

export const recordsApi = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    records: build.infiniteQuery<RecordPage, ListQuery, Day | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.before },
      query:
        ({ queryArg, pageParam }) =>
        (workspace, signal) =>
          listRecords(workspace, queryArg, pageParam, () => signal.aborted),
      providesTags: ['Records', 'Directory'],
    }),
    tally: build.query<Tally, ListQuery>({
      query: (query) => (workspace, signal) => tallyMatches(workspace, query, () => signal.aborted),
      providesTags: ['Records', 'Directory'],
    }),
    spending: build.query<Spending[], RecordFilter>({
      query: (filter) => (workspace, signal) =>
        sumSpending(workspace, filter, () => signal.aborted),
      providesTags: ['Records'],
    }),
    otherDriving: build.query<DistanceSum, RecordFilter>({
      query: (filter) => (workspace, signal) =>
        sumOtherDriving(workspace, filter, () => signal.aborted),
      providesTags: ['Records'],
    }),
    hasRecords: build.query<boolean, void>({ query: () => hasRecords, providesTags: ['Records'] }),
    draftCount: build.query<number, ListQuery>({
      query: (query) => (workspace) => countDrafts(workspace, query),
      providesTags: ['Records', 'Directory'],
    }),
    dayMarks: build.query<DayMarks, RecordFilter>({
      query: (filter) => (workspace) => markDays(workspace, filter),
      providesTags: ['Records'],
    }),
    timedRecord: build.query<JobRecord | null, void>({
      query: () => loadTimedRecord,
      providesTags: ['Records'],
    }),
    isCorrected: build.query<boolean, string>({
      query: (recordId) => (workspace) => isCorrected(workspace, recordId),
      providesTags: ['Records'],
    }),
    history: build.query<Correction[], string>({
      query: (recordId) => (workspace) => loadHistory(workspace, recordId),
      providesTags: ['Records', 'Directory'],
    }),
  }),
});

export const {
  useRecordsInfiniteQuery,
  useTallyQuery,
  useSpendingQuery,
  useOtherDrivingQuery,
  useHasRecordsQuery,
  useDraftCountQuery,
  useDayMarksQuery,
  useTimedRecordQuery,
  useIsCorrectedQuery,
  useHistoryQuery,
} = recordsApi;
