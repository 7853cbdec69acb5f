import fc from 'fast-check';
import { buildBed } from '../../../test/recordBuilders';
import { buildClimate, EQUATORIAL_CLIMATE } from '../../../test/sowing/sowingBuilders';
import { CROP_CATALOG } from '../crops/cropCatalog';
import { addDays } from '../dates/isoDate';
import { indexById } from '../records/collections';
import { LIGHT_CLASSES } from '../sun/lightClass';
import { assessLightFit, checkFit, computeSeasonEndDate, countFittingBeds } from './fitCheck';

// The first autumn frost is on 10 October.
const climate = buildClimate();
const cropsById = indexById(CROP_CATALOG);
const openSkyHours = buildBed().monthlyEffHours;
const input = {
  climate,
  openSkyHours,
  beds: [buildBed()],
  tagRating: 'full',
  crop: null,
  plantingDate: '2027-05-15',
} as const;

function buildEvenBed(hours: number) {
  return buildBed({ id: `${hours}`, monthlyEffHours: Array(12).fill(hours) });
}

it.each([
  ['full', 6, 'fits'],
  ['full', 5.9, 'tooShady'],
  ['part', 6, 'tooSunny'],
  ['part', 3, 'fits'],
  ['part', 2.9, 'tooShady'],
  ['shade', 3, 'tooSunny'],
  ['shade', 2.9, 'fits'],
] as const)('a %s tag at %d hours is %s', (tagRating, hours, expectedVerdict) => {
  expect(assessLightFit(tagRating, hours).verdict).toBe(expectedVerdict);
});

it.each([
  ['any other plant', null, '2027-05-15', '2027-10-10'],
  ['any other plant after the frost', null, '2027-11-01', '2028-10-10'],
  ['a perennial', 'rhubarb', '2027-05-15', '2027-10-10'],
  ['an annual', 'radish', '2027-05-01', '2027-06-05'],
  ['a late tender annual', 'tomato', '2027-08-01', '2027-10-10'],
])('ends the season of %s', (_description, cropId, plantingDate, expectedDate) => {
  expect(computeSeasonEndDate(climate, cropsById.get(cropId ?? '') ?? null, plantingDate)).toBe(expectedDate);
});

it('uses twelve calendar months without frost', () => {
  expect(computeSeasonEndDate(EQUATORIAL_CLIMATE, null, '2027-05-15')).toBe('2028-04-30');
});

it('weights each month by its days in the period', () => {
  const { bedFits } = checkFit({ ...input, plantingDate: '2027-09-01' });

  expect(bedFits[0].meanEffHours).toBeCloseTo((30 * 5.95 + 10 * 3.84) / 40);
});

it('reports that an open bed is too shady under a low autumn sun', () => {
  expect(checkFit({ ...input, plantingDate: '2027-09-01' }).openSkyFit.verdict).toBe('tooShady');
});

it('puts the bed that misses the rating by the fewest hours first', () => {
  const { bedFits } = checkFit({ ...input, tagRating: 'part', beds: [9, 1, 2.8, 6.5].map(buildEvenBed) });

  expect(bedFits.map((fit) => fit.bed.id)).toEqual(['2.8', '6.5', '1', '9']);
});

it('gives the opening of the next window for a tender crop before the safe date', () => {
  const crop = cropsById.get('tomato')!;

  expect(checkFit({ ...input, crop, plantingDate: '2027-04-01' }).nextWindowDate).toBe('2027-05-04');
  expect(checkFit({ ...input, crop }).nextWindowDate).toBeNull();
});

it('fits every bed to exactly one rating, for any plant and date', () => {
  const queryArbitrary = fc.record({
    climate: fc.constantFrom(climate, EQUATORIAL_CLIMATE),
    crop: fc.option(fc.constantFrom(...CROP_CATALOG)),
    plantingDate: fc.nat(365).map((dayCount) => addDays('2027-01-01', dayCount)),
  });
  fc.assert(
    fc.property(queryArbitrary, (query) => {
      const checks = LIGHT_CLASSES.map((tagRating) => checkFit({ ...input, ...query, tagRating }));

      expect(checks.map(countFittingBeds).sort()).toEqual([0, 0, 1]);
      expect(checks[0].bedFits[0].meanEffHours).toBeGreaterThan(1);
    }),
  );
});
