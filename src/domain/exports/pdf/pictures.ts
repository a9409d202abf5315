import { joined } from '../../text';
import type { Wording } from '../context';
import type { CopiedExpense, CustomerCopy } from '../customerCopy';
import { type Content, type Markup, markup } from './markup';
import { heading, whole } from './parts';

/** Data URIs by attachment id. An image that could not be read is missing. */
export type Images = ReadonlyMap<string, string>;

export interface Printing extends Wording {
  images: Images;
}

export function picture(id: string, caption: Content, { images, t }: Printing): Markup {
  const uri = images.get(id);
  const image = uri
    ? markup`<img src="${uri}" alt="">`
    : markup`<p class="alarm">${t('media.damaged')}</p>`;
  return markup`<figure>${image}<figcaption>${caption}</figcaption></figure>`;
}

/** Two to a row. A row is never split, and the first one keeps the heading with it. */
function gallery(title: string, look: string, figures: Markup[]): Markup[] {
  return figures.flatMap((first, index) =>
    index % 2 === 0
      ? whole([
          index === 0 && heading(title),
          markup`<div class="pair ${look}">${first}${figures[index + 1]}</div>`,
        ])
      : [],
  );
}

export function photoGallery({ photos }: CustomerCopy, printing: Printing): Markup[] {
  const { t } = printing;
  const figures = photos.map(({ id, caption }, index) =>
    picture(id, caption || t('media.photo', { number: index + 1 }), printing),
  );
  return gallery(t('editor.section.photos'), '', figures);
}

export function receiptGallery(
  expenses: readonly CopiedExpense[],
  currency: string,
  printing: Printing,
): Markup[] {
  const { t, format } = printing;
  const figures = expenses.flatMap(({ receiptId, category, amount }) =>
    receiptId
      ? picture(
          receiptId,
          joined(category, amount !== null && format.money(amount, currency)),
          printing,
        )
      : [],
  );
  return gallery(t('exports.receipts'), 'receipts', figures);
}
