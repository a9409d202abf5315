/** The phone app from top to bottom, with only the native modules faked. */
import { Buffer } from 'node:buffer';

import TimeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';

import { chooseNext, denyCamera, deviceFolder, drawOnPad, leavePendingPick } from './test/device';
import {
  find,
  installApp,
  newRecord,
  PATIENT,
  press,
  restartApp,
  see,
  settle,
  type,
} from './test/phoneApp';
import { scanForBytes } from './test/scanForBytes';
import { localMoment, namedZone } from './test/zones';

beforeEach(async () => {
  await installApp();
  await press('Get started');
});

async function addClient() {
  await press('Choose client');
  await press('Add client');
  await type('Client name', 'Müller Bau');
  await press('Save');
  await screen.findAllByRole('button', { name: /Müller Bau/ }, PATIENT);
}

async function addTime() {
  await press('Add time entry');
  await type('Start', '8');
  await type('End', '1230');
  await type('Break (min)', '30');
}

async function addSegment(distance: string) {
  await press('Add segment');
  await type('From', 'Yard');
  await type('To', 'Site');
  await type('Distance', distance);
  await press('Business', 'radio');
  await press('Customer visit');
  await press('Done');
}

/** Finalizes the open record, restarts the app and returns the record's row on Home. */
async function finalRow() {
  await press('Finalize');
  await find('Correct');
  await restartApp();
  return screen.findByTestId('record-row', {}, PATIENT);
}

/** What an image on screen holds, once it is decrypted. */
async function shownImage(label: string) {
  return waitFor(() => {
    const image = screen.getAllByLabelText(label).find(({ props }) => props.source);
    return Buffer.from(image!.props.source.uri.split(',')[1], 'base64').toString();
  }, PATIENT);
}

test('a trip is stored', async () => {
  await newRecord('Trip');
  await press('No client');
  await addSegment('12,5');
  expect(await finalRow()).toHaveTextContent(/Final.*12\.5 mi/);
});

test('the back button closes a sheet, then a correction, then the record', async () => {
  const handlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  const listening = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, handler) => {
      handlers.add(handler);
      return { remove: () => void handlers.delete(handler) };
    });
  // As on Android, the newest listener is asked first, until one takes the press.
  const back = async () => {
    await settle();
    await act(async () => void [...handlers].reverse().some((handler) => handler({} as never)));
    await settle();
  };
  await restartApp();
  await newRecord('Trip');
  await press('No client');
  await addSegment('12');
  await press('Add segment');
  await find('Done');
  await back();
  await press('Finalize');
  await press('Correct');
  await find('Save');
  await back();
  await find('Correct');
  await back();
  await waitFor(
    () => expect(screen.queryByRole('button', { name: 'Correct' })).toBeNull(),
    PATIENT,
  );
  expect(await screen.findByTestId('record-row', {}, PATIENT)).toHaveTextContent(/Final.*12 mi/);
  listening.mockRestore();
});

test('a combined record is stored', async () => {
  await newRecord('Combined');
  await addClient();
  await press('Trip', 'tab');
  await addSegment('8');
  await press('Work', 'tab');
  await addTime();
  expect(await finalRow()).toHaveTextContent(/Müller Bau.*Final.*4\.00 h.*8 mi/);
});

test('a work report keeps its photo and signature, and no file shows them', async () => {
  await newRecord('Work report');
  await addClient();
  await addTime();
  await press('Photos', 'tab');
  chooseNext({ name: 'Zebrafinch.jpg', pixels: [4000, 3000] });
  await press('Add photo');
  await press('Camera');
  await find('Photo 1');

  await press('Signature', 'tab');
  await press('Get signature');
  await type("Signer's name", 'Site manager');
  await press('Accept');
  await see('Please sign in the box.');
  act(() => drawOnPad(Buffer.from('Heron ink')));
  await press('Accept');
  await find('Sign again');

  expect(await finalRow()).toHaveTextContent(/Müller Bau.*Final.*4\.00 h/);
  fireEvent.press(await see('Müller Bau'));
  expect(await shownImage('Signature of Site manager')).toBe('Heron ink');
  expect(JSON.parse(await shownImage('Photo 1'))).toMatchObject({ pixels: [320, 240] });
  for (const secret of ['Zebrafinch', 'Heron ink', 'Site manager']) {
    expect(scanForBytes(deviceFolder(), secret)).toEqual([]);
  }
});

test('a denied camera leads to the system settings, and the gallery still works', async () => {
  await newRecord('Work report');
  await press('Photos', 'tab');
  denyCamera(true);
  await press('Add photo');
  await press('Camera');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  chooseNext({ name: 'wall.jpg', pixels: [400, 300] });
  await press('Gallery');
  await find('Photo 1');
});

test('a photo arrives even if the system ended the app behind the camera', async () => {
  await newRecord('Work report');
  await type('Work done', 'Gutter');
  await press('Photos', 'tab');
  await press('Add photo');
  await press('Camera');
  leavePendingPick({ name: 'wall.jpg', pixels: [400, 300] });
  await restartApp();
  fireEvent.press(await see('Gutter'));
  await press(/^Photos/, 'tab');
  await find('Photo 1');
});

test("the system's time picker sets a time, and a redraw does not reset it", async () => {
  // The phone has travelled, and its picker uses the new zone unless it is given one.
  const halfPastSeven = ({ timeZoneName = 'Asia/Tokyo' }: { timeZoneName?: string }) =>
    localMoment('2001-01-10 07:30', namedZone(timeZoneName)).at;
  let answerDialog = (_answer: object) => {};
  const openDialog = jest
    .spyOn(TimeDialog, 'open')
    .mockImplementation(() => new Promise((resolve) => (answerDialog = resolve)));
  await newRecord('Work report');
  await press('Add time entry');
  fireEvent.press((await screen.findAllByRole('button', { name: 'Pick a time' }, PATIENT))[0]);
  await settle();

  if (Platform.OS === 'android') {
    await type('End', '12');
    expect(openDialog).toHaveBeenCalledTimes(1);
    const timestamp = halfPastSeven(openDialog.mock.calls[0][0] as object);
    await act(async () => answerDialog({ action: 'timeSetAction', timestamp, utcOffset: 0 }));
  } else {
    const wheels = screen.getByTestId('clock-wheels');
    fireEvent(wheels, 'change', { nativeEvent: { timestamp: halfPastSeven(wheels.props) } });
    await press('Done');
    await type('End', '12');
  }
  await waitFor(() => expect(screen.getByTestId('net-hours')).toHaveTextContent('4.50 h'), PATIENT);
});
