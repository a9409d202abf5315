import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { chooseNext } from '../../../test/device';
import { moveAppTo } from '../../../test/fakes/appState';
import { device } from '../../../test/fakes/deviceState';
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
} from '../../../test/phoneApp';

const realNow = Date.now;
let skippedMs = 0;
beforeEach(() => {
  skippedMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + skippedMs);
});

const lockScreen = () => screen.queryByTestId('lock-screen');
const lockSwitch = () => find('App lock', 'switch');
const expectSwitch = (checked: boolean) =>
  screen.findByRole('switch', { name: 'App lock', checked }, PATIENT);

function passAway(seconds: number) {
  if (Platform.OS === 'ios') moveAppTo('inactive');
  moveAppTo('background');
  skippedMs += seconds * 1000;
}

async function leaveFor(seconds: number) {
  act(() => passAway(seconds));
  act(() => moveAppTo('active'));
  await settle();
}

async function installLocked() {
  await installApp();
  await press('App lock', 'switch');
  await expectSwitch(true);
  await press('Get started');
  await find('New record');
  device.ownerPrompts = [];
  device.promptAnswer = 'cancel';
}

async function unlock() {
  device.promptAnswer = 'owner';
  await press('Unlock');
  await waitFor(() => expect(lockScreen()).toBeNull(), PATIENT);
  device.promptAnswer = 'cancel';
}

test('a lock chosen at first launch covers the next one until the owner answers', async () => {
  await installLocked();
  expect(lockScreen()).toBeNull();
  expect(device.isHiddenInSwitcher).toBe(true);

  await restartApp();
  await find('Unlock');
  await settle();
  expect(device.ownerPrompts).toEqual(['Unlock your records']);
  expect(screen.queryByRole('button', { name: 'New record' })).toBeNull();

  device.promptAnswer = 'fault';
  await press('Unlock');
  await settle();
  expect(lockScreen()).not.toBeNull();
  await unlock();
  await find('New record');
});

test('leaving hides the app, a minute away locks it, and an open form survives', async () => {
  await installLocked();
  await press('Add client');
  await type('Client name', 'Half-typed Mül');

  act(() => passAway(50));
  expect(lockScreen()).not.toBeNull();
  act(() => moveAppTo('active'));
  expect(lockScreen()).toBeNull();
  expect(device.ownerPrompts).toEqual([]);

  // A question lies outside the screens, and must be covered as well.
  await press('Cancel');
  await find('Keep editing');
  for (const seconds of [60, -3600]) {
    await leaveFor(seconds);
    expect(screen.getAllByRole('button')).toEqual([await find('Unlock')]);
    await unlock();
  }
  await press('Keep editing');
  expect(screen.getByLabelText('Client name')).toHaveDisplayValue('Half-typed Mül');
});

test('the camera does not lock the app, unless it was left open for long', async () => {
  await installLocked();
  await newRecord('Work report');
  await press('Photos', 'tab');
  const takePhoto = async (seconds: number) => {
    chooseNext({ name: 'wall.jpg', pixels: [400, 300] });
    device.duringPick = async () => {
      passAway(seconds);
      moveAppTo('active');
    };
    await press('Add photo');
    await press('Camera');
  };

  await takePhoto(10 * 60);
  await find('Photo 1');
  expect(device.ownerPrompts).toEqual([]);

  await takePhoto(15 * 60);
  await unlock();
  await find('Photo 2');
});

test('Settings switches the lock only for the owner, and only with a screen lock', async () => {
  await installApp();
  await press('Get started');
  await press('Settings');
  await leaveFor(3600);
  expect(lockScreen()).toBeNull();

  device.hasScreenLock = false;
  await press('App lock', 'switch');
  await see(/needs a screen lock/);
  expect(await lockSwitch()).not.toBeChecked();

  device.hasScreenLock = true;
  await press('App lock', 'switch');
  await expectSwitch(true);
  expect(lockScreen()).toBeNull();

  device.promptAnswer = 'cancel';
  await press('App lock', 'switch');
  await settle();
  expect(await lockSwitch()).toBeChecked();

  device.promptAnswer = 'owner';
  await press('App lock', 'switch');
  await expectSwitch(false);
  expect(device.isHiddenInSwitcher).toBe(false);
});

test('removing the screen lock does not lock the owner out', async () => {
  await installLocked();
  device.hasScreenLock = false;
  await restartApp();
  await see(/needs a screen lock/);
  await find('New record');
});
