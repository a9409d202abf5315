import { Directory } from 'expo-file-system';

import { imageSource } from '../images/imageSource';
import { inbox } from '../sharing/inbox';
import { outbox } from '../sharing/outbox';
import { isSystemScreenOpen } from './systemScreens';

const documentPicker = jest.requireActual('expo-document-picker');
const imagePicker = jest.requireActual('expo-image-picker');
const sharing = jest.requireActual('expo-sharing');

const file = { uri: 'file:///report.pdf', name: 'report.pdf', mime: 'application/pdf' };
const pick = (from: 'camera' | 'gallery') => () =>
  imageSource.pick({ from, several: false, target: '' }, async () => {});

const calls: [string, object, () => Promise<unknown>][] = [
  ['requestCameraPermissionsAsync', imagePicker, pick('camera')],
  ['launchCameraAsync', imagePicker, pick('camera')],
  ['launchImageLibraryAsync', imagePicker, pick('gallery')],
  ['getDocumentAsync', documentPicker, () => inbox.pick()],
  ['shareAsync', sharing, () => outbox.share(file)],
];
if (outbox.saveToFolder) {
  calls.push(['pickDirectoryAsync', Directory, () => outbox.saveToFolder!(file)]);
}

afterEach(() => jest.restoreAllMocks());

test.each(calls)(
  'the app lock knows of %s until it ends, even by failing',
  async (name, host, call) => {
    const seen: boolean[] = [];
    jest.spyOn(host as Record<string, () => Promise<void>>, name).mockImplementation(async () => {
      seen.push(isSystemScreenOpen());
      throw new Error('No activity');
    });
    await expect(call()).rejects.toThrow('No activity');
    expect([...seen, isSystemScreenOpen()]).toEqual([true, false]);
  },
);
