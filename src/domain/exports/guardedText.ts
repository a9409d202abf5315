/** Keeps a spreadsheet from running or rewriting the user's text. */

const FORMULA = /^\s*[=+\-@\t\r]/;
/** These come out of a spreadsheet as they went in. */
const PLAIN_NUMBER = /^(0|-?[1-9]\d{0,14})$/;
const TRUTH_VALUE = /^(true|false|wahr|falsch)$/i;
/** The words that may be part of a number, a date or a time: an exponent, a month, AM or PM. */
const WORD_OF_A_VALUE =
  /^(e|t|[ap]m?|jan(uary?)?|feb(ruary?)?|mar(ch)?|märz?|mrz|apr(il)?|ma[iy]|jun[ei]?|jul[iy]?|aug(ust)?|sep(t(ember)?)?|o[ck]t(ober)?|nov(ember)?|de[cz](ember)?)$/i;

/** Such as 004120, 3-12, 1E5, 1.50, 12:30 or MAR-12. */
function looksLikeValue(text: string): boolean {
  return (
    /\d/.test(text) &&
    (text.match(/[^\d\s.,:/%()+\-$€£¥]+/g) ?? []).every((word) => WORD_OF_A_VALUE.test(word))
  );
}

export function guardedText(text: string): string {
  const isAtRisk = FORMULA.test(text) || TRUTH_VALUE.test(text) || looksLikeValue(text);
  return isAtRisk && !PLAIN_NUMBER.test(text) ? `'${text}` : text;
}
