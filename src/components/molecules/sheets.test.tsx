import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { device } from '../../../test/fakes/deviceState';
import { lowerKeyboard, raiseKeyboard, WINDOW_HEIGHT } from '../../../test/fakes/keyboard';
import { find, installApp, newRecord, PATIENT, press, settle, type } from '../../../test/phoneApp';
import { AboveKeyboard } from './AboveKeyboard';

const field = (label: string) => screen.findByLabelText(label, {}, PATIENT);

async function openPasswordSheet() {
  await press('Settings');
  await press('Backup & Restore');
  await press('Create backup');
}

beforeEach(async () => {
  await installApp();
  await press('Get started');
});

describe('a key is never undone', () => {
  test('in the backup password', async () => {
    await openPasswordSheet();
    await type('Password', 'a');
    expect(await field('Password')).toHaveDisplayValue('a');
    expect(device.undoneTexts).toEqual([]);
  });

  test("in a picker's search", async () => {
    await press('Settings');
    await press('Currency');
    await type('Search', 'ch');
    expect(await field('Search')).toHaveDisplayValue('ch');
    expect(device.undoneTexts).toEqual([]);
  });

  test('in a form, unless the text is refused', async () => {
    const tooLong = 'M'.repeat(5_000);
    await press('Clients');
    await press('Add client');
    await type('Client name', 'M');
    await type('Client name', tooLong);
    expect(await field('Client name')).toHaveDisplayValue('M');
    expect(device.undoneTexts).toEqual([tooLong]);
  });
});

test('a sheet that opens while the keyboard is up ends above it', async () => {
  await press('Clients');
  await act(async () => raiseKeyboard(280));
  await press('Add client');
  const frame = within(screen.UNSAFE_getAllByType(AboveKeyboard).at(-1)!).UNSAFE_getAllByType(
    'View' as never,
  )[0];
  const layout = { y: 0, height: WINDOW_HEIGHT };
  await act(async () => fireEvent(frame, 'layout', { nativeEvent: { layout }, persist() {} }));
  expect(frame).toHaveStyle({ paddingBottom: 280 });
  await act(async () => lowerKeyboard());
  expect(frame).toHaveStyle({ paddingBottom: 0 });
});

const canSwipe = () =>
  screen.UNSAFE_getAllByType('RNSScreen' as never).at(-1)!.props.gestureEnabled;

test('a stroke of a signature cannot swipe its screen away', async () => {
  await newRecord('Work report');
  await press('Choose client');
  await press(/^No client/);
  await press(/^Signature/, 'tab');
  await press('Get signature');
  await find('Accept');
  expect(canSwipe()).toBe(false);
});

test('a screen cannot be swiped away from under its sheet', async () => {
  await openPasswordSheet();
  expect(canSwipe()).toBe(false);
  await press('Cancel');
  await settle();
  expect(canSwipe()).toBe(Platform.OS === 'ios');
});

test('the keyboard corrects prose, and no name', async () => {
  await press('Clients');
  await press('Add client');
  expect(await field('Client name')).toHaveProp('autoCorrect', false);
  expect(await field('Contact note')).toHaveProp('autoCorrect', true);
});

test("the key above an iPhone's number pad speaks the app's language", async () => {
  await press('Settings');
  await press('Language');
  await press('Deutsch');
  await press(/^Standard/);
  const input = screen.UNSAFE_getAllByType('TextInput' as never).at(-1)!;
  expect(input.props).toMatchObject({
    inputMode: 'decimal',
    inputAccessoryViewButtonLabel: 'Fertig',
  });
});
