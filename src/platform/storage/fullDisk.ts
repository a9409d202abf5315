import { Paths } from 'expo-file-system';

/** A phone keeps some room for itself, so it refuses a write before the last byte is taken. */
const NO_ROOM_BYTES = 64 * 2 ** 20;

/**
 * Runs a native write. iOS words a full disk only in the user's language, so when the write fails,
 * the free space says why. It is read at once, before any cleaning up makes room.
 */
export async function namingFullDisk<Result>(
  write: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (cause) {
    throw Paths.availableDiskSpace < NO_ROOM_BYTES ? new Error('ENOSPC', { cause }) : cause;
  }
}
