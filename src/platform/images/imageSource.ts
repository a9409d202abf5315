import { Directory, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { withSystemScreen } from '../lock/systemScreens';
import { preferences } from '../storage/preferences';
import type { ImageSource, PickRequest, PickStatus } from './contract';
import { deliverInTurn, type ChosenFile } from './imagePreparation';
import { reencodeImage } from './reencodeImage';

const TARGET_PREFERENCE = 'image-pick-target';
/** Where the picker and the manipulator leave their copies. */
const PLAINTEXT_FOLDERS = ['ImagePicker', 'ImageManipulator'];
/** At full quality the picker only copies the file, so that it is compressed once. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

let picksUnderWay = 0;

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

function chosenFile({ uri, fileName, fileSize, mimeType }: ImagePickerAsset): ChosenFile {
  return {
    name: fileName ?? null,
    byteCount: fileSize ?? 0,
    prepare: () => reencodeImage(uri, mimeType ?? undefined),
  };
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
      const result = await withSystemScreen(() => launch(request));
      if (!result) return 'denied';
      if (result.canceled) return 'cancelled';
      await deliverInTurn(result.assets.map(chosenFile), receive);
      return 'picked';
    }),

  recoverPick: (receive) =>
    sweepingAfter(async () => {
      const target = await preferences.read(TARGET_PREFERENCE);
      const result = await getPendingResultAsync();
      if (target === null || !result || !('assets' in result) || !result.assets) return;
      await deliverInTurn(result.assets.map(chosenFile), (picked) => receive(picked, target));
    }),

  sweepPlaintext,

  openSystemSettings: () => Linking.openSettings(),
};
