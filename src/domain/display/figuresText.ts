import type { TFunction } from 'i18next';

import { wasDriven } from '../distance';
import { DIFFERENCES, type Figures, PARTS } from '../logbook/figures';
import type { Formatter } from './formatter';

export const FIGURE_NAMES = [
  'first',
  'last',
  ...PARTS,
  'total',
  ...DIFFERENCES,
  'share',
  'recordedShare',
] as const;
export type FigureName = (typeof FIGURE_NAMES)[number];

export function figureLabel(name: FigureName, t: TFunction): string {
  if (name === 'business' || name === 'commute' || name === 'private')
    return t(`common.tripClass.${name}`);
  return t(name === 'total' ? 'common.total' : `logbook.figure.${name}`);
}

/** The same on screen and on paper. Empty for a figure that the period does not have. */
export function figureText(name: FigureName, figures: Figures, format: Formatter): string {
  const { odometer, share, isMeasured, total, unit } = figures;
  switch (name) {
    case 'first':
    case 'last':
      return odometer ? format.whole(odometer[name]) : '';
    case 'recordedEarlier':
    case 'overlapping':
    case 'beyondReadings':
      return odometer && wasDriven(odometer[name]) ? format.distanceSum(odometer[name]) : '';
    case 'share':
    case 'recordedShare':
      return share !== null && isMeasured === (name === 'share') ? format.rate(share) : '';
    default:
      if (name === 'notRecorded' && !odometer && !isMeasured) return '';
      return unit && !wasDriven(total)
        ? format.distance({ milli: 0, unit })
        : format.distanceSum(figures[name], total);
  }
}
