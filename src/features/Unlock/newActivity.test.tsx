/** Android mounts the app again in a living process: behind the camera, or for a new font size. */
import { render, screen, waitFor } from '@testing-library/react-native';

import { isSystemScreenOpen } from '@/platform/lock/systemScreens';

import App from '../../../App';
import { chooseNext, destroyActivity, deviceFolder } from '../../../test/device';
import { device } from '../../../test/fakes/deviceState';
import {
  find,
  installApp,
  newRecord,
  PATIENT,
  press,
  restartApp,
  settle,
  type,
} from '../../../test/phoneApp';
import { scanForBytes } from '../../../test/scanForBytes';

async function takePhoto(name: string) {
  chooseNext({ name, pixels: [400, 300] });
  await press(/^Photos/, 'tab');
  await press('Add photo');
  await press('Camera');
}

test('the photo arrives, no plaintext stays, and the camera opens again', async () => {
  await installApp();
  await press('Get started');
  await newRecord('Work report');
  await type('Work done', 'Gutter');
  device.duringPick = async () => destroyActivity();
  await takePhoto('wall.jpg');
  await restartApp();
  device.duringPick = null;

  await press(/Gutter/);
  expect(isSystemScreenOpen()).toBe(false);
  expect(scanForBytes(deviceFolder(), 'wall.jpg')).toEqual([]);
  await takePhoto('roof.jpg');
  await find('Photo 2');
});

test('the new window is hidden in the app switcher too', async () => {
  await installApp();
  await press('App lock', 'switch');
  await settle();
  await press('Get started');
  await waitFor(() => expect(device.isHiddenInSwitcher).toBe(true), PATIENT);
  destroyActivity();
  await restartApp();
  await find('New record');
  expect(device.isHiddenInSwitcher).toBe(true);
});

test('one connection stays open, however quickly the app is mounted again', async () => {
  await installApp();
  await press('Get started');
  await find('New record');
  screen.unmount();
  render(<App />).unmount();
  render(<App />);
  await find('New record');
  expect(device.openDatabases.size).toBe(1);
});
