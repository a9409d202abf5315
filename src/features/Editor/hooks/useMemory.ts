import { skipToken } from '@reduxjs/toolkit/query';

import type { Day } from '@/domain/days';
import type { ClientHabits, Habits } from '@/domain/habits';
import type { TripContext } from '@/domain/record/routes';
import {
  memoryApi,
  useClientHabitsQuery,
  useHabitsQuery,
  useTripContextQuery,
} from '@/store/api/memory';
import { useAppDispatch } from '@/store/hooks';

import { useEditor, useRecord } from './editorContext';

const NO_HABITS: Habits = {
  clientIds: [],
  places: [],
  purposes: [],
  routes: [],
  descriptions: [],
  materials: [],
  categories: [],
  lastVatRate: null,
  hoursKinds: [],
};

export function useHabits(): Habits {
  return useHabitsQuery(useEditor().recordId).data ?? NO_HABITS;
}

/** Undefined until a client is chosen and its records are read. */
export function useClientHabits(): ClientHabits | undefined {
  const { id: recordId, clientId, projectId } = useRecord();
  return useClientHabitsQuery(clientId ? { recordId, clientId, projectId } : skipToken).currentData;
}

export function useTripContext(): TripContext | undefined {
  const { id: recordId, date } = useRecord();
  return useTripContextQuery({ recordId, date }).currentData;
}

/** Reads the context for any date afresh, since a vehicle may have been made a moment ago. */
export function useTripContextLookUp(): (date: Day) => Promise<TripContext | undefined> {
  const dispatch = useAppDispatch();
  const { recordId } = useEditor();
  return async (date) => {
    const options = { subscribe: false, forceRefetch: true };
    return (await dispatch(memoryApi.endpoints.tripContext.initiate({ recordId, date }, options)))
      .data;
  };
}
