import { fireEvent, render, screen } from '@testing-library/react-native';

import App from './App';

const PATIENT = { timeout: 120_000 };
const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }, PATIENT));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENT), text);

test('the phone app opens its encrypted store and works out net hours', async () => {
  render(<App />);
  await press('Get started');
  await press('New record');
  await press('Work report');
  await press('Add time entry');
  await type('Start', '8');
  await type('End', '1230');
  await type('Break (min)', '30');
  expect(screen.getByTestId('net-hours')).toHaveTextContent('4.00 h');
}, 300_000);
