import { bilingual } from '../bilingual';

export const problem = bilingual(
  {
    clientMissing: 'Choose a client.',
    classMissing: 'Choose Business, Commute or Private.',
    timeMissing: 'Add a time entry.',
    segmentMissing: 'Add a trip segment.',
    fieldMissing: '“{{field}}” is missing.',
    unreadable: '“{{field}}” cannot be read.',
    timerRunning: 'Stop the timer.',
    endBeforeStart: 'The end is before the start.',
    breakTooLong: 'The break is longer than the time worked.',
    readingsReversed: 'The end reading is below the start reading.',
    distanceTooLong: 'A segment is at most {{distance}}.',
    longUnconfirmed: 'These readings are more than {{distance}} apart. Check or confirm them.',
    lineTooLarge: 'A line total is at most {{amount}}.',
    readingMissing: 'A strict logbook needs “{{field}}”.',
    chainBroken: 'The readings do not follow on.',
  },
  {
    clientMissing: 'Bitte einen Kunden wählen.',
    classMissing: 'Bitte die Art der Fahrt wählen.',
    timeMissing: 'Bitte eine Arbeitszeit eintragen.',
    segmentMissing: 'Bitte eine Teilstrecke eintragen.',
    fieldMissing: '„{{field}}“ fehlt.',
    unreadable: '„{{field}}“ ist nicht lesbar.',
    timerRunning: 'Bitte den Timer stoppen.',
    endBeforeStart: 'Das Ende liegt vor dem Beginn.',
    breakTooLong: 'Die Pause ist länger als die Arbeitszeit.',
    readingsReversed: 'Der Endstand liegt unter dem Anfangsstand.',
    distanceTooLong: 'Eine Teilstrecke hat höchstens {{distance}}.',
    longUnconfirmed:
      'Die Stände liegen über {{distance}} auseinander. Bitte prüfen oder bestätigen.',
    lineTooLarge: 'Eine Zeilensumme beträgt höchstens {{amount}}.',
    readingMissing: 'Ein strenges Fahrtenbuch braucht „{{field}}“.',
    chainBroken: 'Die Tachostände schließen nicht aneinander an.',
  },
);
