import type { Database } from '@/db/database';
import { deviceZone, momentAt, type Moment, type Zone } from '@/domain/moments';

export interface Clock {
  now(): Moment;
  zone: Zone;
}

export const deviceClock: Clock = { now: () => momentAt(Date.now(), deviceZone), zone: deviceZone };

/** The opened data, which every service takes as its first argument. */
export interface Workspace {
  db: Database;
  /** The device key, as hex. It also seals the attachments. */
  key: string;
  clock: Clock;
}
