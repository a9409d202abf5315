import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { Platform } from 'react-native';

import App from '../App';
import { chooseFolderNext, deviceFolder, sharedFiles } from './device';
import { scanForBytes } from './scanForBytes';
import {
  addClient,
  addFinal,
  aTimeEntry,
  addDraft,
  closeWorkspace,
  freshWorkspace,
} from './workspace';

const PATIENT = { timeout: 120_000 };
const press = async (name: string, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }, PATIENT));

test('the phone app shares a CSV, previews a PDF, and sweeps both at its next launch', async () => {
  await addDraft(await freshWorkspace(), { workText: 'Zebrafinch' });
  await closeWorkspace();
  render(<App />);
  await press('Exports');
  await press('CSV', 'radio');
  await press('Export');
  await press('Confirm');
  await waitFor(() => expect(sharedFiles()).toHaveLength(1), PATIENT);

  await press('Back');
  await press('PDF', 'radio');
  await press('Export');
  const pdfName = 'Project-summary_2026-03-10.pdf';
  expect(await screen.findByTestId('pdf', {}, PATIENT)).toHaveTextContent(pdfName);
  await press('Share');
  await waitFor(() => expect(sharedFiles()).toHaveLength(2), PATIENT);
  expect(sharedFiles()).toMatchObject([
    { name: 'Project-summary_2026-03-10.csv', mimeType: 'text/csv' },
    { name: pdfName, mimeType: 'application/pdf' },
  ]);
  const cache = `${deviceFolder()}/cache`;
  expect(scanForBytes(cache, 'Zebrafinch')).toHaveLength(2);

  if (Platform.OS === 'android') {
    const folder = chooseFolderNext();
    await press('Save to folder');
    await screen.findByText(`Saved as ${pdfName}`, {}, PATIENT);
    expect(readdirSync(folder)).toEqual([pdfName]);
  }

  screen.unmount();
  render(<App />);
  await screen.findByRole('button', { name: 'Exports' }, PATIENT);
  expect(scanForBytes(cache, 'Zebrafinch')).toEqual([]);
}, 300_000);

test('Send report reaches the share sheet in two taps the first time, and then in one', async () => {
  const workspace = await freshWorkspace();
  await addFinal(workspace, {
    clientId: await addClient(workspace),
    times: [aTimeEntry('08:00', '12:00')],
  });
  await closeWorkspace();
  render(<App />);
  fireEvent.press(within(await screen.findByTestId('record-row', {}, PATIENT)).getByText(/Müller/));

  await press('Send report');
  await press('Confirm');
  await waitFor(() => expect(sharedFiles()).toHaveLength(1), PATIENT);
  await press('Done');
  await press('Send report');
  await waitFor(() => expect(sharedFiles()).toHaveLength(2), PATIENT);
  expect(sharedFiles()[1]).toMatchObject({ name: 'Report-2026-001_Müller_2026-03-10.pdf' });
}, 300_000);
