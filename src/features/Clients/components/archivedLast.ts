export function archivedLast<Entry extends { archived: boolean }>(
  entries: readonly Entry[],
): Entry[] {
  return [
    ...entries.filter(({ archived }) => !archived),
    ...entries.filter(({ archived }) => archived),
  ];
}
