import { buildBed } from '../../../test/recordBuilders';
import { loadTownClimate, type TownName } from '../../../test/sowing/bundledClimates';
import { CROP_CATALOG } from '../crops/cropCatalog';
import { indexById } from '../records/collections';
import { assessCropFit } from './cropOutlook';
import { HARDINESS_C_BY_CROP_ID, HEAT_LOVING_CROP_IDS, HEAT_SENSITIVE_CROP_IDS } from './temperatureLimits';

const cropsById = indexById(CROP_CATALOG);

describe('temperature limits', () => {
  it('name only catalogue crops', () => {
    const cropIds = [...HEAT_LOVING_CROP_IDS, ...HEAT_SENSITIVE_CROP_IDS, ...HARDINESS_C_BY_CROP_ID.keys()];

    expect(cropIds.filter((cropId) => !cropsById.has(cropId))).toEqual([]);
  });

  it.each<[string, TownName, string, string]>([
    ['watermelon', 'Leeds', 'marginal', 'coolSummer'],
    ['watermelon', 'Madrid', 'suited', 'enoughLight'],
    ['courgette', 'Leeds', 'suited', 'enoughLight'],
    ['raspberry', 'Phoenix', 'marginal', 'hotSummer'],
    ['rosemary', 'Minneapolis', 'marginal', 'coldWinter'],
    ['rosemary', 'Leeds', 'suited', 'enoughLight'],
  ])('make %s in a bright bed in %s %s', async (cropId, townName, verdict, reason) => {
    const context = { climate: await loadTownClimate(townName), season: 2027 };

    expect(assessCropFit(context, cropsById.get(cropId)!, buildBed())).toMatchObject({ verdict, reason });
  });
});
