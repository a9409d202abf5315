import { bilingual } from '../bilingual';

export const settings = bilingual(
  {
    title: 'Settings',
    recording: 'Recording',
    currency: 'Currency',
    currencyHint: '{{currency}}, for new records',
    unit: 'Distance unit',
    defaultVat: 'Default VAT',
    lastRateUsed: 'None: the rate last used',
    homeBase: 'Home base',
    homeBaseHint: 'Where your first drive of the day starts',
    vehiclesHint: 'Plates, odometers and your default',
    app: 'App',
    language: 'Language',
    deviceLanguage: 'Same as the device',
    languages: {
      en: 'English',
      de: 'Deutsch',
    },
    disclaimer:
      'This app helps you keep traceable records. It gives no tax or legal advice. You remain responsible for records that are complete, timely and accurate.',
  },
  {
    title: 'Einstellungen',
    recording: 'Erfassung',
    currency: 'Währung',
    currencyHint: '{{currency}}, für neue Einträge',
    unit: 'Streckeneinheit',
    defaultVat: 'Standard-MwSt.',
    lastRateUsed: 'Keine Vorgabe: der zuletzt genutzte Satz',
    homeBase: 'Standort',
    homeBaseHint: 'Wo die erste Fahrt des Tages beginnt',
    vehiclesHint: 'Kennzeichen, Tachostände und Standardfahrzeug',
    app: 'App',
    language: 'Sprache',
    deviceLanguage: 'Wie das Gerät',
    languages: {
      en: 'English',
      de: 'Deutsch',
    },
    disclaimer:
      'Diese App hilft bei nachvollziehbaren Aufzeichnungen. Sie bietet keine Steuer- oder Rechtsberatung. Für vollständige, zeitnahe und richtige Aufzeichnungen bleiben Sie verantwortlich.',
  },
);
