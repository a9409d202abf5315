const openScreens = new Set<unknown>();

/**
 * Wraps a call that shows one of the system's screens: the camera, a picker, the share sheet.
 * Android reports the app as left meanwhile, and the app lock must not take that for a real absence.
 */
export async function withSystemScreen<Result>(show: () => Promise<Result>): Promise<Result> {
  openScreens.add(show);
  try {
    return await show();
  } finally {
    openScreens.delete(show);
  }
}

export function isSystemScreenOpen(): boolean {
  return openScreens.size > 0;
}

/** A screen that Android's last activity opened may never answer. */
export function forgetSystemScreens(): void {
  openScreens.clear();
}
