import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { OutgoingFile } from '../sharing/outboxContract';
import { outboxPlaceFor } from '../sharing/outboxFolder';
import type { Printer } from './contract';

/** Newer WebKit takes the HTML's page margins off what the native margins have left. */
const ONE_MARGIN = process.env.EXPO_OS === 'ios' ? '<style>@page { margin: 0 }</style>' : '';

let lastJob: Promise<unknown> = Promise.resolve();

export const printer: Printer = {
  async toPdf(html, { width, height, margin }, name): Promise<OutgoingFile> {
    // Only iOS reads these. Android takes the page margins of the HTML.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Android would otherwise scale the text by the phone's font size.
    const options = { html: html + ONE_MARGIN, width, height, margins, textZoom: 100 };
    // Two calls at once hang, and a cancelled export may still be printing.
    const job = lastJob.then(() => printToFileAsync(options));
    lastJob = job.catch(() => undefined);
    const printed = new File((await job).uri);
    await printed.move(outboxPlaceFor(name));
    return { name, mime: 'application/pdf', uri: printed.uri };
  },
};
