/** What the history knows that bears on one draft. `services/memory` reads it. */

import type { Day } from '../days';
import { byId, type Client, type Directory, PRIVATE_CLIENT_ID, type Project } from '../directory';
import type { DistanceUnit } from '../distanceUnits';
import type { KnownMaterial } from '../habits';
import type { LastReading } from '../record/readings';
import type { Route } from '../record/routes';
import { markOf } from '../record/rows';
import type { JobRecord, Segment } from '../record/types';
import { fold, isBlank } from '../text';

export interface JobMemory {
  key: string;
  client: Client | null;
  projects: Project[];
  /** The latest final records of the client, and of a chosen project. Newest first. */
  recent: JobRecord[];
  /** The record that Repeat was tapped on. */
  source: JobRecord | null;
}

export interface Odometer {
  /** As the day began. */
  opening?: LastReading;
  /** A strict logbook holds every drive, so its vehicle stands where the last one ended. */
  parkedAt?: string;
  /** The highest reading that was noted on the day, without a drive. */
  noted?: { reading: number; createdAt: number };
  /** Where the first drive of a later day starts. */
  nextStart: number | null;
}

/** The driving around the draft's date. Drafts count here, since they moved the vehicle too. */
export interface RoadMemory extends Pick<Directory, 'vehicles' | 'locks'> {
  date: Day;
  defaultVehicleId: string | null;
  lastVehicleId: string | null;
  /** For segments without a vehicle. */
  unit: DistanceUnit;
  /** The home base, or else where the last day of driving began, unless that is a customer's. */
  homePlace: string;
  /** That day's segments in other records, as entered. */
  drives: (Segment & Pick<JobRecord, 'createdAt'>)[];
  /** Those of them that were entered before the draft. */
  earlierDrives: Segment[];
  odometers: Record<string, Odometer>;
}

export interface KnownDrive extends Segment {
  clientId: string | null;
}

export interface Memory {
  job: JobMemory;
  road: RoadMemory;
  /** By `wayKey`: the last final drives in each direction, newest first. */
  ways: Record<string, Record<'there' | 'back', KnownDrive[]>>;
  /** By `priceKey`. Null for a name that has never had a price. */
  prices: Record<string, KnownMaterial | null>;
}

/** The project that the user chose. One that was only suggested narrows no history. */
export function chosenProjectId(draft: JobRecord): string | null {
  return markOf(draft, draft.id, 'projectId') ? null : draft.projectId;
}

export function jobKey(draft: JobRecord): string {
  const { way } = draft.suggested;
  return [draft.clientId, chosenProjectId(draft), way?.name === 'repeat' && way.recordId].join();
}

export function wayKey({ clientId }: JobRecord, { from, to }: Pick<Route, 'from' | 'to'>): string {
  return JSON.stringify([fold(from), fold(to), clientId === PRIVATE_CLIENT_ID]);
}

/** Quoted, so that no name can be one of an object's own properties. */
export const priceKey = (name: string): string => JSON.stringify(fold(name));

export function isRoadFor({ date, segments }: JobRecord, road: RoadMemory): boolean {
  return (
    road.date === date &&
    segments.every(({ vehicleId }) => !vehicleId || byId(road.vehicles, vehicleId))
  );
}

export function isMemoryFor(draft: JobRecord, memory: Memory | undefined): memory is Memory {
  return !!memory && memory.job.key === jobKey(draft) && isRoadFor(draft, memory.road);
}

/** The rows whose way or price has not been looked up yet. */
export function notLookedUp(
  draft: JobRecord,
  { ways, prices }: Pick<Memory, 'ways' | 'prices'>,
): Pick<JobRecord, 'segments' | 'materials'> {
  return {
    segments: draft.segments.filter(
      (leg) => !isBlank(leg.from) && !isBlank(leg.to) && !ways[wayKey(draft, leg)],
    ),
    materials: draft.materials.filter(
      ({ id, name }) => markOf(draft, id, 'unitPrice') && prices[priceKey(name)] === undefined,
    ),
  };
}

export function knowsEnough(draft: JobRecord, memory: Memory | undefined): boolean {
  return (
    isMemoryFor(draft, memory) && Object.values(notLookedUp(draft, memory)).flat().length === 0
  );
}
