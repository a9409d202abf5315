import { StackActions, useNavigation } from '@react-navigation/native';

import { useFeedback } from '@/context/feedback';
import type { Day } from '@/domain/days';
import { beginRecord, closeUnlessHeld, type NewRecord, openRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';
import { repeat } from '@/store/recordCommands';

interface RecordLinks {
  open(params: ReactNavigation.RootParamList['Editor']): Promise<unknown>;
  start(seed: NewRecord): void;
  repeat(earlierId: string, how?: 'push' | 'replace', date?: Day): Promise<unknown>;
}

/** The ways into the editor. A second tap finds the screen left already, and does nothing. */
export function useRecordLinks(): RecordLinks {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { attempt } = useFeedback();

  return {
    // Read first, so that the screen is drawn once and never slides in empty.
    open: (params) =>
      attempt(async () => {
        await dispatch(openRecord(params.id));
        if (navigation.isFocused()) navigation.navigate('Editor', params);
        else await dispatch(closeUnlessHeld(params.id));
      }),
    start: (seed) => {
      if (navigation.isFocused())
        navigation.navigate('Editor', { id: dispatch(beginRecord(seed)) });
    },
    repeat: (earlierId, how = 'push', date) =>
      attempt(async () => {
        if (!navigation.isFocused()) return;
        const id = await dispatch(repeat(earlierId, date));
        navigation.dispatch(StackActions[how]('Editor', { id }));
      }),
  };
}
