import { getGenus, type ClassName } from '../models/classNames.ts';

const MIN_SPECIES_PROBABILITY = 0.5;
const MIN_GENUS_PROBABILITY = 0.45;

export interface ModelOutput {
  classNames: ClassName[];
  probabilities: ArrayLike<number>;
}

export interface Decision {
  rank: 'species' | 'genus';
  scientificName: string;
}

function addProbability(totals: Map<string, number>, name: string, probability: number): void {
  totals.set(name, (totals.get(name) ?? 0) + probability);
}

function findLikeliestName(totals: Map<string, number>, minProbability: number): string | undefined {
  const candidates = [...totals].filter(([, probability]) => probability >= minProbability);
  return candidates.sort(([, first], [, second]) => second - first)[0]?.[0];
}

/**
 * Averages the models and returns the most specific name that reaches its threshold, or null.
 * Null classes are dropped without renormalizing, so probability on "background" counts against an answer.
 */
export function decideTaxon(outputs: ModelOutput[]): Decision | null {
  const speciesTotals = new Map<string, number>();
  const genusTotals = new Map<string, number>();
  for (const { classNames, probabilities } of outputs) {
    classNames.forEach((className, index) => {
      if (className === null) {
        return;
      }
      const genus = getGenus(className);
      const probability = probabilities[index] / outputs.length;
      addProbability(genusTotals, genus, probability);
      if (className !== genus) {
        addProbability(speciesTotals, className, probability);
      }
    });
  }

  const species = findLikeliestName(speciesTotals, MIN_SPECIES_PROBABILITY);
  if (species) {
    return { rank: 'species', scientificName: species };
  }
  const genus = findLikeliestName(genusTotals, MIN_GENUS_PROBABILITY);
  return genus ? { rank: 'genus', scientificName: genus } : null;
}
