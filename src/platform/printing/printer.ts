import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { outbox } from '../sharing/outbox';
import type { OutgoingFile } from '../sharing/outboxContract';
import { namingFullDisk } from '../storage/fullDisk';
import type { Printer } from './contract';
import { withPageFeet } from './pageFeet';

/** Newer WebKit takes the HTML's page margins off what the native margins have left. */
const ONE_MARGIN = process.env.EXPO_OS === 'ios' ? '<style>@page { margin: 0 }</style>' : '';

let lastJob: Promise<unknown> = Promise.resolve();

export const printer: Printer = {
  async toPdf(html, { width, height, margin }, name, foot): Promise<OutgoingFile> {
    // Only iOS reads these. Android takes the page margins of the HTML.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Android would otherwise scale the text by the phone's font size.
    const options = { html: html + ONE_MARGIN, width, height, margins, textZoom: 100 };
    // Two calls at once hang, and a cancelled export may still be printing.
    const job = lastJob.then(() => namingFullDisk(() => printToFileAsync(options)));
    lastJob = job.catch(() => undefined);
    const printed = new File((await job).uri);
    const pdf = await printed.bytes();
    printed.delete();
    return outbox.write({ name, mime: 'application/pdf' }, async (append) =>
      append(await withPageFeet(pdf, foot, margin)),
    );
  },
};
