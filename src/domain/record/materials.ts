import { MILLI } from '../arithmetic';
import { byId } from '../directory';
import { LIMITS } from '../limits';
import { fold } from '../text';
import { addRow, patchRow } from './rows';
import type { JobRecord, Material } from './types';

export type Article = Pick<Material, 'name' | 'unit' | 'unitPrice'>;
export type Step = 1 | -1;

/** Whether a step would leave nothing, or turn a use into a return. */
export function reachesZero(quantity: number, step: Step): boolean {
  return Math.sign(quantity + step * MILLI) !== Math.sign(quantity);
}

export function withQuantityStepped(record: JobRecord, rowId: string, step: Step): JobRecord {
  const before = byId(record.materials, rowId)?.quantity;
  if (!before || reachesZero(before, step)) return record;
  const quantity = before + step * MILLI;
  return Math.abs(quantity) > LIMITS.quantity * MILLI
    ? record
    : patchRow(record, 'materials', rowId, { quantity });
}

const articleKey = ({ name, unit }: Article): string => `${fold(name)}\n${fold(unit)}`;

/** Finds the row that counts an article, at whatever price it has on this job. Returns stay apart. */
export function rowFinder(
  materials: readonly Material[],
): (article: Article) => Material | undefined {
  const used = materials.filter(({ quantity }) => (quantity ?? 0) > 0);
  const rows = new Map(used.map((row) => [articleKey(row), row]));
  return (article) => rows.get(articleKey(article));
}

/** Raises the article's quantity by one, or else gives it a row. */
export function withOneMore(record: JobRecord, newRowId: string, article: Article): JobRecord {
  const row = rowFinder(record.materials)(article);
  return row
    ? withQuantityStepped(record, row.id, 1)
    : addRow(record, 'materials', { id: newRowId, quantity: MILLI, ...article });
}
