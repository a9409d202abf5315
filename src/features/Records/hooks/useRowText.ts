import { useFormat } from '@/context/format';
import { useNames } from '@/context/useNames';
import { endText } from '@/domain/display/endText';
import { referencesText } from '@/domain/display/referencesText';
import { driveTimesText, entryTimesText, kindText } from '@/domain/display/timeText';
import { countedDistance } from '@/domain/distance';
import { containedVat, lineTotal } from '@/domain/money';
import { WORK } from '@/domain/record/hoursKinds';
import { routeLabel } from '@/domain/record/routes';
import { netMinutes, type Shift } from '@/domain/record/time';
import type { Expense, JobRecord, Material, Segment } from '@/domain/record/types';
import { isBlank, joined } from '@/domain/text';
import { useTranslation } from '@/i18n';

export interface RowLine {
  title: string;
  detail: string;
  amount: string;
}

interface RowText {
  segment(segment: Segment): RowLine;
  material(material: Material, currency: string, unreadQuantity?: string): RowLine;
  expense(expense: Expense, currency: string): RowLine;
  /** The complete time entries. A single one has no amount, since that is the total. */
  times(record: JobRecord): (RowLine & { id: string })[];
  shifts(shifts: readonly Shift[]): string;
  references(record: JobRecord): string;
}

/** Puts rows into words, the same on their tabs and in the report. */
export function useRowText(): RowText {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNames();
  const money = (minor: number | null, currency: string): string =>
    minor === null ? '' : format.money(minor, currency);
  const reading = (value: number | null): string => (value === null ? '…' : format.whole(value));

  return {
    segment: (segment) => {
      const { odoStart, odoEnd, tripClass } = segment;
      const distance = countedDistance(segment);
      return {
        title:
          tripClass === 'private' && isBlank(segment.to)
            ? t('trip.privateTrip')
            : routeLabel(segment) || t('trip.noPlaces'),
        detail: joined(
          driveTimesText(segment, format),
          t(`common.tripClass.${tripClass}`),
          segment.purpose,
          nameOf(segment.vehicleId),
          (odoStart ?? odoEnd) !== null && `${reading(odoStart)}–${reading(odoEnd)}`,
        ),
        amount: distance ? format.distance(distance) : '',
      };
    },
    material: (material, currency, unreadQuantity) => {
      const quantity =
        unreadQuantity ??
        `${material.quantity === null ? '…' : format.quantity(material.quantity)} ${material.unit}`.trim();
      return {
        title: material.name || t('field.name'),
        detail:
          material.unitPrice === null
            ? joined(quantity, t('money.noPrice'))
            : `${quantity} × ${money(material.unitPrice, currency)}`,
        amount: money(lineTotal(material, currency), currency),
      };
    },
    expense: (expense, currency) => ({
      title: expense.category || t('history.entity.expense'),
      detail: joined(
        expense.ownCost && t('field.ownCost'),
        !!expense.vatRate &&
          expense.amount !== null &&
          t('money.vatLine', {
            amount: money(containedVat(expense), currency),
            rate: format.rate(expense.vatRate),
          }),
      ),
      amount: money(expense.amount, currency),
    }),
    times: (record) =>
      record.times.flatMap((entry) => {
        const { id, kind, start, end, breakMin, length } = entry;
        const times = entryTimesText(entry, format);
        if (!times && length === null) return [];
        return {
          id,
          title: times || kindText(kind, t),
          detail: joined(
            !!times && kind !== WORK && kindText(kind, t),
            !!breakMin && t('work.breakOf', { minutes: breakMin }),
            end && endText(record.date, { start, end }, format, t),
          ),
          amount: record.times.length > 1 ? format.hours(netMinutes(record, entry) ?? 0) : '',
        };
      }),
    references: (record) => referencesText(record, t),
    shifts: (shifts) =>
      joined(
        ...shifts.flatMap(({ kind, start, end, breakMin, length }) => [
          (kind === WORK ? '' : `${kindText(kind, t)} `) +
            (start === null || end === null
              ? format.hours(length ?? 0)
              : `${format.clock(start)}–${format.clock(end)}`),
          !!breakMin && t('work.breakOf', { minutes: breakMin }),
        ]),
      ),
  };
}
