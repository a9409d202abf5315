import { addDraft, aRecord, freshWorkspace } from '../../test/workspace';
import { insertRows, updateRow } from './rowWrites';
import { expenses } from './schema';

it('writes any number of rows, with their defaults, and a null as null', async () => {
  const workspace = await freshWorkspace();
  const { id: recordId } = await addDraft(workspace, aRecord());
  const rows = Array.from({ length: 23 }, (_, seq) => ({
    id: `row ${seq}`,
    recordId,
    seq,
    ownCost: [true, false, null][seq % 3],
  }));
  const stored = await workspace.db.write(async (sql) => {
    await insertRows(sql, expenses, rows);
    await updateRow(sql, expenses, 'row 0', { ownCost: null, category: 'Fuel' });
    return sql.select().from(expenses).orderBy(expenses.seq);
  });
  expect(stored).toMatchObject([
    { ownCost: null, category: 'Fuel' },
    ...rows.slice(1).map((row) => ({ ...row, category: '', vatRate: null })),
  ]);
});
