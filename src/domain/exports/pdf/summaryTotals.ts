/** The lines that close a summary. */

import { sumOf } from '../../arithmetic';
import { hundredthsOfHours } from '../../display/numbers';
import { kindText } from '../../display/timeText';
import { wasDriven } from '../../distance';
import { groupBy } from '../../grouping';
import { hoursBothWays } from '../cells';
import type { Wording } from '../context';
import type { CustomerCopy } from '../customerCopy';
import type { OwnCopy } from '../ownCopy';
import { namesKinds, type RecordsSum, sumAmounts, sumCopies } from '../sums';
import { type Content, markup } from './markup';
import type { SumLine } from './parts';

export function hoursLines(
  { minutes, kinds }: RecordsSum,
  { t, format }: Wording,
): (SumLine | false)[] {
  const parts = (namesKinds(kinds) ? kinds : []).map((sum) => ({
    label: kindText(sum.kind, t),
    value: hoursBothWays(sum.minutes, format),
    isPart: true,
  }));
  return [
    minutes > 0 && { label: t('common.hours'), value: hoursBothWays(minutes, format) },
    ...parts,
  ];
}

export function ownCostLines(copies: readonly OwnCopy[], { t, format }: Wording): SumLine[] {
  const spending = copies.filter(({ ownCosts }) => ownCosts.length > 0);
  return groupBy(spending, ({ currency }) => currency).map(([currency, own]) => ({
    label: t('exports.ownCostsApart'),
    value: format.money(sumAmounts(own.flatMap(({ ownCosts }) => ownCosts)), currency),
    isPart: true,
  }));
}

export function totalLines(copies: readonly CustomerCopy[], wording: Wording): (SumLine | false)[] {
  const { t, format } = wording;
  const all = sumCopies(copies);
  const { distance, money } = all;
  return [
    ...hoursLines(all, wording),
    wasDriven(distance) && { label: t('field.distance'), value: format.distanceSum(distance) },
    ...money.flatMap(({ currency, materials, expenses, rates }): (SumLine | false)[] => {
      const shown = (minor: number): string => format.money(minor, currency);
      const sum = (label: string, minor: number): SumLine => ({
        label: money.length > 1 ? t('exports.inCurrency', { label, currency }) : label,
        value: shown(minor),
      });
      return [
        materials !== null && sum(t('editor.section.materials'), materials),
        rates.length > 0 && sum(t('editor.section.expenses'), expenses),
        ...rates.map(({ rate, gross, vat }) => ({
          label: t('exports.atRate', {
            rate: format.rate(rate),
            net: shown(gross - vat),
            vat: shown(vat),
          }),
          value: shown(gross),
          isPart: true,
        })),
      ];
    }),
  ];
}

/** Says why the lines' decimal hours do not make their total, when they do not. */
export function roundingNote(
  lines: readonly { minutes?: number | null }[],
  { t }: Wording,
): Content {
  const minutes = lines.map((line) => line.minutes ?? 0);
  return (
    sumOf(minutes, hundredthsOfHours) !== hundredthsOfHours(sumOf(minutes, Number)) &&
    markup`<p class="note apart">${t('exports.rounding')}</p>`
  );
}
