/** Lower-case letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
};

const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const NON_ASCII = /[\u0080-\uffff]/;
const ACCENTS = /[\u0300-\u036f]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const APOSTROPHES = /['`´‘’ʹʻʼʾʿ]/g;
/** White space and the ASCII, Latin-1, general, CJK and Arabic punctuation ranges. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a1-\u00bf×\u2010-\u205e\u2212\u3001\u3002\u30fb\u060c]+/g;

/**
 * Returns the form in which searches compare text: lower case, without accents, ligatures or apostrophes,
 * with one space between words. "Cœur-de-Bœuf" becomes "coeur de boeuf".
 */
export function foldText(text: string): string {
  const withoutApostrophes = text.replace(APOSTROPHES, '');
  // Normalization is the slow step, and ASCII text does not need it.
  const letters = NON_ASCII.test(withoutApostrophes)
    ? foldNonAsciiLetters(withoutApostrophes)
    : withoutApostrophes.toLowerCase();
  return letters.replace(SEPARATORS, ' ').trim();
}

function foldNonAsciiLetters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter]);
}
