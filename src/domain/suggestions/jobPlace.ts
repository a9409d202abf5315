import { byId } from '../directory';
import { samePlace } from '../record/routes';
import type { JobRecord } from '../record/types';
import { hasWork } from '../record/work';
import { isBlank } from '../text';
import type { JobMemory, Memory, RoadMemory } from './memory';

/** Where this job is done. */
export function siteOf(
  { projectId }: JobRecord,
  { client, projects }: Pick<JobMemory, 'client' | 'projects'>,
): string {
  return byId(projects, projectId)?.site || (client?.address ?? '');
}

/** The job's site or address, or else where the client's jobs were driven to, or else their name. */
export function placeOfJob(
  record: JobRecord,
  { job, road }: Pick<Memory, 'job'> & { road: Pick<RoadMemory, 'homePlace'> },
): string {
  // A job that began without a drive was left by its first one.
  const visited = [record, ...job.recent]
    .filter(hasWork)
    .map(
      ({ segments: [leg], times }) =>
        (times.some(({ start }) => start && leg?.departure && start.at < leg.departure.at)
          ? leg?.from
          : leg?.to) ?? '',
    )
    .find((place) => !isBlank(place) && !samePlace(place, road.homePlace));
  return siteOf(record, job) || visited || (job.client?.name ?? '');
}
