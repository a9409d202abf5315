import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Day } from '@/domain/days';
import { dayOf, deviceZone, momentAt } from '@/domain/moments';

function watchTheDate(onChange: () => void): () => void {
  const timer = setInterval(onChange, millisecondsInMinute);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today's date, which stays right when the app is left open overnight. */
export function useToday(): Day {
  return useSyncExternalStore(watchTheDate, () => dayOf(momentAt(Date.now(), deviceZone)));
}
