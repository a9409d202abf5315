import { bilingual } from '../bilingual';

export const errors = bilingual(
  {
    title: 'Error log',
    hint: 'Stays on this device unless you share it',
    details: 'Details',
    help: 'The last errors, newest first. The log holds nothing that you typed.',
    empty: 'No errors so far.',
    share: 'Share log',
    download: 'Download log',
  },
  {
    title: 'Fehler-Protokoll',
    hint: 'Bleibt auf diesem Gerät, bis Sie es teilen',
    details: 'Details',
    help: 'Die letzten Fehler, der neueste zuerst. Das Protokoll enthält keine Ihrer Eingaben.',
    empty: 'Bisher keine Fehler.',
    share: 'Protokoll teilen',
    download: 'Protokoll laden',
  },
);
