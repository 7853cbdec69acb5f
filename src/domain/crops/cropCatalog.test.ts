import { loadTownClimate, TOWNS, type TownName } from '../../../test/sowing/bundledClimates';
import { cropSchema, type Crop } from '../records/crop';
import { assessBedSuitability, computeCropRequirements } from '../sowing/bedSuitability';
import { getSowingTraits } from '../sowing/sowingTraits';
import { computeOpenSkyHours } from '../sun/effectiveHours';
import { OTHER_NAMES } from './catalog/otherNames';
import { CROP_CATALOG } from './cropCatalog';

function getCrops(cropIds: string[]): Crop[] {
  return cropIds.map((cropId) => CROP_CATALOG.find((crop) => crop.id === cropId)!);
}

/** `lightShare` is the share of the open sky's light that the bed receives. */
async function assessCrops(townName: TownName, crops: readonly Crop[], lightShare = 1) {
  const climate = await loadTownClimate(townName);
  const monthlyHours = computeOpenSkyHours(TOWNS[townName]).map((hours) => hours * lightShare);
  return crops.map((crop) => {
    const input = { climate, traits: getSowingTraits(crop), season: 2027, minEffHours: crop.minEffHours };
    return { cropId: crop.id, ...assessBedSuitability(computeCropRequirements(input), monthlyHours) };
  });
}

describe('CROP_CATALOG', () => {
  it('holds at least 100 valid crops', () => {
    expect(cropSchema.array().parse(CROP_CATALOG).length).toBeGreaterThanOrEqual(100);
  });

  it.each(['id', 'name'] as const)('gives each crop a unique %s', (field) => {
    expect(new Set(CROP_CATALOG.map((crop) => crop[field])).size).toBe(CROP_CATALOG.length);
  });

  it('gives every crop a family', () => {
    expect(CROP_CATALOG.filter((crop) => crop.family === null)).toEqual([]);
  });

  it('lists other names only for crops that exist', () => {
    expect(getCrops([...OTHER_NAMES.keys()])).not.toContain(undefined);
  });

  it('gives crops that stand through frost no harvest window', () => {
    expect(getCrops(['leek', 'kale', 'parsnip']).map((crop) => crop.harvestWindowDays)).toEqual([0, 0, 0]);
  });

  it.each(['Edinburgh', 'Miami', 'Melbourne'] as const)(
    'finds an open bed in %s bright enough for every crop',
    async (townName) => {
      const assessments = await assessCrops(townName, CROP_CATALOG);

      expect(assessments.filter(({ light }) => light && light.meanEffHours < light.minEffHours)).toEqual([]);
    },
  );

  it.each(['Leeds', 'Minneapolis'] as const)(
    'fits the common long-season crops into a %s season',
    async (townName) => {
      const crops = getCrops(['tomato', 'sweet-pepper', 'winter-squash', 'onion', 'sweetcorn', 'potato']);

      const assessments = await assessCrops(townName, crops);

      expect(assessments.filter(({ verdict }) => verdict !== 'suited')).toEqual([]);
    },
  );

  it.each([
    [0.75, ['tomato', 'lettuce', 'mint']],
    [0.45, ['lettuce', 'mint']],
    [0.25, ['mint']],
  ])('with %s of the open sky’s light suits %j', async (lightShare, expectedIds) => {
    const assessments = await assessCrops('Leeds', getCrops(['tomato', 'lettuce', 'mint']), lightShare);

    expect(assessments.filter(({ verdict }) => verdict === 'suited').map(({ cropId }) => cropId)).toEqual(
      expectedIds,
    );
  });
});
