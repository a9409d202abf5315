import { startTranslations, translationIn } from '@/i18n';

import { anAttachment, aRecord, aSegment } from '../../../test/builders';
import { US } from '../../../test/zones';
import { changesBetween } from '../record/changes';
import { moveRow } from '../record/rows';
import { createFormatter } from './formatter';
import { changeTexts, changeTitle } from './historyText';

startTranslations('en');
const t = translationIn('en').t;
const directory = { clients: [], projects: [], vehicles: [] };

it('puts the rows of an order on numbered lines', () => {
  const segments = [aSegment({ from: 'A', to: 'B' }), aSegment({ from: 'B', to: 'A' })];
  const before = aRecord({ segments });
  const [order] = changesBetween(before, moveRow(before, 'segments', 0, 1), directory);
  expect(changeTexts(order, createFormatter(US, 'en', 'km'), t)).toEqual([
    '1. A → B\n2. B → A',
    '1. B → A\n2. A → B',
  ]);
});

it('names a removed photo by its caption, or else by its number', () => {
  const before = aRecord({ attachments: [anAttachment({ caption: 'Fuse box' }), anAttachment()] });
  const changes = changesBetween(before, { ...before, attachments: [] }, directory);
  expect(changes.map((change) => changeTitle(change, t))).toEqual([
    'Photo Fuse box removed',
    'Photo 2 removed',
  ]);
});
