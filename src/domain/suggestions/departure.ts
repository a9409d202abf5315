/** In which vehicle, where and at which reading a record's first drive most likely began. */

import type { Day } from '../days';
import { byId } from '../directory';
import { needsLongConfirmation } from '../distance';
import { type Gap, inChainOrder } from '../logbook/chain';
import type { LastReading } from '../record/readings';
import { type Route, samePlace } from '../record/routes';
import type { Segment } from '../record/types';
import { isBlank } from '../text';
import type { RoadMemory } from './memory';

const active = ({ vehicles }: RoadMemory, ...ids: (string | null | undefined)[]): string | null =>
  ids.find((id) => byId(vehicles, id)?.archived === false) ?? null;

/** The day's vehicle, until it is back where it began and the user is free to take another. */
export function vehicleOnTheRoad(road: RoadMemory): string | null {
  const [first, last] = [road.earlierDrives[0], road.earlierDrives.at(-1)];
  const isBack = [road.homePlace, first?.from].some(
    (place) => place && samePlace(place, last?.to ?? ''),
  );
  return isBack ? null : active(road, last?.vehicleId);
}

export function usualVehicle(road: RoadMemory): string | null {
  return vehicleOnTheRoad(road) ?? active(road, road.defaultVehicleId, road.lastVehicleId);
}

/** A remembered route keeps its vehicle. Without one it takes the default, like a new trip. */
export function vehicleOfRoute({ vehicleId }: Route, road: RoadMemory): string | null {
  return vehicleId
    ? (active(road, vehicleId) ?? usualVehicle(road))
    : active(road, road.defaultVehicleId);
}

export interface Departure {
  place: string;
  last?: LastReading;
}

interface DayGap extends Gap {
  place: string;
  /** The next drive starts somewhere else, so one is plainly missing. */
  lacksDrive: boolean;
}

function gapsIn(drives: readonly Segment[], opening: Departure, date: Day): DayGap[] {
  const gaps: DayGap[] = [];
  let { place } = opening;
  let expected = opening.last?.isCurrent ? opening.last.reading : null;
  for (const { segment } of inChainOrder(drives.map((segment) => ({ date, segment })))) {
    const found = segment.odoStart;
    if (expected !== null && found !== null && found > expected)
      gaps.push({
        expected,
        found,
        place,
        lacksDrive: !isBlank(place) && !samePlace(place, segment.from),
      });
    [place, expected] = [segment.to, segment.odoEnd];
  }
  return gaps;
}

/** After the day's last drive, unless this one belongs into a gap before it. */
export function departureOf(
  leg: Pick<Segment, 'vehicleId' | 'odoEnd' | 'departure'> & Partial<Pick<Segment, 'arrival'>>,
  road: RoadMemory,
  dayStart = road.homePlace,
): Departure {
  const { vehicleId, odoEnd, departure } = leg;
  const drivenAt = (leg.arrival ?? departure)?.at ?? Infinity;
  const isLater = (drive: Segment): boolean =>
    ((drive.arrival ?? drive.departure)?.at ?? 0) > drivenAt;
  const { opening, noted, nextStart } = road.odometers[vehicleId ?? ''] ?? {};
  const drives = road.drives.filter(
    (drive) =>
      vehicleId &&
      drive.vehicleId === vehicleId &&
      !isLater(drive) &&
      !needsLongConfirmation(drive),
  );
  const readings = drives.flatMap((drive) => drive.odoEnd ?? drive.odoStart ?? []);
  // A drive that ends at or below a noted reading came before it.
  const stated = noted && (odoEnd ?? Infinity) > noted.reading ? noted : undefined;
  if (stated) readings.push(stated.reading);
  const reading = readings.length > 0 ? Math.max(...readings) : opening?.reading;

  const gaps = gapsIn(drives, { place: dayStart, last: opening }, road.date);
  const isLatest = departure && drives.every((drive) => (drive.departure?.at ?? 0) <= departure.at);
  const gap =
    gaps.find(({ expected, found }) => odoEnd !== null && odoEnd > expected && odoEnd <= found) ??
    gaps.find(
      ({ lacksDrive }) =>
        nextStart === reading || (lacksDrive && !isLatest && (odoEnd ?? 0) <= (reading ?? 0)),
    );
  if (gap) return { place: gap.place, last: { reading: gap.expected, isCurrent: true } };

  const moved = road.earlierDrives.filter((drive) => [vehicleId, null].includes(drive.vehicleId));
  const isRead = drives.length > 0 ? drives.at(-1)?.odoEnd !== null : !!opening?.isCurrent;
  const isNoted = !!stated && drives.every(({ createdAt }) => createdAt <= stated.createdAt);
  const isCurrent = isRead || isNoted;
  return {
    place: moved.at(-1)?.to || dayStart,
    last: reading === undefined ? undefined : { reading, isCurrent },
  };
}
