import { useFeedback } from '@/context/feedback';
import { timedEntry } from '@/domain/record/timer';
import type { TourFacts } from '@/domain/tour/state';
import { useTourQuery } from '@/store/api/records';
import { editInBackground, type RecordEdit } from '@/store/editing';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Undefined while they are first read. A timer that could not be stored yet counts all the same. */
export function useTourFacts(): TourFacts | undefined {
  const { data: stored } = useTourQuery();
  const unsaved = useAppSelector(
    ({ openRecords }) =>
      Object.values(openRecords).find(
        ({ failure, record }) => failure && (timedEntry(record) || record.id === stored?.timed?.id),
      )?.record,
  );
  return stored && unsaved ? { ...stored, timed: unsaved } : stored;
}

/** Edits a record from Home, and resolves once the day's state shows it. */
export function useDockEdit(): (id: string, change: RecordEdit) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { attempt } = useFeedback();
  const { refetch } = useTourQuery();
  return (id, change) =>
    attempt(async () => {
      await dispatch(editInBackground(id, change));
      await refetch();
    });
}
