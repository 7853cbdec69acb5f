import { MAX_NAME_LENGTH } from '../records/limits';
import { capitalizeFirstLetter, createWordPattern, removeQuotedTexts, SAFETY_WORD } from './replyText';

const BRACKETED_TEXT = /[([{][^)\]}]*[)\]}]?/g;
/** The one bracket that belongs to a name, as in "Carrot (wild or garden)". */
const ALTERNATIVES_SUFFIX = /^[^(]+( \(([a-z]+) or ([a-z]+)\))$/;
/**
 * Ends a clause: any character that names do not use, a spaced dash, a full stop other than that of
 * "St." or "var.", and a comma other than that of a list such as "Cabbage, kale or broccoli".
 */
const CLAUSE_END =
  /[^\p{L}\p{M}\d '.,®-]| -|- |(?<!\b(?:St|Mt|[Vv]ar|cv|ssp|subsp|f))\.|,(?! [a-z]+(?: [a-z]+)? or [a-z]+)/u;

/** The variety follows these words. */
const VARIETY_PREFIX = createWordPattern('(?:var|cv|ssp|subsp|f)\\.? forma');
/** The variety may precede or follow these words. */
const VARIETY_NOUN = createWordPattern('variet(?:y|ies) cultivars? subspecies group series strain');
/** The variety precedes these words, and nothing marks where it starts. */
const VARIETY_SUFFIX = createWordPattern('F[12] \\S*®');

/** A name ends before one of these words, which start a sentence about the plant. */
const STATEMENT_WORD = createWordPattern(`
  is are was can cannot could will should must do don't never contains? causes? has which that if when \\S*\\d\\S*
`);
const SAFETY_ADJECTIVE = createWordPattern(`
  (?:in|non-?)?edib\\S* (?:un)?eatable (?:non-?)?(?:toxic|poisonous) eating cooking culinary medicinal
`);
/** Words that lead into or continue a safety statement, as in "not very safe" and "toxic to cats". */
const CONNECTING_WORD = createWordPattern(`
  not non no very highly mildly slightly extremely completely fully partly generally deadly possibly probably
  may be good great fine ok okay fit unfit suitable unsuitable to for and but or with in as a an the raw only
`);
/** Words that name no plant on their own. */
const GENERIC_WORD = createWordPattern(`
  this it its all the plants? parts? leaf leaves berry berries fruits? seeds? roots? flowers? stems? sap
  deadly poison unknown unidentified null none
`);

function takeWordsBefore(words: string[], pattern: RegExp): string[] {
  const endIndex = words.findIndex((word) => pattern.test(word));
  return endIndex === -1 ? words : words.slice(0, endIndex);
}

function dropTrailingWords(words: string[], pattern: RegExp): string[] {
  return words.slice(0, words.map((word) => pattern.test(word)).lastIndexOf(false) + 1);
}

/** Returns no words when a variety is present but cannot be separated from the name. */
function removeVariety(words: string[]): string[] {
  const nameWords = takeWordsBefore(words, VARIETY_PREFIX);
  const beforeNoun = takeWordsBefore(nameWords, VARIETY_NOUN);
  const hasNoun = beforeNoun.length < nameWords.length;
  const isVarietyAfterNoun = /^\p{Lu}/u.test(nameWords[beforeNoun.length + 1] ?? '');
  const isInseparable =
    (hasNoun && !isVarietyAfterNoun) || beforeNoun.some((word) => VARIETY_SUFFIX.test(word));
  return isInseparable ? [] : beforeNoun;
}

/** "Edible fig" loses one word; "Foxglove highly toxic to pets" loses everything after the name. */
function removeSafetyClaims(words: string[]): string[] {
  const claimIndex = words.findIndex((word) => SAFETY_WORD.test(word));
  if (claimIndex === -1) {
    // "Deadly nightshade" is a name, and "Foxglove deadly" a claim.
    return dropTrailingWords(words, /^deadly$/i);
  }

  const wordsBefore = dropTrailingWords(words.slice(0, claimIndex), CONNECTING_WORD);
  const wordsAfter = words.slice(claimIndex + 1);
  const nextWord = wordsAfter[0];
  const isNameQualifier =
    SAFETY_ADJECTIVE.test(words[claimIndex]) &&
    nextWord !== undefined &&
    !CONNECTING_WORD.test(nextWord) &&
    !GENERIC_WORD.test(nextWord);
  return isNameQualifier ? removeSafetyClaims([...wordsBefore, ...wordsAfter]) : wordsBefore;
}

function removeCultivarNames(text: string, cultivarNames: readonly string[]): string {
  return cultivarNames.reduce((remainingText, cultivarName) => {
    const escapedName = cultivarName.trim().replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    return escapedName ? remainingText.replace(new RegExp(`\\b${escapedName}\\b`, 'gi'), ' ') : remainingText;
  }, text);
}

function getAlternativesSuffix(text: string): string {
  const [, suffix = '', ...alternatives] = ALTERNATIVES_SUFFIX.exec(text) ?? [];
  return alternatives.some((word) => SAFETY_WORD.test(word) || CONNECTING_WORD.test(word)) ? '' : suffix;
}

/**
 * Keeps the first clause of normalized text, without variety or safety words, or returns null when no
 * name remains. `cultivarNames` are removed even where they are not quoted.
 */
export function filterCommonName(text: string, cultivarNames: readonly string[]): string | null {
  const plainText = removeCultivarNames(removeQuotedTexts(text), cultivarNames).replace(BRACKETED_TEXT, ' ');
  const firstClause = plainText.split(CLAUSE_END).find((clause) => clause.trim() !== '') ?? '';
  const clauseWords = firstClause.trim().split(/ +/);

  const words = removeSafetyClaims(takeWordsBefore(removeVariety(clauseWords), STATEMENT_WORD));
  const hasPlantName = words.some((word) => /\p{L}/u.test(word) && !GENERIC_WORD.test(word));
  const name = capitalizeFirstLetter(words.join(' ').replace(/,$/, '')) + getAlternativesSuffix(text);
  return hasPlantName && name.length <= MAX_NAME_LENGTH ? name : null;
}
