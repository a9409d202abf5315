import { useEffect, useState } from 'react';

import type { ListQuery } from '@/services/records/lists';
import type { LoadedPage } from '@/services/records/pages';
import { useRecordsInfiniteQuery } from '@/store/api/records';

interface RecordPages {
  pages: LoadedPage[] | undefined;
  isComplete: boolean;
  /** A refresh of the rows in view does not count, so it redraws nothing until they change. */
  isLoadingMore: boolean;
  isError: boolean;
  loadMore: () => void;
  retry: () => unknown;
}

/** A list reports its end once, and RTK Query drops a request made during another. So the wish is kept. */
export function useRecordPages(query: ListQuery): RecordPages {
  const { data, currentData, isError, isFetching, hasNextPage, fetchNextPage, refetch, requestId } =
    useRecordsInfiniteQuery(query);
  const loaded = data?.pages.length ?? 0;
  const [endedAt, setEndedAt] = useState<number>();
  const isDue = endedAt === loaded && hasNextPage && !isFetching && !isError;
  // A request may begin and end between two renders, and then only its id tells of it.
  useEffect(() => {
    if (isDue) void fetchNextPage();
  }, [isDue, fetchNextPage, requestId]);

  return {
    pages: data?.pages,
    isComplete: !!data && !hasNextPage,
    isLoadingMore: isFetching && (!currentData || (hasNextPage && endedAt === loaded)),
    isError,
    loadMore: () => setEndedAt(loaded),
    retry: refetch,
  };
}
