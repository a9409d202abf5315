import { skipToken } from '@reduxjs/toolkit/query';

import type { ClientHabits, Habits } from '@/domain/habits';
import type { TripContext } from '@/domain/record/routes';
import { useClientHabitsQuery, useHabitsQuery, useTripContextQuery } from '@/store/api/memory';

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
