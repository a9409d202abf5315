import { byId } from '../directory';
import type { KnownCategory } from '../habits';
import { fold } from '../text';
import { patchRow } from './rows';
import type { Expense, JobRecord } from './types';

/** Fuel and meals in both languages, also in "Lunch with Tom". */
const CONSUMED =
  /\b(fuel|petrol|gasoline|diesel|meals?|food|breakfast|lunch|dinner|snacks?|coffee|tanken|kraftstoff|benzin|sprit|verpflegung|essen|mittag(essen)?|abendessen|fruhstuck|imbiss|kaffee)\b/;
/** Only as the whole category: tool hire or a gas bottle is for the job. */
const OWN_ALONE = /^(gas|tools?|werkzeuge?)$/;

/** A category's last choice: in this record, or else in an earlier one. */
function isUsuallyOwn(
  category: string,
  others: readonly Expense[],
  known: readonly KnownCategory[],
): boolean {
  const key = fold(category);
  const last =
    others.filter((row) => fold(row.category) === key).at(-1) ??
    known.find((entry) => entry.key === key);
  return key !== '' && (last?.ownCost ?? (CONSUMED.test(key) || OWN_ALONE.test(key)));
}

/** "Own cost" follows the category, unless the user has set it against the earlier one's. */
export function withCategory(
  record: JobRecord,
  id: string,
  category: string,
  known: readonly KnownCategory[],
): JobRecord {
  const expense = byId(record.expenses, id);
  if (!expense) return record;
  const others = record.expenses.filter((row) => row !== expense);
  const isChosen = expense.ownCost !== isUsuallyOwn(expense.category, others, known);
  // Rewording an own cost that has its amount must not put it on the client's report.
  const stays = isChosen || (expense.ownCost && expense.amount !== null);
  const ownCost = stays ? expense.ownCost : isUsuallyOwn(category, others, known);
  return patchRow(record, 'expenses', id, { category, ownCost });
}
