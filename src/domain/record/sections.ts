import type { RecordType } from './types';

export type Section =
  'header' | 'trip' | 'work' | 'materials' | 'expenses' | 'photos' | 'signature';

export const SECTIONS: Record<RecordType, readonly Section[]> = {
  trip: ['header', 'trip', 'expenses', 'photos'],
  work: ['header', 'work', 'materials', 'expenses', 'photos', 'signature'],
  combined: ['header', 'trip', 'work', 'materials', 'expenses', 'photos', 'signature'],
};

export function hasSection(type: RecordType, section: Section): boolean {
  return SECTIONS[type].includes(section);
}
