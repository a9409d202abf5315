import { prepared } from '@/db/prepared';
import { vehicles } from '@/db/schema';

/** Every vehicle, archived ones too. */
export const readFleet = prepared((sql) => sql.select().from(vehicles));
