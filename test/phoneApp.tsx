/** Drives the real App under a phone preset, as its user would. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../App';
import { freshDevice } from './device';

/** The first render also compiles the libraries, and the machine may be busy. */
export const PATIENT = { timeout: 30_000 };
jest.setTimeout(300_000);

// The database answers when it likes, so React is left to schedule its updates as on a phone.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

export const find = (name: string | RegExp, role = 'button') =>
  screen.findByRole(role, { name }, PATIENT);
export const see = (text: string | RegExp) => screen.findByText(text, {}, PATIENT);
export const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 50)));

export async function press(name: string | RegExp, role = 'button') {
  const control = await find(name, role);
  await act(async () => fireEvent.press(control));
}

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label, {}, PATIENT);
  await act(async () => fireEvent.changeText(field, text));
}

export async function restartApp() {
  await settle();
  screen.unmount();
  render(<App />);
  await settle();
}

export async function installApp() {
  freshDevice();
  render(<App />);
  await find('Get started');
}

export async function newRecord(kind: 'Trip' | 'Work report' | 'Combined') {
  await press('New record');
  await press(kind);
}
