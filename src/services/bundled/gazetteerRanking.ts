export const MAX_RESULT_COUNT = 8;

/** The best towns seen so far. A town that matches by several names keeps its highest score. */
export interface Ranking {
  addTown(townRow: number, score: number): void;
  /** The score that a further town must exceed to enter. */
  getCutoffScore(): number;
  /** Highest score first. */
  getTownRows(): number[];
}

export function createRanking(): Ranking {
  let entries: { townRow: number; score: number }[] = [];

  return {
    addTown(townRow, score) {
      if (entries.some((entry) => entry.townRow === townRow && entry.score >= score)) {
        return;
      }
      entries = [...entries.filter((entry) => entry.townRow !== townRow), { townRow, score }]
        .sort((first, second) => second.score - first.score)
        .slice(0, MAX_RESULT_COUNT);
    },
    getCutoffScore: () =>
      entries.length < MAX_RESULT_COUNT ? -Infinity : entries[MAX_RESULT_COUNT - 1].score,
    getTownRows: () => entries.map((entry) => entry.townRow),
  };
}
