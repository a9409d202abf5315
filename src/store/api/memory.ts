import type { Habits, KnownMaterial, NearbyEntry, Phrase, Whereabouts } from '@/domain/habits';
import { afterPaint } from '@/platform/screen/afterPaint';
import { loadHabits, loadWhereabouts } from '@/services/memory/habits';
import { findLastSigner } from '@/services/memory/job';
import { findMaterials, findPlaces, type PhraseQuery } from '@/services/memory/olderPhrases';
import { loadNearbyEntries, type RecordDay } from '@/services/records/nearby';

import { serviceApi } from './base';

/** What the app remembers from the other records while one is open. */
const memoryApi = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    habits: build.query<Habits, string>({
      // The longest of these reads, so the screen that asks is shown first.
      query: (recordId) => (workspace) =>
        new Promise<void>(afterPaint).then(() => loadHabits(workspace, recordId)),
    }),
    whereabouts: build.query<Whereabouts, void>({
      query: () => (workspace) =>
        new Promise<void>(afterPaint).then(() => loadWhereabouts(workspace)),
    }),
    lastSigner: build.query<string, string>({
      query: (clientId) => (workspace) => findLastSigner(workspace, clientId),
    }),
    nearbyEntries: build.query<NearbyEntry[], RecordDay>({
      query: (day) => (workspace) => loadNearbyEntries(workspace, day),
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
  useWhereaboutsQuery,
  useLastSignerQuery,
  useNearbyEntriesQuery,
  useOlderPlacesQuery,
  useOlderMaterialsQuery,
} = memoryApi;
