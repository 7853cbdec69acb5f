import { buildPlanting, buildTask } from '../../../test/recordBuilders';
import { buildClimate, SOUTHERN_MARITIME_CLIMATE } from '../../../test/sowing/sowingBuilders';
import { CROP_CATALOG } from '../crops/cropCatalog';
import { computeTaskDates } from './taskDates';

const lettuce = CROP_CATALOG.find(({ id }) => id === 'lettuce')!;

// The window opens on 20 April, and the plants need 35 days indoors.
function computeOutdoorDate(indoorDate: string) {
  return computeTaskDates({
    climate: buildClimate(),
    crop: lettuce,
    planting: buildPlanting({ cropId: 'lettuce', dtm: 45, weeksIndoors: 4, frostTender: false }),
    tasks: [buildTask({ kind: 'startIndoors', actualDate: indoorDate })],
    today: indoorDate,
  }).outdoor;
}

it('sets no deadline for a window that is open all year', () => {
  const planting = buildPlanting({ cropId: 'lettuce', dtm: 45, frostTender: false });
  const input = {
    climate: SOUTHERN_MARITIME_CLIMATE,
    crop: lettuce,
    planting,
    tasks: [],
    today: '2027-09-01',
  };

  expect(computeTaskDates(input).deadline).toBeNull();
});

describe('a hardy crop started indoors early', () => {
  it('goes out early by as many days', () => {
    expect(computeOutdoorDate('2027-03-06')).toBe('2027-04-10');
  });

  it('goes out at most 21 days before its window', () => {
    expect(computeOutdoorDate('2027-01-10')).toBe('2027-03-30');
  });
});
