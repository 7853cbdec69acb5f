import type { Crop } from '../records/crop';
import type { RecognitionReply } from '../records/identification';
import { normalizeReplyText } from './replyText';
import { parseScientificName } from './scientificName';

function parseName(scientificName: string | null) {
  return parseScientificName(normalizeReplyText(scientificName));
}

/** "Fragaria × ananassa" and "Fragaria ananassa" are one species. */
function removeHybridSign(epithet: string): string {
  return epithet.replace('× ', '');
}

/**
 * Returns the crops that an answer can be. A genus matches all its crops. A species matches its own
 * crops (Brassica oleracea has several) and those recorded only by genus, but not its relatives:
 * black nightshade must never be offered as a tomato.
 */
export function findMatchingCrops(
  crops: readonly Crop[],
  reply: Pick<RecognitionReply, 'scientificName'>,
): Crop[] {
  const answer = parseName(reply.scientificName);
  return crops.filter((crop) => {
    const cropName = parseName(crop.scientificName);
    if (answer === null || cropName?.genus !== answer.genus) {
      return false;
    }
    return (
      answer.epithet === null ||
      cropName.epithet === null ||
      removeHybridSign(cropName.epithet) === removeHybridSign(answer.epithet)
    );
  });
}
