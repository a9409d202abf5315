import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface DeviceRegion {
  languageTag: string;
  currencyCode: string | null;
  measurementSystem: 'metric' | 'us' | 'uk' | null;
}

/** A file in the gallery. It is an image if it has a size in pixels. */
export interface GalleryFile {
  name: string;
  pixels?: [width: number, height: number];
  byteCount?: number;
}

/** Everything that the fake native modules remember. */
export function blankDevice() {
  return {
    folder: null as string | null,
    secureStore: new Map<string, string>(),
    secureStoreBroken: false,
    preferences: new Map<string, string>(),
    diskFull: false,
    hasSqlCipher: true,
    padsDecryptedData: false,
    hasScreenLock: true,
    promptAnswer: 'owner' as 'owner' | 'cancel' | 'fault',
    ownerPrompts: [] as string[],
    isHiddenInSwitcher: false,
    /** What happens while the camera or the gallery is open. */
    duringPick: null as (() => Promise<void>) | null,
    /** Goes up when Android destroys the app's activity and leaves its process alive. */
    activity: 0,
    isPickerOpen: false,
    /** The keys that expo-screen-capture takes to be in force. */
    captureKeys: new Set<string>(),
    openDatabases: new Set<object>(),
    bytesCopiedOnMainThread: 0,
    cameraDenied: false,
    /** Texts that the app wrote over in their input, which moves the caret. */
    undoneTexts: [] as string[],
    wakeLocks: 0,
    nextPick: [] as GalleryFile[],
    pendingPick: [] as GalleryFile[],
    shared: [] as { uri: string; mimeType?: string }[],
    /** Its content is the bytes, or the URI of a file that is too large to hold. */
    nextDocument: null as { name: string; content: Uint8Array | string } | null,
    nextFolder: null as string | null,
    drawOnPad: null as ((png: Uint8Array) => void) | null,
    region: {
      languageTag: 'en-US',
      currencyCode: null,
      measurementSystem: null,
    } as DeviceRegion,
  };
}

// Kept on the global object, so that the device outlives an app restarted by resetting modules.
const holder = globalThis as { fakeDevice?: ReturnType<typeof blankDevice> };
export const device = (holder.fakeDevice ??= blankDevice());

/** The temporary folder that holds the app's `documents` and `cache`. */
export function deviceFolder() {
  return (device.folder ??= mkdtempSync(join(tmpdir(), 'mileage-device-')));
}
