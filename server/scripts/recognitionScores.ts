import { getGenus, type ClassName } from '../src/models/classNames.ts';
import type { RecognitionReply } from '../src/recognition/recognizer.ts';

const MIN_PRECISION = 0.95;
const MIN_COVERAGE = 0.33;
const MIN_ENGLISH_NAME_SHARE = 0.95;

export interface PhotoResult {
  expectedName: ClassName;
  reply: RecognitionReply;
}

export interface Score {
  label: string;
  count: number;
  totalCount: number;
  isPassing: boolean;
}

/** Compares species when both the label and the answer name one, and genera otherwise. */
export function isWrongAnswer({ expectedName, reply }: PhotoResult): boolean {
  if (reply.scientificName === null) {
    return false;
  }
  if (expectedName === null) {
    return true;
  }
  const isGenusOnly = reply.rank === 'genus' || expectedName === getGenus(expectedName);
  return isGenusOnly
    ? getGenus(reply.scientificName) !== getGenus(expectedName)
    : reply.scientificName !== expectedName;
}

function computeShareScore(
  label: string,
  matches: PhotoResult[],
  results: PhotoResult[],
  minShare: number,
): Score {
  return {
    label,
    count: matches.length,
    totalCount: results.length,
    isPassing: matches.length / results.length >= minShare,
  };
}

export function computeScores(results: PhotoResult[]): Score[] {
  const isAnswered = (result: PhotoResult) => result.reply.rank !== 'unsure';
  const answers = results.filter(isAnswered);
  const correctAnswers = answers.filter((result) => !isWrongAnswer(result));
  const namedAnswers = answers.filter((result) => result.reply.commonName !== null);
  const plants = results.filter((result) => result.expectedName !== null);
  const nonPlants = results.filter((result) => result.expectedName === null);
  const answeredNonPlantCount = nonPlants.filter(isAnswered).length;

  return [
    computeShareScore('Precision', correctAnswers, answers, MIN_PRECISION),
    computeShareScore('Coverage', plants.filter(isAnswered), plants, MIN_COVERAGE),
    computeShareScore('English names', namedAnswers, answers, MIN_ENGLISH_NAME_SHARE),
    {
      label: 'Non-plants answered',
      count: answeredNonPlantCount,
      totalCount: nonPlants.length,
      isPassing: answeredNonPlantCount === 0,
    },
  ];
}
