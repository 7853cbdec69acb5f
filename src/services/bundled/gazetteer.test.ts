import fc from 'fast-check';
import { findMisses, readLabeledQueries } from '../../../scripts/gazetteer/placeEvaluation';
import { readGazetteerTable } from '../../../scripts/gazetteer/tableFile';
import { createBundledPlaceSearch, createGazetteer } from './gazetteer';
import { MAX_RESULT_COUNT } from './gazetteerRanking';

const gazetteer = createGazetteer(readGazetteerTable);

async function searchLabels(text: string): Promise<string[]> {
  const places = await gazetteer.searchTowns(text);
  return places.map(({ name, region, country }) => `${name}, ${region}, ${country}`);
}

describe('searchTowns', () => {
  it.each([
    ['zurich', 'Zürich, Zurich, Switzerland'],
    ['München', 'Munich, Bavaria, Germany'],
    ['Munich', 'Munich, Bavaria, Germany'],
    ['portland maine', 'Portland, Maine, United States'],
    ['Portland, OR', 'Portland, Oregon, United States'],
    ['st albans', 'St Albans, England, United Kingdom'],
    [' LEEDS ', 'Leeds, England, United Kingdom'],
    ['Columbus IN', 'Columbus, Indiana, United States'],
    ['portland ma', 'Portland, Maine, United States'],
    ['Edinbrugh', 'Edinburgh, Scotland, United Kingdom'],
    ['Leeds, Elmet', 'Leeds, England, United Kingdom'],
    ['Москва', 'Moscow, Moscow, Russia'],
    ['lo', 'London, England, United Kingdom'],
    ['LA', 'Los Angeles, California, United States'],
  ])('puts the intended town first for %j, with its region and country', async (text, expectedLabel) => {
    expect((await searchLabels(text))[0]).toBe(expectedLabel);
  });

  it('finds every labelled query in its first three results', async () => {
    expect(await findMisses(gazetteer, readLabeledQueries('scripts/gazetteer/queries.csv'))).toEqual([]);
  });

  it('reads a final "st" both as "saint" and as the start of a word', async () => {
    const names = (await gazetteer.searchTowns('st')).map((place) => place.name);

    expect(names).toEqual(expect.arrayContaining(['Saint Petersburg', 'Stockholm']));
  });

  it('leaves out small towns that once had the name of a city', async () => {
    const names = (await gazetteer.searchTowns('leeds')).map((place) => place.name);

    expect(new Set(names)).toEqual(new Set(['Leeds']));
  });

  it('names the county where a region has two towns of one name', async () => {
    expect(await searchLabels('newport uk')).toContain('Newport, Isle of Wight, England, United Kingdom');
  });

  it.each(['', '  ', ',', '?!', 'qqqqqq', '🌱', 'constructor x'.repeat(1000)])(
    'finds nothing for text %#',
    async (text) => {
      expect(await gazetteer.searchTowns(text)).toEqual([]);
    },
  );

  it('returns a short list of distinct towns for any text', async () => {
    const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z ,.]{1,6}$/));
    await fc.assert(
      fc.asyncProperty(anyText, async (text) => {
        const places = await gazetteer.searchTowns(text);
        const distinctCount = new Set(places.map((place) => JSON.stringify(place))).size;
        return places.length <= MAX_RESULT_COUNT && distinctCount === places.length;
      }),
    );
  });
});

describe('findSiteFeatures', () => {
  it.each([
    ['London', 51.50853, -0.12574, 25, 11_911_502],
    ['Denver', 39.73915, -104.9847, 1636, 1_877_368],
    ['Canberra', -35.28346, 149.12807, 571, 374_048],
  ])('matches the GeoNames figures for %s', async (_name, lat, lon, elevationM, population) => {
    const features = await gazetteer.findSiteFeatures({ lat, lon });

    expect(features.elevationM).toBe(elevationM);
    expect(features.nearbyPopulation / population).toBeCloseTo(1, 3);
  });

  it.each([0, 90, -90])('finds no town on the prime meridian at latitude %d', async (lat) => {
    expect(await gazetteer.findSiteFeatures({ lat, lon: 0 })).toEqual({
      elevationM: null,
      nearbyPopulation: 0,
    });
  });
});

describe('createGazetteer', () => {
  it('loads the table once, at the first lookup', async () => {
    const loadTable = jest.fn(readGazetteerTable);
    const lazyGazetteer = createGazetteer(loadTable);
    expect(loadTable).not.toHaveBeenCalled();

    await Promise.all([lazyGazetteer.searchTowns('a'), lazyGazetteer.findSiteFeatures({ lat: 0, lon: 0 })]);

    expect(loadTable).toHaveBeenCalledTimes(1);
  });

  it('loads the table again after a failed load', async () => {
    const loadTable = jest.fn(readGazetteerTable).mockRejectedValueOnce(new Error('load failed'));
    const placeSearch = createBundledPlaceSearch(createGazetteer(loadTable));

    await expect(placeSearch.searchPlaces('leeds')).rejects.toThrow('load failed');
    await expect(placeSearch.searchPlaces('leeds')).resolves.toMatchObject({ isOk: true });
  });
});
