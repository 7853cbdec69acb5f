import { buildClimate, SOUTHERN_MARITIME_CLIMATE } from '../../../test/sowing/sowingBuilders';
import { RIPENING_DAYS_BY_CROP_ID } from '../crops/catalog/ripeningDays';
import { CROP_CATALOG } from '../crops/cropCatalog';
import { indexById } from '../records/collections';
import { computeHarvestStartDate } from './sowingDates';
import { getSowingTraits } from './sowingTraits';

const cropsById = indexById(CROP_CATALOG);

function computeHarvestDate(cropId: string, outdoorDate: string, climate = buildClimate()) {
  return computeHarvestStartDate(climate, getSowingTraits(cropsById.get(cropId)!), outdoorDate);
}

// The spring median date is 20 April, the safe date 4 May and the autumn median date 10 October.
describe('the first harvest of a perennial', () => {
  it('is dtm days after planting when that is in its harvest season', () => {
    expect(computeHarvestDate('strawberry', '2027-04-20')).toBe('2027-07-04');
  });

  it('is in the next June for strawberries planted in September', () => {
    expect(computeHarvestDate('strawberry', '2027-09-01')).toBe('2028-06-14');
  });

  it('is in summer for raspberries planted in April, not on the anniversary', () => {
    expect(computeHarvestDate('raspberry', '2027-04-20')).toBe('2028-06-29');
  });

  it('waits for the safe date when a herb would mature in winter', () => {
    expect(computeHarvestDate('rosemary', '2027-08-25')).toBe('2028-05-04');
  });

  it('does not wait for a herb where frost is rare', () => {
    expect(computeHarvestDate('mint', '2027-06-01', SOUTHERN_MARITIME_CLIMATE)).toBe('2027-07-16');
  });

  it('has ripening days for perennials only', () => {
    const lifecycles = [...RIPENING_DAYS_BY_CROP_ID.keys()].map((cropId) => cropsById.get(cropId)?.lifecycle);

    expect(new Set(lifecycles)).toEqual(new Set(['perennial']));
  });
});
