import genusNames from '../../data/genusNames.json' with { type: 'json' };
import nameOverrides from '../../data/nameOverrides.json' with { type: 'json' };
import speciesNames from '../../data/speciesNames.json' with { type: 'json' };
import { getGenus } from '../models/classNames.ts';

const GARDEN_NAMES = new Map(
  Object.entries({ ...nameOverrides.commonNameOverrides, ...genusNames, ...speciesNames }),
);

/**
 * Prefers the project's garden names to the inat labels, which are North American. An unnamed species
 * takes the name of its genus, and an unnamed genus is "<species> relative".
 */
export function findEnglishName(
  scientificName: string,
  inatNames: ReadonlyMap<string, string>,
): string | null {
  const genus = getGenus(scientificName);
  const name = GARDEN_NAMES.get(scientificName) ?? inatNames.get(scientificName) ?? GARDEN_NAMES.get(genus);
  if (name) {
    return name;
  }
  const relative = [...GARDEN_NAMES, ...inatNames].find(([otherName]) => getGenus(otherName) === genus);
  return relative ? `${relative[1]} relative` : null;
}
