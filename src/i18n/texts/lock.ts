import { bilingual } from '../bilingual';

export const lock = bilingual(
  {
    title: 'App lock',
    hint: 'Open with fingerprint, face or PIN',
    unsupported: 'Not available in a browser',
    turnOn: 'Turn on the app lock',
    turnOff: 'Turn off the app lock',
    prompt: 'Unlock your records',
    locked: 'Your records are locked.',
    unlock: 'Unlock',
    noScreenLock: 'The app lock needs a screen lock. Set one up in the system settings.',
  },
  {
    title: 'App-Sperre',
    hint: 'Mit Fingerabdruck, Gesicht oder PIN öffnen',
    unsupported: 'Im Browser nicht verfügbar',
    turnOn: 'App-Sperre einschalten',
    turnOff: 'App-Sperre ausschalten',
    prompt: 'Einträge entsperren',
    locked: 'Ihre Einträge sind gesperrt.',
    unlock: 'Entsperren',
    noScreenLock:
      'Die App-Sperre braucht eine Displaysperre. Bitte in den Systemeinstellungen einrichten.',
  },
);
