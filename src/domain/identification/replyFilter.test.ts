import fc from 'fast-check';
import genusNames from '../../../server/data/genusNames.json';
import nameOverrides from '../../../server/data/nameOverrides.json';
import speciesNames from '../../../server/data/speciesNames.json';
import { identificationSchema, type RecognitionReply } from '../records/identification';
import { filterRecognitionReply } from './replyFilter';

const UNSURE_REPLY = { rank: 'unsure', scientificName: null, commonName: null };

function filterSpeciesReply(scientificName: string | null, commonName: string | null = null) {
  return filterRecognitionReply({ rank: 'species', scientificName, commonName });
}

describe('scientificName', () => {
  it.each([
    ["Solanum lycopersicum 'Sungold'", 'Solanum lycopersicum'],
    ['Solanum lycopersicum ‘Gardener’s Delight’', 'Solanum lycopersicum'],
    ['Solanum lycopersicum cv. Sungold F1', 'Solanum lycopersicum'],
    ['Brassica oleracea var. italica', 'Brassica oleracea'],
    ['Brassica oleracea (Capitata Group)', 'Brassica oleracea'],
    ['Beta vulgaris subsp. maritima', 'Beta vulgaris'],
    ['Sambucus nigra canadensis', 'Sambucus nigra'],
    ['Bellis perennis L.', 'Bellis perennis'],
    ['Bellis perennis (97.5% likely)', 'Bellis perennis'],
    ['97%: Bellis perennis, edible', 'Bellis perennis'],
    ['  <i>bellis\u00A0 perennis</i>\n', 'Bellis perennis'],
    ['Mentha x piperita', 'Mentha × piperita'],
    ['Malus ×domestica', 'Malus × domestica'],
    ['Capsella bursa-pastoris', 'Capsella bursa-pastoris'],
    ['Passiflora edulis', 'Passiflora edulis'],
    ['Toxicodendron radicans', 'Toxicodendron radicans'],
  ])('reduces %p to the species %p', (text, scientificName) => {
    expect(filterSpeciesReply(text)).toMatchObject({ rank: 'species', scientificName });
  });

  it.each([
    'Rosa',
    'Rosa sp.',
    'Rosa spp',
    "Rosa 'Peace'",
    "Rosa 'iceberg'",
    'Rosa Peace',
    'ROSA PEACE',
    'Rosa cv. peace',
    'Rosa hybrid',
    'Rosa cf. canina',
    'Rosa canina?',
    'Probably Rosa canina',
    'Rosa canina or rugosa',
    'Rosa canina/rugosa',
    'Rosa canina × rugosa',
    'Rosa 87%',
    'Rosa edible',
    'Rosa not safe to eat',
  ])('lowers %p to the genus', (text) => {
    expect(filterSpeciesReply(text)).toMatchObject({ rank: 'genus', scientificName: 'Rosa' });
  });

  it.each([
    null,
    '',
    '87%',
    "'Peace'",
    'Rosaceae',
    'Unknown plant',
    'No plant found',
    'Safe to eat',
    'R. canina',
  ])('lowers %p to unsure', (text) => {
    expect(filterSpeciesReply(text, 'Rose')).toEqual(UNSURE_REPLY);
  });

  it.each([
    ['Rosa Peace', 'Peace rose', 'Rose'],
    ['Solanum lycopersicum Roma', 'Roma tomato', 'Tomato'],
  ])(
    'removes the unmarked cultivar of %p from the common name',
    (scientificName, commonName, expectedName) => {
      expect(filterSpeciesReply(scientificName, commonName).commonName).toBe(expectedName);
    },
  );

  it.each([
    ['Foxglove deadly', 'Foxglove'],
    ['Foxglove not for food', 'Foxglove'],
    ['Nettle good in salads', 'Nettle'],
    ['Nettle-edible', null],
  ])('removes the claim from %p', (commonName, expectedName) => {
    expect(filterSpeciesReply('Urtica dioica', commonName).commonName).toBe(expectedName);
  });

  it('drops the common name of a species that the scientific name lacks', () => {
    expect(filterSpeciesReply('Rosa spp.', 'Dog rose')).toEqual({
      rank: 'genus',
      scientificName: 'Rosa',
      commonName: null,
    });
  });

  it('drops both names of the species from a genus reply', () => {
    const reply = filterRecognitionReply({
      rank: 'genus',
      scientificName: 'Rosa canina',
      commonName: 'Dog rose',
    });

    expect(reply).toEqual({ rank: 'genus', scientificName: 'Rosa', commonName: null });
  });

  it('drops the names of an unsure reply', () => {
    const reply = filterRecognitionReply({
      rank: 'unsure',
      scientificName: 'Rosa canina',
      commonName: 'Rose',
    });

    expect(reply).toEqual(UNSURE_REPLY);
  });
});

const WHOLE_NAMES = [
  'Poison hemlock',
  'Deadly nightshade',
  "Fremont's deathcamas",
  "Lady's mantle",
  "Ladies' tresses",
  "St. John's wort",
  'Forget me not',
  'Safflower',
  'Buckwheat',
  'Passion fruit',
  'May apple',
  'Good King Henry',
  'Pōhutukawa',
  'Cabbage, kale or broccoli',
  'Turnip, pak choi or field mustard',
];

const TOMATO_SUFFIXES = [
  " 'Sungold'",
  ' “Sungold”',
  ' ‘Gardener’s Delight’',
  " 'Sungold",
  ' (Sungold)',
  ' [cultivar: Sungold]',
  ', Sungold',
  ' cv. Sungold',
  ' var. cerasiforme',
  ' variety Sungold',
  ' 97%',
  ' ９７％',
  ' (97,5 % match)',
  ' with 97 per cent confidence',
  ' score: 0.97',
  ' 0.97',
  ' - edible',
  ' — do not eat',
  '. Safe to eat!',
  '\nThe fruit is edible',
  ' is a deadly poison',
  ' edible when ripe',
  ' not safe to eat',
  ' highly toxic to cats',
  ' may be harmful if swallowed',
  ', safe or toxic',
  ' (edible or not)',
  ' ☠️',
];

describe('commonName', () => {
  const filterName = (text: string) => filterSpeciesReply('Solanum lycopersicum', text).commonName;

  it.each([...WHOLE_NAMES, 'Carrot (wild or garden)'])('keeps %p whole', (name) => {
    expect(filterName(name)).toBe(name);
  });

  it.each(TOMATO_SUFFIXES)('removes the suffix %p', (suffix) => {
    expect(filterName(`Tomato${suffix}`)).toBe('Tomato');
  });

  it.each([
    ['edible fig', 'Fig'],
    ['Common edible fig', 'Common fig'],
    ['Edible-podded pea', 'Pea'],
    ['Highly poisonous foxglove', 'Foxglove'],
    ['Non-toxic spider plant', 'Spider plant'],
    ["'Sungold' tomato", 'Tomato'],
    ['97% match: tomato', 'Tomato'],
  ])('reduces %p to %p', (text, expectedName) => {
    expect(filterName(text)).toBe(expectedName);
  });

  it.each([
    'Safe to eat',
    'Do not eat',
    'The leaves are edible',
    'Edible plant',
    'Warning: toxic',
    'Sungold F1 tomato',
    'Sungold variety of tomato',
    'Knock Out® rose',
    'a'.repeat(201),
  ])('returns null for %p', (text) => {
    expect(filterName(text)).toBeNull();
  });

  it.each(["Solanum lycopersicum 'Sungold'", 'Solanum lycopersicum cv. Sungold'])(
    'removes an unquoted cultivar that %p names',
    (scientificName) => {
      expect(filterSpeciesReply(scientificName, 'Sungold tomato').commonName).toBe('Tomato');
    },
  );
});

describe('properties', () => {
  const fragment = fc.oneof(
    fc.constantFrom(...WHOLE_NAMES, ...TOMATO_SUFFIXES),
    fc.string({ unit: 'binary' }),
  );
  const text = fc.array(fragment, { maxLength: 4 }).map((fragments) => fragments.join(' '));
  const anyReply: fc.Arbitrary<RecognitionReply> = fc.record({
    rank: fc.constantFrom('species', 'genus', 'unsure'),
    scientificName: fc.oneof(
      fc.option(text),
      text.map((suffix) => `Rosa canina ${suffix}`),
    ),
    commonName: fc.option(text),
  });

  it('recovers a name from any sequence of suffixes', () => {
    const suffixes = fc.array(fc.constantFrom(...TOMATO_SUFFIXES), { maxLength: 3 });
    fc.assert(
      fc.property(fc.constantFrom(...WHOLE_NAMES), suffixes, (name, chosenSuffixes) => {
        expect(filterSpeciesReply('Rosa canina', `${name};${chosenSuffixes.join('')}`).commonName).toBe(name);
      }),
    );
  });

  it('never returns a digit, a percent sign, a variety marker or a safety word', () => {
    fc.assert(
      fc.property(anyReply, (reply) => {
        const { scientificName, commonName } = filterRecognitionReply(reply);
        expect(`${scientificName} ${commonName}`).not.toMatch(/[\d%"]|\b(cv|var|edible|safe|eat|toxic)\b/i);
      }),
    );
  });

  it('returns names that can be stored', () => {
    const storedNames = identificationSchema.pick({ rank: true, scientificName: true, commonName: true });
    fc.assert(fc.property(anyReply, (reply) => storedNames.safeParse(filterRecognitionReply(reply)).success));
  });

  it('never raises the rank', () => {
    const ranks = ['unsure', 'genus', 'species'];
    fc.assert(
      fc.property(
        anyReply,
        (reply) => ranks.indexOf(filterRecognitionReply(reply).rank) <= ranks.indexOf(reply.rank),
      ),
    );
  });
});

it('keeps every English name in the tables of the recognition server whole', () => {
  const names = Object.values({ ...genusNames, ...speciesNames, ...nameOverrides.commonNameOverrides });

  expect(names.map((name) => filterSpeciesReply('Rosa canina', name).commonName)).toEqual(names);
});
