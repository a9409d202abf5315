const MOST_KEPT = 5_000;

/** Works each result out once. It starts afresh when it holds too many. */
export function remembering<Key, Result extends NonNullable<unknown>>(
  workOut: (key: Key) => Result,
): (key: Key) => Result {
  const known = new Map<Key, Result>();
  return (key) => {
    let result = known.get(key);
    if (result === undefined) {
      if (known.size === MOST_KEPT) known.clear();
      known.set(key, (result = workOut(key)));
    }
    return result;
  };
}
