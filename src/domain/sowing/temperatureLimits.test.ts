import { buildBed } from '../../../test/recordBuilders';
import { loadTownClimate, type TownName } from '../../../test/sowing/bundledClimates';
import { CROP_CATALOG } from '../crops/cropCatalog';
import { indexById } from '../records/collections';
import { assessCropFit } from './cropOutlook';
import { HARDINESS_C_BY_CROP_ID, HEAT_SENSITIVE_CROP_IDS, SUMMER_NEEDS } from './temperatureLimits';

const cropsById = indexById(CROP_CATALOG);

const brightBed = buildBed({ monthlyEffHours: Array<number>(12).fill(8) });

describe('temperature limits', () => {
  it('name only catalogue crops', () => {
    const cropIds = [
      ...SUMMER_NEEDS.flatMap((need) => need.cropIds),
      ...HEAT_SENSITIVE_CROP_IDS,
      ...HARDINESS_C_BY_CROP_ID.keys(),
    ];

    expect(cropIds.filter((cropId) => !cropsById.has(cropId))).toEqual([]);
  });

  it.each<[string, TownName, string, string]>([
    ['watermelon', 'Leeds', 'unsuited', 'coldSummer'],
    ['sweet-pepper', 'Leeds', 'marginal', 'coolSummer'],
    ['tomato', 'Leeds', 'suited', 'enoughLight'],
    ['tomato', 'Edinburgh', 'marginal', 'coolSummer'],
    ['courgette', 'Tromsø', 'unsuited', 'coldSummer'],
    ['potato', 'Tromsø', 'marginal', 'partialHarvest'],
    ['okra', 'Minneapolis', 'suited', 'enoughLight'],
    ['celery', 'Phoenix', 'marginal', 'needsFrostCover'],
    ['celery', 'Melbourne', 'suited', 'enoughLight'],
    ['watermelon', 'Madrid', 'suited', 'enoughLight'],
    ['courgette', 'Leeds', 'suited', 'enoughLight'],
    ['raspberry', 'Phoenix', 'marginal', 'hotSummer'],
    ['rosemary', 'Minneapolis', 'marginal', 'coldWinter'],
    ['rosemary', 'Leeds', 'suited', 'enoughLight'],
  ])('make %s in a bright bed in %s %s', async (cropId, townName, verdict, reason) => {
    const context = { climate: await loadTownClimate(townName), season: 2027 };

    expect(assessCropFit(context, cropsById.get(cropId)!, brightBed)).toMatchObject({ verdict, reason });
  });
});
