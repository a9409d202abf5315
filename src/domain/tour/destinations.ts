/** Where a drive may have ended, the likeliest first. */

import { activeClients, type Directory } from '../directory';
import { groupBy } from '../grouping';
import type { Whereabouts } from '../habits';
import { samePlace } from '../record/routes';
import { fold, joined } from '../text';
import type { TourFacts } from './state';
import type { Destination } from './steps';

export interface KnownDestination {
  at: Destination;
  name: string;
  address: string;
}

const LIKELY = { jobs: 4, places: 2 };

export function destinationsFrom(
  here: string,
  { stop, timed, homePlace }: TourFacts,
  { clients, projects }: Directory,
  { clientIds, places, routes }: Whereabouts,
): KnownDestination[] {
  const onward = new Set(
    routes.filter(({ from }) => samePlace(from, here)).map(({ to }) => fold(to)),
  );
  const recency = new Map(clientIds.map((id, index) => [id, index]));
  const ownJob = timed?.id === stop?.id ? timed?.clientId : null;
  const odds = (place: string): number =>
    samePlace(place, here) ? -1 : Number(onward.has(fold(place)));
  const sites = new Map(
    groupBy(
      projects.filter(({ site, archived }) => site && !archived),
      ({ clientId }) => clientId,
    ),
  );

  const jobs = activeClients(clients)
    .flatMap(({ id: clientId, name, address }) => [
      ...(sites.get(clientId) ?? []).map((project) => ({
        at: { kind: 'client' as const, clientId, projectId: project.id },
        name: joined(name, project.name),
        address: project.site,
      })),
      { at: { kind: 'client' as const, clientId }, name, address },
    ])
    .map((job) => ({
      job,
      odds:
        job.at.clientId === ownJob && !samePlace(job.address || job.name, here)
          ? 2
          : odds(job.address || job.name),
      age: recency.get(job.at.clientId) ?? recency.size,
    }))
    .sort((a, b) => b.odds - a.odds || a.age - b.age)
    .map(({ job }) => job);

  const taken = new Set(
    [
      homePlace,
      ...clients.flatMap(({ name, address }) => [name, address]),
      ...projects.map(({ site }) => site),
    ].map(fold),
  );
  const others = places
    .filter(({ key }) => !taken.has(key))
    .sort((a, b) => odds(b.text) - odds(a.text))
    .map(({ text }): KnownDestination => ({
      at: { kind: 'place', place: text },
      name: text,
      address: '',
    }));
  // In the middle of a job, the way home either ends it or is for parts.
  const waysHome: Destination[] = [{ kind: 'home' }];
  if (timed && timed.id === stop?.id) waysHome.push({ kind: 'place', place: homePlace });
  const home = homePlace ? waysHome.map((at) => ({ at, name: homePlace, address: '' })) : [];
  return [
    ...jobs.slice(0, LIKELY.jobs),
    ...others.slice(0, LIKELY.places),
    ...home,
    ...others.slice(LIKELY.places),
    ...jobs.slice(LIKELY.jobs),
  ];
}
