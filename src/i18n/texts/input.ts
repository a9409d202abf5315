import { bilingual } from '../bilingual';

export const input = bilingual(
  {
    notANumber: 'This is not a number. Check it for stray letters or marks.',
    unfinished: 'Digits are missing after the decimal mark.',
    ambiguous:
      'This mark could mean thousands or decimals. Leave it out, or use your usual decimal mark.',
    ambiguousDash: 'This dash could mean minus or zero. Type a 0 before the decimal mark.',
    inexactFraction: 'This fraction needs more than three decimals. Type a rounded number.',
    topHeavyFraction: 'Put the whole number first, with a space: 1 1/2.',
    priceTooFine:
      'At most {{count}} decimals. Give a smaller price per 100, and say so under “Unit”.',
    notZero: 'Cannot be 0. A return has a minus.',
    wrongUnit: 'That is another unit. Enter this in {{unit}}.',
    unitMissing: 'Choose the unit under “Unit”.',
    wholeNumbersOnly: 'Whole numbers only.',
    tooManyDecimals: 'At most {{count}} decimals.',
    aboveZero: 'Must be more than 0.',
    notNegative: 'Cannot be negative.',
    tooLarge: 'At most {{limit}}.',
    lastDigitsTooFar: 'As last digits, this makes over {{limit}} {{unit}}. Type the whole reading.',
    notATime: 'Not a time of day. Type it like 730 or 1600.',
    hoursOrMinutes: 'Minutes or a decimal? Type {{length}} as {{example}}.',
    lengthAsEnd: 'A time, or a length?',
    midnightAsStart: '24:00 can only be an end. Type 0 for a start.',
    skippedTime: 'This time does not exist on this day: the clocks went forward.',
    changeSign: 'Plus or minus',
  },
  {
    notANumber: 'Das ist keine Zahl. Bitte auf Buchstaben oder Zeichen prüfen.',
    unfinished: 'Nach dem Komma fehlen Ziffern.',
    ambiguous:
      'Das Zeichen kann Tausender oder Nachkommastellen meinen. Weglassen oder das übliche Dezimalzeichen nutzen.',
    ambiguousDash: 'Der Strich kann Minus oder Null meinen. Bitte eine 0 vor das Komma setzen.',
    inexactFraction: 'Dieser Bruch hat mehr als drei Nachkommastellen. Bitte gerundet eingeben.',
    topHeavyFraction: 'Bitte die ganze Zahl mit Leerzeichen voranstellen: 1 1/2.',
    priceTooFine:
      'Höchstens {{count}} Nachkommastellen. Kleinere Preise je 100 angeben und das unter „Einheit“ vermerken.',
    notZero: 'Darf nicht 0 sein. Eine Rückgabe hat ein Minus.',
    wrongUnit: 'Dieses Feld erwartet {{unit}}, keine andere Einheit.',
    unitMissing: 'Bitte die Einheit unter „Einheit“ wählen.',
    wholeNumbersOnly: 'Nur ganze Zahlen.',
    tooManyDecimals: 'Höchstens {{count}} Nachkommastellen.',
    aboveZero: 'Muss größer als 0 sein.',
    notNegative: 'Darf nicht negativ sein.',
    tooLarge: 'Höchstens {{limit}}.',
    lastDigitsTooFar:
      'Als letzte Ziffern ergibt das über {{limit}} {{unit}}. Bitte den ganzen Stand eingeben.',
    notATime: 'Keine Uhrzeit. So eingeben: 730 oder 1600.',
    hoursOrMinutes: 'Minuten oder Dezimalzahl? {{length}} bitte als {{example}} eingeben.',
    lengthAsEnd: 'Uhrzeit oder Dauer?',
    midnightAsStart: '24:00 geht nur als Ende. Als Beginn 0 eingeben.',
    skippedTime: 'Diese Uhrzeit gibt es an diesem Tag nicht: Die Uhr wurde vorgestellt.',
    changeSign: 'Plus oder minus',
  },
);
