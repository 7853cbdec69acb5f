import fc from 'fast-check';
import { readClimateTable } from '../../../../scripts/climate/tableFile';
import { readGazetteerTable } from '../../../../scripts/gazetteer/tableFile';
import { getHemisphere } from '../../../domain/dates/season';
import { estimateClimate } from '../../../domain/frost/estimateClimate';
import { climateSummarySchema } from '../../../domain/records/garden';
import { createGazetteer } from '../gazetteer';
import { createBundledClimateSource } from './bundledClimateSource';

const pendingTable = readClimateTable();
const gazetteer = createGazetteer(readGazetteerTable);
const source = createBundledClimateSource(() => pendingTable, gazetteer);

async function estimateAt(lat: number, lon: number) {
  const result = await source.getClimateHistory(lat, lon, 30);
  if (!result.isOk) {
    throw new Error(`getClimateHistory failed with errorCode ${result.errorCode}`);
  }
  return estimateClimate(getHemisphere(lat), result.value);
}

// The ranges are model-compiled from customary local advice on when to plant out tender crops.
it.each([
  ['London', 51.51, -0.13, '04-20', '05-20'],
  ['Leeds', 53.8, -1.55, '05-05', '06-01'],
  ['Edinburgh', 55.95, -3.2, '05-05', '06-05'],
  ['Dublin', 53.33, -6.25, '04-20', '05-20'],
  ['Minneapolis', 44.98, -93.26, '05-05', '05-31'],
  ['Canberra', -35.28, 149.13, '10-20', '11-20'],
])(
  'gives %s a spring safe date that a local gardener would expect',
  async (_name, lat, lon, earliest, latest) => {
    const { lastSpringSafe } = await estimateAt(lat, lon);

    expect([earliest, lastSpringSafe, latest].sort()).toEqual([earliest, lastSpringSafe, latest]);
  },
);

it('gives Singapore no frost date', async () => {
  expect(await estimateAt(1.29, 103.85)).toMatchObject({
    frostPattern: 'rare',
    lastSpringMedian: null,
    earliestFrost: null,
  });
});

it('gives the Arctic coast frost in every month', async () => {
  expect((await estimateAt(71.29, -156.79)).frostPattern).toBe('yearRound');
});

it('gives the same climate on both sides of the antimeridian', async () => {
  expect(await estimateAt(66, 180)).toEqual(await estimateAt(66, -180));
});

it('gives a storable summary, with nights below the daily mean, anywhere on Earth', async () => {
  const createDegrees = (max: number) =>
    fc.integer({ min: -100 * max, max: 100 * max }).map((value) => value / 100);
  await fc.assert(
    fc.asyncProperty(createDegrees(90), createDegrees(180), async (lat, lon) => {
      const estimate = await estimateAt(lat, lon);

      climateSummarySchema.parse({ id: 'climate', gardenId: 'garden', ...estimate });
      expect(estimate.monthlyMeanMinC.filter((minC, index) => minC > estimate.monthlyMeanC[index])).toEqual(
        [],
      );
    }),
    {
      numRuns: 40,
      examples: [
        [90, 180],
        [-90, -180],
        [0, 0],
      ],
    },
  );
});

it('does not load the table before the first lookup', () => {
  const loadTable = jest.fn();

  createBundledClimateSource(loadTable, gazetteer);

  expect(loadTable).not.toHaveBeenCalled();
});
