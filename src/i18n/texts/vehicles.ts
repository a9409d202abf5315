import { bilingual } from '../bilingual';

export const vehicles = bilingual(
  {
    title: 'Vehicles',
    add: 'Add vehicle',
    newVehicle: 'New vehicle',
    editVehicle: 'Edit vehicle',
    name: 'Vehicle name',
    none: 'No vehicle',
    isDefault: 'Default vehicle',
    isDefaultHint: 'New trips start with it',
    defaultBadge: 'Default',
    emptyTitle: 'No vehicles yet',
    emptyHelp: 'A trip needs none. Add one to keep its odometer readings.',
  },
  {
    title: 'Fahrzeuge',
    add: 'Fahrzeug anlegen',
    newVehicle: 'Neues Fahrzeug',
    editVehicle: 'Fahrzeug bearbeiten',
    name: 'Fahrzeugname',
    none: 'Kein Fahrzeug',
    isDefault: 'Standardfahrzeug',
    isDefaultHint: 'Neue Fahrten beginnen damit',
    defaultBadge: 'Standard',
    emptyTitle: 'Noch keine Fahrzeuge',
    emptyHelp: 'Eine Fahrt braucht keines. Mit Fahrzeug merkt sich die App den Tachostand.',
  },
);
