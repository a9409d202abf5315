import { aRecord } from '../../../test/builders';
import { BLANK_ROWS } from './blankRows';
import { withImage } from './images';

it('keeps a receipt out of the photos when its expense has gone', () => {
  expect(withImage(aRecord(), BLANK_ROWS.attachments('image'), 'gone')).toMatchObject({
    expenses: [{ id: 'gone', receiptId: 'image' }],
    attachments: [{ id: 'image', kind: 'receipt' }],
  });
});
