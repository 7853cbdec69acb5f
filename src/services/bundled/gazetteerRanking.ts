export const MAX_RESULT_COUNT = 8;

/** GeoNames lists former names, so a far weaker match by another name reads as a wrong result. */
const MAX_ALTERNATE_SCORE_GAP = 2.5;

interface Match {
  townRow: number;
  score: number;
  /** The town matched by a name other than the one that its result shows. */
  isAlternate: boolean;
}

/** The best towns seen so far. A town that matches by several names keeps its highest score. */
export interface Ranking {
  addTown(match: Match): void;
  /** The score that a further town must exceed to enter. */
  getCutoffScore(): number;
  /** Highest score first. */
  getTownRows(): number[];
}

export function createRanking(): Ranking {
  let matches: Match[] = [];

  return {
    addTown(match) {
      if (matches.some(({ townRow, score }) => townRow === match.townRow && score >= match.score)) {
        return;
      }
      matches = [...matches.filter(({ townRow }) => townRow !== match.townRow), match]
        .sort((first, second) => second.score - first.score)
        .slice(0, MAX_RESULT_COUNT);
    },
    getCutoffScore: () =>
      matches.length < MAX_RESULT_COUNT ? -Infinity : matches[MAX_RESULT_COUNT - 1].score,
    getTownRows: () =>
      matches
        .filter(
          ({ score, isAlternate }) => !isAlternate || matches[0].score - score <= MAX_ALTERNATE_SCORE_GAP,
        )
        .map(({ townRow }) => townRow),
  };
}
