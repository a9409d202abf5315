import type { Day } from '@/domain/days';
import type { DistanceSum } from '@/domain/distance';
import type { RecordFilter, Spending, Tally } from '@/domain/listing';
import type { Correction } from '@/domain/record/history';
import type { KindSum } from '@/domain/record/hoursKinds';
import { type TourFacts, type UnderWay, underWayIn } from '@/domain/tour/state';
import { isBackupOverdue } from '@/services/backup/overdue';
import { isCorrected, loadHistory } from '@/services/records/history';
import {
  countDrafts,
  type DayMarks,
  findFreeDayAfter,
  hasRecords,
  type ListQuery,
  markDays,
  tallyMatches,
} from '@/services/records/lists';
import { sumOtherDriving } from '@/services/records/otherDriving';
import { sumOtherHours } from '@/services/records/otherHours';
import { type LoadedPage, loadPage, refreshPage } from '@/services/records/pages';
import { sumSpending } from '@/services/records/spending';
import { loadTourFacts } from '@/services/tour/facts';

import { useAppSelector } from '../hooks';
import type { AppState } from '../state';
import { serviceApi } from './base';

/**
 * RTK Query asks for every loaded page again after any change. The last one is read anew, so that it
 * stays full, and so is a search, which also depends on the clients' and projects' names.
 */
function reusablePage(
  state: AppState,
  query: ListQuery,
  before: Day | null,
): LoadedPage | undefined {
  const { data } = recordsApi.endpoints.records.select(query)(state);
  if (!data || query.search) return undefined;
  return data.pages.slice(0, -1)[data.pageParams.indexOf(before)];
}

export const recordsApi = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    records: build.infiniteQuery<LoadedPage, ListQuery, Day | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.before },
      async queryFn({ queryArg, pageParam }, { getState }, _options, callService) {
        const page = reusablePage(getState() as AppState, queryArg, pageParam);
        const result = await callService((workspace, signal) =>
          page
            ? refreshPage(workspace, queryArg.filter, pageParam, page)
            : loadPage(workspace, queryArg, pageParam, () => signal.aborted),
        );
        return result.error ? { error: result.error } : { data: result.data as LoadedPage };
      },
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
    otherHours: build.query<KindSum[], RecordFilter>({
      query: (filter) => (workspace, signal) =>
        sumOtherHours(workspace, filter, () => signal.aborted),
      providesTags: ['Records'],
    }),
    freeDayAfter: build.query<Day | null, Day>({
      query: (day) => (workspace) => findFreeDayAfter(workspace, day),
      providesTags: ['Records'],
    }),
    hasRecords: build.query<boolean, void>({ query: () => hasRecords, providesTags: ['Records'] }),
    /** The day is asked for only so that a new one brings a new answer. */
    backupOverdue: build.query<boolean, Day>({
      query: () => isBackupOverdue,
      providesTags: ['Records', 'Settings'],
    }),
    draftCount: build.query<number, ListQuery>({
      query: (query) => (workspace) => countDrafts(workspace, query),
      providesTags: ['Records', 'Directory'],
    }),
    dayMarks: build.query<DayMarks, RecordFilter>({
      query: (filter) => (workspace) => markDays(workspace, filter),
      providesTags: ['Records'],
    }),
    tour: build.query<TourFacts, void>({
      query: () => loadTourFacts,
      providesTags: ['Records', 'Settings'],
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
  useOtherHoursQuery,
  useFreeDayAfterQuery,
  useHasRecordsQuery,
  useDraftCountQuery,
  useBackupOverdueQuery,
  useDayMarksQuery,
  useTourQuery,
  useIsCorrectedQuery,
  useHistoryQuery,
} = recordsApi;

const selectTour = recordsApi.endpoints.tour.select();

/** A row asks for itself, so that a step redraws it alone. Home keeps the facts up to date. */
export function useUnderWay(recordId: string): UnderWay | undefined {
  return useAppSelector((state) => {
    const facts = selectTour(state).data;
    return facts && underWayIn(facts, recordId);
  });
}
