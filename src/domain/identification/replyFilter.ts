import type { RecognitionReply } from '../records/identification';
import { filterCommonName } from './commonName';
import { findQuotedTexts, normalizeReplyText } from './replyText';
import { parseScientificName } from './scientificName';

const UNSURE_REPLY: RecognitionReply = { rank: 'unsure', scientificName: null, commonName: null };
const UNQUOTED_CULTIVAR = /\b(?:cv|cultivar|var|variety)[.:]? (\p{Lu}[\p{L}' ]*)/u;

function findCultivarNames(scientificText: string): string[] {
  return [...findQuotedTexts(scientificText), ...(UNQUOTED_CULTIVAR.exec(scientificText)?.slice(1) ?? [])];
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
  if (name.epithet === null) {
    return { rank: 'genus', scientificName: name.genus, commonName };
  }
  if (reply.rank === 'species' && !name.isHedged) {
    return { rank: 'species', scientificName: `${name.genus} ${name.epithet}`, commonName };
  }
  // The common name belongs to the species that was dropped.
  return { rank: 'genus', scientificName: name.genus, commonName: null };
}
