import { bilingual } from '../bilingual';

export const trip = bilingual(
  {
    segment: 'Segment {{number}}',
    add: 'Add segment',
    returnTrip: 'Return trip',
    moveUp: 'Move up',
    moveDown: 'Move down',
    usualRoutes: 'Usual routes',
    emptyTitle: 'Where did you drive?',
    emptyHelp: 'Type a route once. Next time it is one tap.',
    noPlaces: 'No places yet',
    privateTrip: 'Private trip',
    lastReading: 'Last: {{reading}}',
    startsBelow: "Starts below this vehicle's reading of {{reading}}.",
    addEndReading: 'Add the end reading',
    commonPurposes: 'Customer visit|Collect materials|Site survey|Delivery',
    longTitle: 'Really {{distance}}?',
    longMessage:
      'From {{start}} to {{end}} is a very long way for one segment. Often a digit has slipped.',
  },
  {
    segment: 'Teilstrecke {{number}}',
    add: 'Teilstrecke',
    returnTrip: 'Rückfahrt',
    moveUp: 'Nach oben',
    moveDown: 'Nach unten',
    usualRoutes: 'Übliche Strecken',
    emptyTitle: 'Wohin ging die Fahrt?',
    emptyHelp: 'Eine Strecke einmal eintippen. Danach genügt ein Fingertipp.',
    noPlaces: 'Noch keine Orte',
    privateTrip: 'Privatfahrt',
    lastReading: 'Zuletzt: {{reading}}',
    startsBelow: 'Beginnt unter dem Stand {{reading}} dieses Fahrzeugs.',
    addEndReading: 'Endstand eintragen',
    commonPurposes: 'Kundentermin|Material holen|Aufmaß|Lieferung',
    longTitle: 'Wirklich {{distance}}?',
    longMessage:
      'Von {{start}} bis {{end}} ist sehr weit für eine Teilstrecke. Oft ist eine Ziffer verrutscht.',
  },
);
