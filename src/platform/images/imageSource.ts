import { reloadAppAsync } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { withSystemScreen } from '../lock/systemScreens';
import { namingFullDisk } from '../storage/fullDisk';
import { preferences } from '../storage/preferences';
import type { ImageSource, PickedImage, PickRequest, PickStatus } from './contract';
import { type ChosenFile, deliverInTurn } from './imagePreparation';
import { reencodeImage } from './reencodeImage';

const TARGET_PREFERENCE = 'image-pick-target';
const PICKER_FOLDER = 'ImagePicker';
/** Where the picker and the manipulator leave their copies. */
const PLAINTEXT_FOLDERS = [PICKER_FOLDER, 'ImageManipulator'];
/** At full quality the picker only copies the file, so that it is compressed once. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

type Copy = Pick<ImagePickerAsset, 'uri' | 'fileName' | 'fileSize' | 'mimeType'>;

let picksUnderWay = 0;
let isPickerOpen = false;

async function sweepPlaintext(): Promise<void> {
  // A pick that is still being worked through needs its files, and sweeps when it ends.
  if (picksUnderWay > 0) return;
  for (const name of PLAINTEXT_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

async function sweepingAfter<Result>(task: () => Promise<Result>): Promise<Result> {
  picksUnderWay += 1;
  try {
    return await task();
  } finally {
    picksUnderWay -= 1;
    await sweepPlaintext();
  }
}

function chosenFile({ uri, fileName, fileSize, mimeType }: Copy): ChosenFile {
  return {
    name: fileName ?? null,
    byteCount: fileSize ?? 0,
    prepare: () => reencodeImage(uri, mimeType ?? undefined),
  };
}

/** Each copy goes once it is received, so that a killed app leaves only what it still owes. */
function deliver(copies: Copy[], receive: (picked: PickedImage) => Promise<void>): Promise<void> {
  return deliverInTurn(copies.map(chosenFile), async (picked) => {
    await receive(picked);
    const copy = new File(copies[picked.index]!.uri);
    if (copy.exists) copy.delete();
  });
}

/** The camera app writes here itself, and leaves an empty file when it is cancelled. */
function copiesLeft(): Copy[] {
  const folder = new Directory(Paths.cache, PICKER_FOLDER);
  return (folder.exists ? folder.list() : []).flatMap(({ uri, size }) =>
    size ? { uri, fileSize: size } : [],
  );
}

/** Null when permission is denied. The gallery needs none. */
async function launch({ from, several }: PickRequest): Promise<ImagePickerResult | null> {
  if (from === 'gallery') {
    return launchImageLibraryAsync({ ...PICKER_OPTIONS, allowsMultipleSelection: several });
  }
  if (!(await requestCameraPermissionsAsync()).granted) return null;
  return launchCameraAsync(PICKER_OPTIONS).catch((error: { code?: string }) => {
    // Before Android 10 the camera goes on to ask for storage as well.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return null;
    throw error;
  });
}

export const imageSource: ImageSource = {
  pick: (request, receive) =>
    sweepingAfter(async (): Promise<PickStatus> => {
      await preferences.write(TARGET_PREFERENCE, request.target);
      isPickerOpen = true;
      const result = await withSystemScreen(() => namingFullDisk(() => launch(request))).finally(
        () => {
          isPickerOpen = false;
        },
      );
      if (!result) return 'denied';
      if (result.canceled) return 'cancelled';
      await deliver(result.assets, receive);
      return 'picked';
    }),

  recoverPick: (receive) =>
    sweepingAfter(async () => {
      const target = await preferences.read(TARGET_PREFERENCE);
      if (target === null) return;
      const result = await getPendingResultAsync();
      const pending = result && 'assets' in result ? result.assets : null;
      await deliver(pending ?? copiesLeft(), (picked) => receive(picked, target));
    }),

  isPickerOpen: () => isPickerOpen,

  async resetPicker(): Promise<void> {
    picksUnderWay = 0;
    isPickerOpen = false;
    await sweepPlaintext();
    // Until it is made anew, the native module answers every pick with "cancelled".
    await reloadAppAsync();
  },

  sweepPlaintext,

  openSystemSettings: () => Linking.openSettings(),
};
