/** The table behind the project summary: a line for each record. */

import { sumOf } from '../arithmetic';
import { entryTimesText, kindText } from '../display/timeText';
import { type Distance, inUnit, unitFor } from '../distance';
import type { DistanceUnit } from '../distanceUnits';
import { addKindSums, type KindSum } from '../record/hoursKinds';
import { headlineOf } from '../record/lifecycle';
import { joined } from '../text';
import {
  type Column,
  distanceCell,
  hoursCell,
  lengthCell,
  moneyCell,
  oneUnitColumn,
  wholeCell,
} from './cells';
import type { ExportContext, Wording } from './context';
import { copyColumns, type OfCopy, signedCell } from './copyColumns';
import { type CustomerCopy, hasPrices } from './customerCopy';
import type { OwnCopy } from './ownCopy';
import { namesKinds, sumAmounts, sumKinds, sumMinutes } from './sums';

export interface ProjectLine<Copy = CustomerCopy> extends OfCopy<Copy> {
  minutes: number;
  kinds: KindSum[];
  distance: Distance;
}

/** `unit` is for a sum of kilometres and miles together. */
export function projectLines<Copy extends CustomerCopy>(
  copies: readonly Copy[],
  unit: DistanceUnit,
): ProjectLine<Copy>[] {
  return copies.map((copy) => ({
    copy,
    minutes: sumMinutes(copy.times),
    kinds: sumKinds(copy.times),
    distance: inUnit(copy.distance, unitFor(copy.distance, unit)),
  }));
}

type ProjectColumnName = 'minutes' | 'hours' | 'distance' | 'unit' | 'materials' | 'expenses';

export function projectColumns({ t }: Wording): Record<ProjectColumnName, Column<ProjectLine>> {
  return {
    minutes: { title: t('common.minutes'), cell: ({ minutes }) => wholeCell(minutes) },
    hours: { title: t('common.hours'), cell: ({ minutes }) => hoursCell(minutes) },
    distance: { title: t('field.distance'), cell: ({ distance }) => distanceCell(distance) },
    unit: { title: t('field.unit'), cell: ({ distance }) => distance.unit },
    materials: {
      title: t('editor.section.materials'),
      // Material without a price is not free.
      cell: ({ copy }) =>
        copy.materials.length > 0 && !hasPrices(copy)
          ? ''
          : moneyCell(sumAmounts(copy.materials), copy.currency),
    },
    expenses: {
      title: t('editor.section.expenses'),
      cell: ({ copy }) => moneyCell(sumAmounts(copy.expenses), copy.currency),
    },
  };
}

function kindColumns(kind: string, { t }: Wording): Column<ProjectLine>[] {
  // The column's kind comes first, so that other spellings of it are added to it.
  const minutes = ({ kinds }: ProjectLine): number =>
    addKindSums([{ kind, minutes: 0 }, ...kinds]).find((sum) => sum.kind === kind)?.minutes ?? 0;
  const name = kindText(kind, t);
  return [
    { title: `${t('common.minutes')}: ${name}`, cell: (line) => wholeCell(minutes(line)) },
    { title: `${t('common.hours')}: ${name}`, cell: (line) => hoursCell(minutes(line)) },
  ];
}

/** Two for each kind of hours. Their number varies, so they stand last. */
export function kindsCsvColumns(
  used: readonly { kind: string }[],
  wording: Wording,
): Column<ProjectLine>[] {
  const kinds = namesKinds(used) ? addKindSums(used.map(({ kind }) => ({ kind, minutes: 1 }))) : [];
  return kinds.flatMap(({ kind }) => kindColumns(kind, wording));
}

export function projectCsvColumns<Copy extends CustomerCopy>(
  wording: ExportContext,
  describe = (copy: Copy): string => copy.workText,
): Column<ProjectLine<Copy>>[] {
  const { t, format } = wording;
  const { date, client, project, currency, status, number, references } = copyColumns(wording);
  return [
    date,
    client,
    project,
    { title: t('exports.column.description'), cell: ({ copy }) => describe(copy) },
    ...Object.values(projectColumns(wording)),
    currency,
    status,
    number,
    ...references,
    {
      title: t('exports.column.times'),
      cell: ({ copy }) => joined(...copy.times.map((time) => entryTimesText(time, format))),
    },
    {
      title: t('field.breakMin'),
      cell: ({ copy }) => wholeCell(sumOf(copy.times, (time) => time.breakMin)),
    },
    { title: t('exports.column.length'), cell: ({ minutes }) => lengthCell(minutes) },
    {
      title: t('exports.column.signed'),
      cell: ({ copy }) => signedCell(copy.signature, hasPrices(copy), wording),
    },
    oneUnitColumn(t('field.distance'), wording.unit, ({ distance }) => distance),
  ];
}

export function ownProjectCsvColumns(wording: ExportContext): Column<ProjectLine<OwnCopy>>[] {
  return [
    ...projectCsvColumns<OwnCopy>(wording, (copy) => copy.workText || headlineOf(copy)),
    {
      title: wording.t('field.ownCost'),
      cell: ({ copy }) => moneyCell(sumAmounts(copy.ownCosts), copy.currency),
    },
  ];
}
