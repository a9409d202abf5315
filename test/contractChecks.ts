/** Assertions that need no test runner, so that one suite runs in Jest and inside a page. */

export function expectSame(actual: unknown, expected: unknown) {
  const [got, wanted] = [JSON.stringify(actual), JSON.stringify(expected)];
  if (got !== wanted) throw new Error(`Expected ${wanted}, but got ${got}`);
}

export async function expectRefusal(attempt: Promise<unknown>, message: string) {
  const outcome = await attempt.then(() => 'no error', String);
  if (!outcome.includes(message)) throw new Error(`Expected "${message}", but got "${outcome}"`);
}
