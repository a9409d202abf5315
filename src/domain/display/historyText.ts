import type { TFunction } from 'i18next';

import type { Change, HistoryPart, HistoryValue } from '../record/history';
import type { Formatter } from './formatter';
import { kindText } from './timeText';

function partText(part: HistoryPart, format: Formatter, t: TFunction): string {
  switch (part.kind) {
    case 'text':
      return part.text;
    case 'privateClient':
      return t('common.privateClient');
    case 'day':
      return format.day(part.day, 'numeric');
    case 'time':
      return part.nextDay
        ? t('history.nextDay', { time: format.time(part.moment) })
        : format.time(part.moment);
    case 'moment':
      return format.moment(part.moment);
    case 'minutes':
      return t('work.minutes', { minutes: part.minutes });
    case 'hours':
      return format.hours(part.minutes);
    case 'hoursKind':
      return kindText(part.name, t);
    case 'quantity':
      return format.quantity(part.milli);
    case 'money':
      return format.money(part.minor, part.currency);
    case 'rate':
      return format.rate(part.millionths);
    case 'ownCost':
      return t(part.isOwn ? 'field.ownCost' : 'exports.passedOn');
    case 'reading':
      return format.whole(part.reading);
    case 'distance':
      return format.distance(part.distance);
    case 'tripClass':
      return t(`common.tripClass.${part.tripClass}`);
    case 'image':
      return t('history.image');
  }
}

export function valueText(value: HistoryValue, format: Formatter, t: TFunction): string {
  return value.map((part) => partText(part, format, t)).join(' · ');
}

/** A change's old and new value. An order has each of its rows on a numbered line. */
export function changeTexts(change: Change, format: Formatter, t: TFunction): string[] {
  return [change.oldValue, change.newValue].map((value) =>
    change.field === 'order'
      ? value.map((part, index) => `${index + 1}. ${partText(part, format, t)}`).join('\n')
      : valueText(value, format, t),
  );
}

/** What a change is about, such as "Segment Yard → Site: Distance". */
export function changeTitle({ kind, entity, subject, field }: Change, t: TFunction): string {
  const what = t(`history.entity.${entity}`);
  const row = `${what} ${subject}`.trim();
  // Other rows are told apart by their values, and an image has none to show.
  const named = entity === 'photo' ? row : what;
  if (kind === 'add') return `${named} ${t('history.added')}`;
  // What leaves a vehicle is one of its segments.
  if (kind === 'remove' && entity === 'vehicle')
    return `${t('history.entity.segment')} ${subject}`.trim() + ` ${t('history.removed')}`;
  if (kind === 'remove') return `${named} ${t('history.removed')}`;
  if (kind === 'void') return `${what} ${t('history.voided')}`;
  if (kind === 'gap') return `${row}: ${t('history.gap')}`;
  if (field === 'row') return row;
  if (field === 'name' && entity !== 'material') return `${what} ${t('history.renamed')}`;
  return entity === 'record' ? t(`field.${field}`) : `${row}: ${t(`field.${field}`)}`;
}

/** The title of a change that stands under its segment's own line, which need not be named again. */
export function titleUnderSegment(change: Change, t: TFunction): string {
  const { kind, entity, field } = change;
  return kind === 'edit' && entity === 'segment' && field !== 'row'
    ? t(`field.${field}`)
    : changeTitle(change, t);
}
