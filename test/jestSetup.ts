import 'react-native-gesture-handler/jestSetup';

import { freshDevice } from './device';
import { device } from './fakes/deviceState';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/AppState/AppState', () => jest.requireActual('./fakes/appState'));

jest.mock('react-native/Libraries/Components/TextInput/TextInput', () =>
  jest.requireActual('./fakes/textInput'),
);

// Nothing has a size without a screen, and FlashList draws only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = () => ({ x: 0, y: 0, width: 360, height: 2000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: viewport,
    measureFirstChildLayout: viewport,
    measureItemLayout: () => ({ ...viewport(), height: 80 }),
  };
});

// Android's date and time dialogs. They are dismissed at once, unless a test answers them through
// `@react-native-community/datetimepicker/jest`.
const dismissedDialog = {
  open: async () => ({ action: 'dismissedAction' }),
  dismiss: async () => true,
};
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({
    __esModule: true,
    default: dismissedDialog,
  }));
}

// A reload makes the native modules anew.
globalThis.expo.reloadAppAsync = async () => void (device.isPickerOpen = false);

// Ending an app ends its timers, such as the one that drops decrypted images from memory.
const timers: ReturnType<typeof setTimeout>[] = [];
const startTimer = setTimeout;
globalThis.setTimeout = ((...args: Parameters<typeof setTimeout>) => {
  timers.push(startTimer(...args));
  return timers.at(-1);
}) as typeof setTimeout;
afterAll(async () => {
  // The last queries are answered first, since each may start one more.
  await new Promise((resolve) => startTimer(resolve, 100));
  timers.forEach(clearTimeout);
});

afterAll(freshDevice);
