import type { RecognitionReply } from '../records/identification';
import { filterCommonName } from './commonName';
import { findQuotedTexts, normalizeReplyText } from './replyText';
import { parseScientificName } from './scientificName';

const UNSURE_REPLY: RecognitionReply = { rank: 'unsure', scientificName: null, commonName: null };
const UNQUOTED_CULTIVAR = /\b(?:cv|cultivar|var|variety)[.:]? (\p{Lu}[\p{L}' ]*)/u;
/** Capitalized words that end the text after a genus or species, as in "Rosa Peace". */
const UNMARKED_CULTIVAR = /^\p{L}+(?: \p{Ll}+)? (\p{Lu}[\p{L}' ]+)$/u;

function findCultivarNames(scientificText: string): string[] {
  const unquotedNames = [UNQUOTED_CULTIVAR, UNMARKED_CULTIVAR].flatMap(
    (pattern) => pattern.exec(scientificText)?.slice(1) ?? [],
  );
  return [...findQuotedTexts(scientificText), ...unquotedNames];
}

/**
 * Removes variety text, percentages and edibility or safety statements from a reply, and lowers its
 * rank to the one that its scientific name supports. It never raises the rank.
 */
export function filterRecognitionReply(reply: RecognitionReply): RecognitionReply {
  const scientificText = normalizeReplyText(reply.scientificName);
  const name = parseScientificName(scientificText);
  if (name === null || (reply.rank !== 'species' && reply.rank !== 'genus')) {
    return UNSURE_REPLY;
  }

  const commonName = filterCommonName(
    normalizeReplyText(reply.commonName),
    findCultivarNames(scientificText),
  );
  // In a species reply, "Rose" can name the genus, but "Dog rose" names the species that is missing.
  const isGenusCommonName = reply.rank === 'genus' || !commonName?.includes(' ');
  if (name.epithet === null && isGenusCommonName) {
    return { rank: 'genus', scientificName: name.genus, commonName };
  }
  if (name.epithet !== null && reply.rank === 'species' && !name.isHedged) {
    return { rank: 'species', scientificName: `${name.genus} ${name.epithet}`, commonName };
  }
  // The common name belongs to the species that was dropped.
  return { rank: 'genus', scientificName: name.genus, commonName: null };
}
