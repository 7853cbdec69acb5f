import { capitalizeFirstLetter, createWordPattern, SAFETY_WORD } from './replyText';

export interface ParsedScientificName {
  genus: string;
  /** Includes the hybrid sign, as in "× piperita". Null when the text names no species. */
  epithet: string | null;
  /** The text qualifies the species, as in "cf.", "probably", "?" or "a or b". */
  isHedged: boolean;
}

const HEDGE_WORD = createWordPattern('\\? cf aff nr near possibly probably perhaps maybe likely');
const ALTERNATIVE_WORD = createWordPattern('or / × x agg aggregate complex');
const HYBRID_SIGN = createWordPattern('× x');
const NON_NAME_WORD = createWordPattern(`
  spp? ssp subsp subspecies species genus var variety varieties cvs? cultivars? form forma group sect section
  hybrids? series unknown unidentified unsure uncertain undefined null none background error plant
  no not non the this and with are can has may highly very
`);
const RANK_ABOVE_GENUS = /(?:aceae|oideae|ales|opsida|phyta|^plantae)$/i;
const LATIN_WORD = /^[a-zë]{2,}(?:-[a-z]+)?$/i;

/** Words and single punctuation marks. A full stop is dropped, so "cf." equals "cf". */
const TOKEN = /[\p{L}\d-]+|[^\s.]/gu;
const MAX_WORD_LENGTH = 40;

function isNameWord(token: string): boolean {
  const isReserved = [NON_NAME_WORD, SAFETY_WORD, HEDGE_WORD, ALTERNATIVE_WORD].some((word) =>
    word.test(token),
  );
  return token.length <= MAX_WORD_LENGTH && LATIN_WORD.test(token) && !isReserved;
}

/** An epithet is lower case. A capital starts a cultivar ("Rosa Peace") or an author ("Rosa L."). */
function isEpithet(token: string): boolean {
  return isNameWord(token) && token === token.toLowerCase();
}

/**
 * Reads the leading genus and epithet of normalized text and ignores the rest, so that no cultivar,
 * rank, author or statement can pass. Returns null when the text does not start with a genus.
 */
export function parseScientificName(text: string): ParsedScientificName | null {
  const allTokens = text.replace(/^[\s;:,()-]+/, '').match(TOKEN) ?? [];
  const tokens = allTokens.filter((token) => !HEDGE_WORD.test(token));
  const [genus = '', ...afterGenus] = HYBRID_SIGN.test(tokens[0] ?? '') ? tokens.slice(1) : tokens;
  if (!isNameWord(genus) || RANK_ABOVE_GENUS.test(genus)) {
    return null;
  }

  const isHybrid = HYBRID_SIGN.test(afterGenus[0] ?? '');
  const [epithet = '', nextToken = ''] = isHybrid ? afterGenus.slice(1) : afterGenus;
  const hybridPrefix = isHybrid ? '× ' : '';
  return {
    genus: capitalizeFirstLetter(genus.toLowerCase()),
    epithet: isEpithet(epithet) ? hybridPrefix + epithet : null,
    isHedged: tokens.length < allTokens.length || ALTERNATIVE_WORD.test(nextToken),
  };
}
