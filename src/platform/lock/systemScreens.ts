let openScreens = 0;

/**
 * Wraps a call that shows one of the system's screens: the camera, a picker, the share sheet.
 * Android reports the app as left meanwhile, and the app lock must not take that for a real absence.
 */
export async function withSystemScreen<Result>(show: () => Promise<Result>): Promise<Result> {
  openScreens += 1;
  try {
    return await show();
  } finally {
    openScreens -= 1;
  }
}

export function isSystemScreenOpen(): boolean {
  return openScreens > 0;
}
