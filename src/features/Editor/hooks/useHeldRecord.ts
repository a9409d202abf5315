import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useFeedback } from '@/context/feedback';
import { holdRecord, releaseRecord, showInLists } from '@/store/editing';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { OpenRecord } from '@/store/openRecords';

/** Keeps a record open for as long as the screen is. Undefined while it loads. */
export function useHeldRecord(id: string): OpenRecord | undefined {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { attempt } = useFeedback();

  useEffect(() => {
    const holding = attempt(() => dispatch(holdRecord(id)));
    void holding.then((isHeld) => isHeld || navigation.goBack());
    return () => void holding.then((isHeld) => isHeld && void dispatch(releaseRecord(id)));
  }, [attempt, dispatch, id, navigation]);

  // A screen is unmounted only after it has slid away. The lists beneath must be right before that.
  useEffect(
    () => navigation.addListener('blur', () => void dispatch(showInLists(id))),
    [dispatch, id, navigation],
  );

  return useAppSelector((state) => state.openRecords[id]);
}
