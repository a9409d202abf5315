import { bilingual } from '../bilingual';

export const launch = bilingual(
  {
    appName: 'Mileage Work Report',
    tagline: 'Drives, hours and job reports in a few taps.',
    privacy: 'Everything stays encrypted on this device. No account, no tracking.',
    getStarted: 'Get started',
    keyMissing: {
      title: 'Data cannot be opened. Restore a backup.',
      help: 'The key to the records on this device is missing. Nothing has been deleted.',
    },
    alreadyOpen: {
      title: 'The app is already open',
      help: 'Use it in the other tab, or close that tab and try again here.',
    },
    newer: {
      title: 'Your data is from a newer version',
      help: 'Update the app to open it. Nothing has been changed.',
    },
    storageFull: {
      title: 'The storage is full',
      help: 'Your records are untouched. Free some space, then try again.',
    },
    notUpgraded: {
      title: 'Your records could not be updated',
      help: 'This version stores them differently, and the change failed. They are all still there, as they were. Do not uninstall the app.',
    },
    failed: {
      title: 'Your records did not open',
      help: 'Nothing has been changed. Try again, or see the cause under Details.',
    },
    upgrading: {
      title: 'Updating your records',
      help: 'This happens once after an update. Closing the app loses nothing.',
    },
    startEmpty: 'Start empty',
    startEmptyTitle: 'Delete the unreadable data?',
    startEmptyMessage: 'All records and photos on this device are deleted for good.',
    crashTitle: 'Something went wrong',
    crashHelp: 'Your saved records and drafts are safe.',
    backToHome: 'Back to Home',
  },
  {
    appName: 'Mileage Work Report',
    tagline: 'Fahrten, Stunden und Arbeitsberichte im Handumdrehen.',
    privacy: 'Alles bleibt verschlüsselt auf diesem Gerät. Kein Konto, kein Tracking.',
    getStarted: 'Los geht’s',
    keyMissing: {
      title: 'Daten lassen sich nicht öffnen. Bitte eine Sicherung wiederherstellen.',
      help: 'Der Schlüssel zu den Einträgen auf diesem Gerät fehlt. Es wurde nichts gelöscht.',
    },
    alreadyOpen: {
      title: 'Die App ist bereits geöffnet',
      help: 'Im anderen Tab weiterarbeiten, oder ihn schließen und es hier erneut versuchen.',
    },
    newer: {
      title: 'Ihre Daten stammen aus einer neueren Version',
      help: 'Bitte die App aktualisieren. Es wurde nichts verändert.',
    },
    storageFull: {
      title: 'Der Speicher ist voll',
      help: 'Ihre Einträge sind unverändert. Speicher freigeben und erneut versuchen.',
    },
    notUpgraded: {
      title: 'Ihre Einträge ließen sich nicht anpassen',
      help: 'Diese Version speichert sie anders, und die Umstellung ist gescheitert. Alle sind noch unverändert da. Bitte die App nicht löschen.',
    },
    failed: {
      title: 'Ihre Einträge ließen sich nicht öffnen',
      help: 'Es wurde nichts verändert. Erneut versuchen, oder die Ursache unter Details ansehen.',
    },
    upgrading: {
      title: 'Ihre Einträge werden angepasst',
      help: 'Das geschieht einmal nach einem Update. Wird die App geschlossen, geht nichts verloren.',
    },
    startEmpty: 'Leer beginnen',
    startEmptyTitle: 'Unlesbare Daten löschen?',
    startEmptyMessage: 'Alle Einträge und Fotos auf diesem Gerät werden endgültig gelöscht.',
    crashTitle: 'Etwas ist schiefgegangen',
    crashHelp: 'Ihre gespeicherten Einträge und Entwürfe sind sicher.',
    backToHome: 'Zur Startseite',
  },
);
