import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { Platform } from 'react-native';

import App from '../App';
import { chooseFolderNext, deviceFolder, sharedFiles } from './device';
import { scanForBytes } from './scanForBytes';
import { addDraft, closeWorkspace, freshWorkspace } from './workspace';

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
