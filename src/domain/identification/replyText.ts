const PERCENTAGE_LABEL =
  '(?:match|confidence|confident|accuracy|accurate|certain(?:ty)?|sure|likely|probability|score)';
const NUMBER = '[<>~≈]?\\s*\\d+(?:[.,]\\d+)?';

/** "87%", "87 per cent match", "with 87% confidence" and "score: 0.87". */
const PERCENTAGE = new RegExp(
  `(?:\\b(?:with|at)\\s)?(?:\\b${PERCENTAGE_LABEL}[:=]?${NUMBER}\\s*%?` +
    `|${NUMBER}\\s*(?:%|per\\s?cent\\b)(?:\\s*${PERCENTAGE_LABEL}\\b)?)`,
  'gi',
);

/** A quote opens at the start of a word, so the apostrophes of "Lady's mantle" and "Ladies' tresses" do not. */
const QUOTED_TEXT = /(?:(?<![\p{L}])'|")(.*?)(?:['"](?![\p{L}])|$)/gu;

/** Bounds the work of the regular expressions. No plant name approaches it. */
const MAX_INPUT_LENGTH = 500;

/** Unifies quotes and spaces, removes markup and percentages, and turns a line break into a semicolon. */
export function normalizeReplyText(text: string | null): string {
  return (text ?? '')
    .slice(0, MAX_INPUT_LENGTH)
    .replace(/[‘’‚‛`´]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/™/g, '®')
    .normalize('NFKC')
    .replace(/<\/?[a-z]+>|[*_\u200B-\u200D]/gi, '')
    .replace(/[\r\n]+/g, '; ')
    .replace(/\s+/g, ' ')
    .replace(PERCENTAGE, '; ')
    .trim();
}

export function findQuotedTexts(text: string): string[] {
  return Array.from(text.matchAll(QUOTED_TEXT), (match) => match[1]);
}

export function removeQuotedTexts(text: string): string {
  return text.replace(QUOTED_TEXT, ' ');
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Builds a case-insensitive test for one whole word. Each entry of `patterns` is a regular expression. */
export function createWordPattern(patterns: string): RegExp {
  return new RegExp(`^(?:${patterns.trim().split(/\s+/).join('|')})$`, 'i');
}

/** Words that state edibility or safety. "Poison", "death" and "bane" are absent: they occur in names. */
export const SAFETY_WORD = createWordPattern(`
  (?:in|non-?)?edib\\S* (?:un)?eatable (?:non-?)?(?:toxi(?:c|city|ns?)|poisonous) \\S*-(?:safe|toxic|edible|friendly)
  (?:un)?safe(?:ly|ty)? eat(?:s|en|ing)? cook(?:ed|ing)? consum\\S+ ingest\\S* swallow(?:ed|ing) culinary
  medicinal harm(?:ful|less) danger(?:ous)? hazard(?:ous)? fatal lethal irritant allergenic
  food salads (?:un)?palatable tasty delicious nutritious warning caution beware
`);
