import { StackActions, useNavigation } from '@react-navigation/native';

import { useFeedback } from '@/context/feedback';
import type { Day } from '@/domain/days';
import { beginRecord, type NewRecord } from '@/store/editing';
import { useAppDispatch } from '@/store/hooks';
import { repeat } from '@/store/recordCommands';

interface RecordLinks {
  open(params: ReactNavigation.RootParamList['Editor']): void;
  start(seed: NewRecord): void;
  repeat(earlierId: string, how?: 'push' | 'replace', date?: Day): Promise<unknown>;
}

/** The ways into the editor. A second tap finds the screen left already, and does nothing. */
export function useRecordLinks(): RecordLinks {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { attempt } = useFeedback();
  const open: RecordLinks['open'] = (params) => {
    if (navigation.isFocused()) navigation.navigate('Editor', params);
  };
  return {
    open,
    start: (seed) => {
      if (navigation.isFocused()) open({ id: dispatch(beginRecord(seed)) });
    },
    repeat: (earlierId, how = 'push', date) =>
      attempt(async () => {
        if (!navigation.isFocused()) return;
        const id = await dispatch(repeat(earlierId, date));
        navigation.dispatch(StackActions[how]('Editor', { id }));
      }),
  };
}
