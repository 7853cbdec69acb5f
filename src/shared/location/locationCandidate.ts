import { getCustomaryUnits, type GardenLocation } from '../../domain/places/gardenLocation';
import type { Coordinates } from '../../domain/records/garden';
import type { UnitSystem } from '../../domain/settings/settings';
import { foldText } from '../../domain/text/foldText';
import type { Place } from '../../services/placeSearch';
import { formatCoordinates } from './locationText';

/** A town or a pair of coordinates that the gardener can choose. */
export interface LocationCandidate {
  location: GardenLocation;
  title: string;
  subtitle?: string;
  /** Null when the country is unknown. */
  customaryUnits: UnitSystem | null;
}

export function buildPlaceCandidate({ name, region, country, lat, lon }: Place): LocationCandidate {
  // "Leeds, England", but "Madrid, Spain" rather than "Madrid, Madrid", and "Singapore" alone.
  const area = [region, country].find(
    (areaName) => areaName !== null && foldText(areaName) !== foldText(name),
  );
  return {
    location: { name: area ? `${name}, ${area}` : name, lat, lon },
    title: name,
    subtitle: region === null ? country : `${region}, ${country}`,
    customaryUnits: getCustomaryUnits(country),
  };
}

export function buildCoordinateCandidate(coordinates: Coordinates): LocationCandidate {
  const name = formatCoordinates(coordinates);
  return { location: { name, ...coordinates }, title: name, customaryUnits: null };
}
