import type { ClientHabits, Habits, KnownMaterial, NearbyEntry, Phrase } from '@/domain/habits';
import type { Route, TripContext } from '@/domain/record/routes';
import {
  loadClientHabits,
  loadNearbyEntries,
  type ClientQuery,
} from '@/services/memory/clientHabits';
import { findWay, loadTripContext, type RecordDay, type WayQuery } from '@/services/memory/driving';
import { loadHabits } from '@/services/memory/habits';
import { findMaterials, findPlaces, type PhraseQuery } from '@/services/memory/olderPhrases';

import { serviceApi } from './base';

/** What the app remembers from the other records while one is open. */
export const memoryApi = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    habits: build.query<Habits, string>({
      query: (recordId) => (workspace) => loadHabits(workspace, recordId),
    }),
    clientHabits: build.query<ClientHabits, ClientQuery>({
      query: (query) => (workspace) => loadClientHabits(workspace, query),
    }),
    tripContext: build.query<TripContext, RecordDay>({
      query: (day) => (workspace) => loadTripContext(workspace, day),
      providesTags: ['Directory', 'Settings'],
    }),
    nearbyEntries: build.query<NearbyEntry[], RecordDay>({
      query: (day) => (workspace) => loadNearbyEntries(workspace, day),
    }),
    way: build.query<Route | null, WayQuery>({
      query: (query) => (workspace) => findWay(workspace, query),
    }),
    olderPlaces: build.query<Phrase[], PhraseQuery>({
      query: (query) => (workspace) => findPlaces(workspace, query),
    }),
    olderMaterials: build.query<KnownMaterial[], PhraseQuery>({
      query: (query) => (workspace) => findMaterials(workspace, query),
    }),
  }),
});

export const {
  useHabitsQuery,
  useClientHabitsQuery,
  useTripContextQuery,
  useNearbyEntriesQuery,
  useOlderPlacesQuery,
  useOlderMaterialsQuery,
} = memoryApi;
