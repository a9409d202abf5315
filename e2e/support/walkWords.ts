/** What the random walk reads on a screen. It may change the language, so each text is in both. */
import { wordsIn, type Words } from './words';

const BOTH = [wordsIn('en'), wordsIn('de')];

export const inBoth = (pick: (words: Words) => string | string[]) => BOTH.flatMap(pick);

export const HOME = inBoth(({ home }) => home.newRecord);
export const HEADER_TAB = inBoth(({ editor }) => editor.section.header);
export const WAYS_OUT = [
  inBoth(({ common }) => [common.confirm, common.discard]),
  inBoth(({ common }) => common.back),
];
/** Outside a sheet, these end the work on a record's form. */
export const FORM_EXITS = inBoth(({ common, editor, exports }) => [
  ...[common.back, common.delete, common.repeat, common.cancel, common.save],
  ...[editor.finalize, exports.thisReport],
]);
/** The disk has room, so any of these stands for a fault in the app. */
export const BAD_SIGNS = [
  ...inBoth(({ launch, refusal, common, editor }) => [
    launch.crashTitle,
    refusal.storageFull,
    refusal.unexpected.split('{{')[0],
    refusal.notFound,
    common.loadFailed,
    editor.unsaved,
  ]),
  ...['NaN', 'undefined', '[object', 'Invalid Date', 'Infinity', '{{'],
];
export const MISSING_TEXT = new RegExp(`\\b(${Object.keys(BOTH[0]).join('|')})\\.[a-z]\\w+`);
