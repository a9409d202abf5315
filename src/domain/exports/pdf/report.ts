/** The single report as its customer gets it. */

import { wasDriven } from '../../distance';
import { REFERENCES } from '../../record/types';
import type { Wording } from '../context';
import { type CopiedSignature, type CustomerCopy, hasPrices } from '../customerCopy';
import { expensesTable, hoursTable, materialsTable } from './itemTables';
import { type Content, type Markup, markup } from './markup';
import { partyFacts, type Sheet } from './page';
import { flag, heading, mark, whole } from './parts';
import { photoGallery, picture, type Printing, receiptGallery } from './pictures';

/** A piece for each line, so that a signature can keep the last of a long text with it. */
function workDone({ workText }: CustomerCopy, { t }: Wording): Markup[] {
  if (workText === '') return [];
  const lines = workText.split('\n').map((line) => markup`<p class="prose">${line || ' '}</p>`);
  return [markup`<div class="lead">${heading(t('field.workText'))}</div>`, ...lines];
}

function signatureBlock(signature: CopiedSignature, printing: Printing): Markup {
  const { t, format } = printing;
  const when = t('exports.signedAt', { moment: format.moment(signature.signedAt) });
  const drawing = picture(
    signature.attachmentId,
    markup`<b>${signature.signerName}</b> · ${when}`,
    printing,
  );
  return markup`<div class="signature">${drawing}${mark(signature.isOutdated && t('common.badge.changed'))}</div>`;
}

function distanceLine({ distance }: CustomerCopy, { t, format }: Wording): Markup[] {
  const line = markup`<div class="line whole">${heading(t('exports.distanceDriven'))}<b>${format.distanceSum(distance)}</b></div>`;
  return wasDriven(distance) ? [line] : [];
}

function sections(copy: CustomerCopy, printing: Printing): Content {
  const { t } = printing;
  const { signature, expenses } = copy;
  // Prices that the signer did not see must not stand above the signature.
  const pricesFollow = hasPrices(copy) && !!signature?.hidPrices;
  const signed = [
    ...workDone(copy, printing),
    ...hoursTable(copy, printing),
    ...materialsTable(
      t('editor.section.materials'),
      hasPrices(copy) && !pricesFollow,
      copy,
      printing,
    ),
  ];
  const others = [
    ...distanceLine(copy, printing),
    ...(pricesFollow ? materialsTable(t('exports.prices'), true, copy, printing) : []),
    ...expensesTable(t('editor.section.expenses'), expenses, copy, printing),
    ...photoGallery(copy, printing),
    ...receiptGallery(expenses, copy.currency, printing),
  ];
  if (!signature) return [signed, others];
  return [
    signed.slice(0, -1),
    whole([signed.at(-1), signatureBlock(signature, printing)]),
    others.length > 0 &&
      whole([markup`<h2 class="beyond">${t('exports.beyondSignature')}</h2>`, others[0]]),
    others.slice(1),
  ];
}

export function reportSheet(copy: CustomerCopy, printing: Printing): Sheet {
  const { t, format } = printing;
  return {
    title: t(copy.isTrip ? 'exports.reportTitle.trip' : 'exports.reportTitle.work'),
    number: copy.number,
    dates: format.day(copy.date),
    facts: [
      ...partyFacts(copy.party, printing),
      ...REFERENCES.map((name) => ({ label: t(`field.${name}`), value: copy[name] })),
      {
        label: t('exports.column.corrected'),
        value: !!copy.correctedOn && format.day(copy.correctedOn, 'numeric'),
      },
    ],
    body: [
      flag(copy.isDraft && t('exports.draftFlag')),
      flag(!!copy.signature?.isOutdated && t('common.badge.changed')),
      sections(copy, printing),
    ],
  };
}
