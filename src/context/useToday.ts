import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Day } from '@/domain/days';
import { dayOf, deviceZone, type Moment, momentAt } from '@/domain/moments';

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

/** The present moment, to the minute, rounded up so that nothing that has happened lies after it. */
export function useNow(): Moment {
  const minute = useSyncExternalStore(watchTheDate, () =>
    Math.ceil(Date.now() / millisecondsInMinute),
  );
  return momentAt(minute * millisecondsInMinute, deviceZone);
}
