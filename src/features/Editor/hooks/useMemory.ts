import type { Habits } from '@/domain/habits';
import type { Memory } from '@/domain/suggestions/memory';
import { useHabitsQuery } from '@/store/api/memory';
import { useAppSelector } from '@/store/hooks';

import { useEditor } from './editorContext';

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

/** Undefined until the history is first read. After an edit it may be a moment behind. */
export function useMemory(): Memory | undefined {
  const { recordId } = useEditor();
  return useAppSelector((state) => state.openRecords[recordId]?.memory);
}
