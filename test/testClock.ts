import { momentAt, type Zone } from '@/domain/moments';

import { TODAY } from './builders';
import { BERLIN, localMoment } from './zones';

/** Stands still until it is moved. Assign `zone` to take the phone elsewhere. */
export function testClock(start = `${TODAY} 09:00`, zone: Zone = BERLIN) {
  let { at } = localMoment(start, zone);
  const clock = {
    zone,
    now: () => momentAt(at, clock.zone),
    set(dayAndClock: string) {
      at = localMoment(dayAndClock, clock.zone).at;
    },
    advanceMinutes(minutes: number) {
      at += minutes * 60_000;
    },
  };
  return clock;
}
