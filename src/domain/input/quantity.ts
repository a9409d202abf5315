import { patchRow, unreadKey } from '../record/rows';
import type { JobRecord, Material } from '../record/types';
import type { Region } from '../region';
import { fold, isBlank } from '../text';
import { quantityKind, type ValueKind } from './kinds';
import { plainInput, unreadable } from './reading';

/** Each list spells one unit, as `spelling` leaves it. */
const KNOWN_UNITS = [
  'stk stck st stuck stueck pcs pc piece pieces ea',
  'm lfm meter meters metre metres',
  'm2 qm sqm',
  'm3 cbm',
  'cm',
  'mm',
  'kg kilo',
  'g',
  't',
  'l ltr liter liters litre litres',
  'ml',
  'pck pack packs packung packungen',
  'ft foot feet',
  'h std hr hrs',
].map((spellings) => spellings.split(' '));

const NUMBER_THEN_WORD = /^([-+\d., '/]*\d) ?([^\d., '/^-].*)$/;

const spelling = (unit: string): string => fold(unit).replace(/[.^]/g, '');

/** A quantity that may be typed with its row's unit. */
export function quantityKindIn(unit: string): ValueKind {
  const own = spelling(unit);
  return {
    ...quantityKind,
    read: (text, region) => {
      const [, number, word] = NUMBER_THEN_WORD.exec(plainInput(text)) ?? [];
      if (!number || !word) return quantityKind.read(text, region);
      const typed = spelling(word);
      const known = KNOWN_UNITS.find((spellings) => spellings.includes(typed));
      if (typed === own || known?.includes(own)) return quantityKind.read(number, region);
      if (!known) return quantityKind.read(text, region);
      return isBlank(unit) ? unreadable('unitMissing') : unreadable('wrongUnit', { unit });
    },
  };
}

/** Sets a material's unit, and takes a quantity that was refused only for want of that unit. */
export function withUnit(
  record: JobRecord,
  rowId: string,
  values: Partial<Material> & Pick<Material, 'unit'>,
  region: Region,
): JobRecord {
  const refused = record.unread[unreadKey(rowId, 'quantity')] ?? '';
  const quantity = quantityKindIn(values.unit).read(refused, region).value;
  return patchRow(record, 'materials', rowId, quantity === null ? values : { ...values, quantity });
}
