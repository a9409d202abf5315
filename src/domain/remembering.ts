/** Works each result out once. It keeps them for as long as it is itself kept. */
export function remembering<Key, Result extends NonNullable<unknown>>(
  workOut: (key: Key) => Result,
): (key: Key) => Result {
  const known = new Map<Key, Result>();
  return (key) => {
    let result = known.get(key);
    if (result === undefined) known.set(key, (result = workOut(key)));
    return result;
  };
}
