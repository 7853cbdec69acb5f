export type DecimalErrorCode = 'empty' | 'notANumber' | 'multipleSeparators' | 'ambiguousComma';
export type DecimalInputResult = { value: number } | { errorCode: DecimalErrorCode };

interface DecimalInputOptions {
  /** False for a field that never reaches 1,000, such as a coordinate, where "51,507" has one reading. */
  isGroupingPossible?: boolean;
}

const FULL_WIDTH_CHARACTERS = /[\uff0b-\uff19]+/g;
const TYPOGRAPHIC_MINUS = /^[\u2010-\u2015\u2212]/;
const SIGNED_DIGITS = /^[+-]?[.,]?\d[\d.,]*$/;
const SEPARATOR = /[.,]/g;
/** "1,200" is 1.2 in German and 1200 in English. A leading zero, as in "0,125", rules out the second. */
const THOUSANDS_GROUP = /^[+-]?[1-9]\d{0,2},\d{3}$/;

export function parseDecimalInput(
  text: string,
  { isGroupingPossible = true }: DecimalInputOptions = {},
): DecimalInputResult {
  const normalizedText = text
    .trim()
    .replace(FULL_WIDTH_CHARACTERS, (characters) => characters.normalize('NFKC'))
    .replace(TYPOGRAPHIC_MINUS, '-');
  if (normalizedText === '') {
    return { errorCode: 'empty' };
  }
  if (!SIGNED_DIGITS.test(normalizedText)) {
    return { errorCode: 'notANumber' };
  }
  if ((normalizedText.match(SEPARATOR) ?? []).length > 1) {
    return { errorCode: 'multipleSeparators' };
  }
  if (isGroupingPossible && THOUSANDS_GROUP.test(normalizedText)) {
    return { errorCode: 'ambiguousComma' };
  }
  const value = Number(normalizedText.replace(',', '.'));
  return Number.isFinite(value) ? { value } : { errorCode: 'notANumber' };
}
