/** Controls for the fake phone that the modules in `fakes/` make up. */
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import {
  blankDevice,
  device,
  deviceFolder,
  type DeviceRegion,
  type GalleryFile,
} from './fakes/deviceState';

export { deviceFolder };

/** A phone on which the app has never run. The files of the one before are deleted. */
export function freshDevice() {
  if (device.folder) rmSync(device.folder, { recursive: true, force: true });
  Object.assign(device, blankDevice());
}

/** Empties the secure store and leaves the files. */
export function loseKey() {
  device.secureStore.clear();
}

/** Makes every call to the secure store throw. */
export function breakSecureStore(on: boolean) {
  device.secureStoreBroken = on;
}

/** Makes writes fail. SQLite then rolls an open transaction back by itself, as it may on a phone. */
export function fillDisk(on: boolean) {
  device.diskFull = on;
}

/** A build whose expo-sqlite was configured without `useSQLCipher`. */
export function buildWithoutSqlCipher() {
  device.hasSqlCipher = false;
}

/** One of the Android phones on which expo-crypto appends zeros to decrypted data. */
export function padDecryptedData() {
  device.padsDecryptedData = true;
}

/** Separators and the clock follow the tag. Currency and measurement system are null unless given. */
export function setRegion(
  languageTag: string,
  reported: Partial<Omit<DeviceRegion, 'languageTag'>> = {},
) {
  device.region = { languageTag, currencyCode: null, measurementSystem: null, ...reported };
}

export function denyCamera(on: boolean) {
  device.cameraDenied = on;
}

/** What the user chooses when the camera or the gallery next opens. Otherwise they cancel. */
export function chooseNext(...chosen: GalleryFile[]) {
  device.nextPick = chosen;
}

/** What the user chooses when the document picker next opens. Otherwise they cancel. */
export function chooseDocumentNext(bytes: Uint8Array, name = 'chosen.mwbackup') {
  device.nextDocument = { name, content: bytes };
}

/** Android drops the app's activity and its window, and keeps the process. Restart the app next. */
export function destroyActivity() {
  device.activity += 1;
  device.isHiddenInSwitcher = false;
}

/** What Android holds for the app after ending it behind the picker. */
export function leavePendingPick(...chosen: GalleryFile[]) {
  device.pendingPick = chosen;
}

/** Signs on the pad that is on screen, which then reads as `png`. Call it inside `act`. */
export function drawOnPad(png: Uint8Array) {
  if (!device.drawOnPad) throw new Error('No signature pad is on screen.');
  device.drawOnPad(png);
}

/** What was handed to the share sheet, oldest first, as a receiver would read it now. */
export function sharedFiles() {
  return device.shared.map(({ uri, mimeType }) => {
    const path = fileURLToPath(uri);
    return { name: basename(path), mimeType, bytes: readFileSync(path) };
  });
}

/** The user chooses this folder when the folder picker next opens. Otherwise they cancel. */
export function chooseFolderNext() {
  device.nextFolder = join(deviceFolder(), 'chosen');
  mkdirSync(device.nextFolder, { recursive: true });
  return device.nextFolder;
}
