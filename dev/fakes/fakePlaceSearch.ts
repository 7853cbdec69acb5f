import { foldText } from '../../src/domain/text/foldText';
import type { Place, PlaceSearch } from '../../src/services/placeSearch';
import { respondInMode, type FakeControls, type FakeMode } from './fakeMode';

const FAKE_PLACES: Place[] = [
  { name: 'Leeds', region: 'England', country: 'United Kingdom', lat: 53.796, lon: -1.548 },
  { name: 'London', region: 'England', country: 'United Kingdom', lat: 51.509, lon: -0.126 },
  { name: 'Melbourne', region: 'Victoria', country: 'Australia', lat: -37.814, lon: 144.963 },
  { name: 'Minneapolis', region: 'Minnesota', country: 'United States', lat: 44.98, lon: -93.264 },
  { name: 'Phoenix', region: 'Arizona', country: 'United States', lat: 33.448, lon: -112.074 },
  { name: 'Singapore', region: null, country: 'Singapore', lat: 1.29, lon: 103.85 },
  { name: 'Tromsø', region: 'Troms', country: 'Norway', lat: 69.649, lon: 18.955 },
];

export function createFakePlaceSearch(mode: FakeMode = 'working'): PlaceSearch & FakeControls {
  const fake: PlaceSearch & FakeControls = {
    mode,
    searchPlaces: (text) =>
      respondInMode(fake.mode, () =>
        FAKE_PLACES.filter((place) => foldText(place.name).startsWith(foldText(text))),
      ),
  };
  return fake;
}
