/** A day on the road in the phone app, with only the native modules faked. */
import { screen } from '@testing-library/react-native';

import { find, installApp, PATIENT, press, restartApp, type } from './phoneApp';

it('records a call to a new customer and the drive home, across restarts', async () => {
  await installApp();
  await press('Get started');
  await press('Start drive');
  await find('Discard drive');
  await restartApp();

  await find('Discard drive');
  await press('Arrive');
  await screen.findByText('Where are you?', {}, PATIENT);
  await press('Add client');
  await type('Client name', 'Miller');
  await press('Save');
  await type('From', 'Yard');
  await type('Distance', '12');
  await press('Done');
  await press('Start work');
  await find('Pause');
  await restartApp();

  await press('Finish job');
  await type('Work done', 'New valve');
  await press('Finalize');
  await find('Send report');
  await press('Drive home');
  await press('Save');
  await find('Elsewhere');
  await press('Arrive');
  await find('Start drive');
  await restartApp();

  const [job, home] = await screen.findAllByTestId('record-row', {}, PATIENT);
  expect(job).toHaveTextContent(/Miller.*Final.*12 (km|mi).*New valve/);
  expect(home).toHaveTextContent(/Miller.*Final.*12 (km|mi).*Miller → Yard/);
});
