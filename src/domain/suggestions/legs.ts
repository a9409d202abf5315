/** The suggested values of each leg, drawn from the legs before it, the model day and the history. */

import { byId, PRIVATE_CLIENT_ID } from '../directory';
import { convertDistance } from '../distance';
import { sameData } from '../equality';
import { endNear } from '../input/lastDigits';
import { isLockedOn } from '../record/protection';
import { startReading } from '../record/readings';
import { inUnitOf, isWayBack, knownWay, type Route, samePlace, usualDrive } from '../record/routes';
import { markOf, withMarks } from '../record/rows';
import { arrivedInPause } from '../record/timer';
import type { JobRecord, Segment } from '../record/types';
import { isBlank } from '../text';
import { departureOf, usualVehicle, vehicleOfRoute, vehicleOnTheRoad } from './departure';
import { placeOfJob, siteOf } from './jobPlace';
import { LEG_FIELDS, type LegField, placeInModel } from './marking';
import { type Memory, wayKey } from './memory';
import type { ModelDay } from './modelDay';

/** One-way streets make the two directions differ, so the one asked for wins. */
export function usualWay(draft: JobRecord, leg: Segment, { ways }: Memory): Route | undefined {
  const { there = [], back = [] } = ways[wayKey(draft, leg)] ?? {};
  return usualDrive(there) ?? usualDrive(back);
}

/** The last drive to this place for this client and project. "No client" may learn from any. */
function ownDrive(draft: JobRecord, leg: Segment, { job, ways }: Memory): Segment | undefined {
  const { clientId, projectId } = draft;
  const recent = job.recent.filter((record) => !projectId || record.projectId === projectId);
  const older = projectId ? [] : (ways[wayKey(draft, leg)]?.there ?? []);
  return [
    ...recent.flatMap(({ segments }) => segments),
    ...older.filter((drive) => [drive.clientId, PRIVATE_CLIENT_ID].includes(clientId)),
  ].find(
    ({ to, tripClass }) =>
      !isBlank(to) &&
      samePlace(to, leg.to) &&
      (tripClass !== 'private' || clientId === PRIVATE_CLIENT_ID),
  );
}

/** What a rule sees. `leg` has the values that the rules before it gave. */
interface Scene {
  draft: JobRecord;
  memory: Memory;
  day: ModelDay | null;
  leg: Segment;
  earlier: readonly Segment[];
  previous?: Segment;
  /** This leg in the model day, and the one before it there. */
  model?: Route;
  modelBefore?: Route;
}

function vehicleFor({
  memory: { road },
  day,
  leg,
  previous,
  model,
  modelBefore,
}: Scene): string | null {
  const goesOn = previous && (!model || model.vehicleId === modelBefore?.vehicleId);
  const own = model
    ? (!day?.isRepeat && vehicleOnTheRoad(road)) || vehicleOfRoute(model, road)
    : usualVehicle(road);
  const id = goesOn ? previous.vehicleId : own;
  // A typed reading cannot be converted.
  if (leg.odoEnd !== null && (byId(road.vehicles, id)?.unit ?? leg.unit) !== leg.unit)
    return leg.vehicleId;
  return isLockedOn(road.locks, id, road.date) ? null : id;
}

const isRound = ({ routes }: ModelDay): boolean =>
  samePlace(routes[0]?.from ?? '', routes.at(-1)?.to ?? '');

function startFor({
  draft,
  memory: { road },
  day,
  leg,
  previous,
  model,
  modelBefore,
}: Scene): string {
  if (model && day?.isRepeat && !(modelBefore && samePlace(modelBefore.to, model.from)))
    return model.from;
  if (previous) return previous.to;
  const { parkedAt } = road.odometers[leg.vehicleId ?? ''] ?? {};
  const { place } = departureOf(leg, road, (draft.stopRank !== null && parkedAt) || road.homePlace);
  if (!model || !day) return place;
  const places = [place, road.homePlace, isRound(day) ? model.from : ''];
  return places.find((start) => !isBlank(start) && !samePlace(start, model.to)) ?? '';
}

function destinationFor({ draft, memory, day, leg, earlier, model }: Scene): string {
  const { job } = memory;
  const [first] = earlier;
  const site = siteOf(draft, job);
  const closesRound = model && day && isRound(day) && model === day.routes.at(-1);
  const leadsBack =
    markOf(draft, leg.id, 'to') === 'back' ||
    (closesRound && first && !markOf(draft, first.id, 'from'));
  if (first && leadsBack) return first.from;
  if (model)
    return !day?.isRepeat && samePlace(model.to, job.client?.address ?? '') ? site : model.to;
  // On a tour the user has named the client as the place, so it needs no address.
  const called =
    draft.stopRank === null ? '' : placeOfJob({ ...draft, segments: [...earlier] }, memory);
  if (called && draft.clientId !== PRIVATE_CLIENT_ID)
    return first && !leg.arrival && samePlace(leg.from, called) ? '' : called;
  return [...earlier, leg].some(({ from }) => samePlace(from, site)) ? '' : site;
}

function distanceFor({ draft, memory, leg, earlier, model, modelBefore }: Scene): number | null {
  // A drive that is still under way counts for nothing yet.
  if (markOf(draft, leg.id, 'arrival') === 'open') return null;
  const isAsModel = model && samePlace(model.from, leg.from) && samePlace(model.to, leg.to);
  const mirrors =
    model &&
    modelBefore &&
    isWayBack(modelBefore, model) &&
    modelBefore.distance === model.distance;
  const way =
    (isAsModel && !mirrors ? model : knownWay(earlier, leg)) ??
    usualWay(draft, leg, memory) ??
    (isAsModel ? model : undefined);
  return (
    (way?.distance && convertDistance({ milli: way.distance, unit: way.unit }, leg.unit)) || null
  );
}

/** The leg or drive that a purpose or class is taken from. A way back goes with the way out. */
function sourceOf(name: 'purpose' | 'tripClass', scene: Scene): Route | undefined {
  const { draft, memory, leg, earlier, previous, model, modelBefore } = scene;
  const isAfterPause = !!previous && arrivedInPause(draft, previous);
  const leadsBack = !!previous && isWayBack(previous, leg);
  // A pause's drives say nothing about the job's, nor the job's about them.
  if (arrivedInPause(draft, leg)) return isAfterPause && leadsBack ? previous : undefined;
  // On a tour, a drive home within a record is an errand of its own.
  const leadsHome =
    draft.stopRank === null &&
    [earlier[0]?.from, memory.road.homePlace].some((place) => place && samePlace(place, leg.to));
  if (previous && (model ? model[name] === modelBefore?.[name] : leadsHome || leadsBack))
    return previous;
  if (model && samePlace(model.to, leg.to)) return model;
  // Without a client, one drive says nothing about a drive to another place.
  return ownDrive(draft, leg, memory) ?? (draft.clientId === PRIVATE_CLIENT_ID ? undefined : model);
}

/** Nothing says that such a drive is business, so its class is asked for unless it is known. */
const isClassInDoubt = ({ draft, leg }: Pick<Scene, 'draft' | 'leg'>): boolean =>
  draft.clientId === PRIVATE_CLIENT_ID || arrivedInPause(draft, leg);

const RULES: { [Name in LegField]: (scene: Scene) => Segment[Name] } = {
  vehicleId: vehicleFor,
  from: startFor,
  to: destinationFor,
  distance: distanceFor,
  odoStart: ({ leg, earlier, memory }) =>
    startReading(earlier, leg.vehicleId, departureOf(leg, memory.road).last),
  tripClass: (scene) =>
    sourceOf('tripClass', scene)?.tripClass ?? (isClassInDoubt(scene) ? 'private' : 'business'),
  purpose: (scene) => sourceOf('purpose', scene)?.purpose ?? '',
};

function suggestedLeg(scene: Scene): Segment {
  const {
    draft,
    memory: { road },
  } = scene;
  let { leg } = scene;
  const isUnmeasured =
    markOf(draft, leg.id, 'distance') && markOf(draft, leg.id, 'odoStart') && leg.odoEnd === null;
  for (const name of LEG_FIELDS) {
    if (markOf(draft, leg.id, name)) leg = { ...leg, [name]: RULES[name]({ ...scene, leg }) };
    if (name === 'vehicleId')
      leg = inUnitOf(
        leg,
        byId(road.vehicles, leg.vehicleId)?.unit ?? (isUnmeasured ? road.unit : leg.unit),
      );
  }
  if (markOf(draft, leg.id, 'odoEnd') === 'bare') leg = { ...leg, odoEnd: endNear(leg) };
  return sameData(leg, scene.leg) ? scene.leg : leg;
}

export function withSuggestedLegs(
  draft: JobRecord,
  day: ModelDay | null,
  memory: Memory,
): JobRecord {
  const earlier: Segment[] = [];
  let marked = draft;
  for (const stored of draft.segments) {
    const place = placeInModel(draft, 'segments', stored.id);
    const [model, modelBefore] = [day?.routes[place], day?.routes[place - 1]];
    const scene = {
      draft,
      memory,
      day,
      leg: stored,
      earlier,
      previous: earlier.at(-1),
      model,
      modelBefore,
    };
    const leg = suggestedLeg(scene);
    if (markOf(draft, leg.id, 'tripClass')) {
      const source = sourceOf('tripClass', { ...scene, leg });
      const isUnknown =
        !source ||
        (source === scene.previous && markOf(marked, scene.previous.id, 'tripClass') === 'open');
      const isOpen = isUnknown && isClassInDoubt(scene);
      marked = withMarks(marked, leg.id, ['tripClass'], isOpen ? 'open' : 'suggested');
    }
    earlier.push(leg);
  }
  return { ...marked, segments: earlier };
}
