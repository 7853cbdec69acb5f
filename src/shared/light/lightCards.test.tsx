import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { buildBed, buildGarden, buildObstacle } from '../../../test/recordBuilders';
import { pressButton, renderComponent } from '../../../test/renderApp';
import { BedPlanThumbnail } from './BedPlanThumbnail';
import { LightCostCard } from './LightCostCard';
import { LightMapCard } from './LightMapCard';
import { MonthlyLightChart } from './MonthlyLightChart';

const bed = buildBed();
const westFence = buildObstacle({ bearingDeg: 270, distanceM: 1.5 });

describe('LightMapCard', () => {
  it('names the end away from a fence as the brightest', async () => {
    await renderComponent(<LightMapCard bed={bed} obstacles={[westFence]} />);

    expect(screen.getByText(/^In June the right side is brightest.*The left side gets/)).toBeOnTheScreen();
  });

  it('starts in December in the south, and steps into January', async () => {
    const records = { gardens: [buildGarden({ lat: -37.81 })] };
    await renderComponent(<LightMapCard bed={bed} obstacles={[]} />, { records });

    await pressButton('Light map: next month');

    expect(screen.getByText(/much the same light in January/)).toBeOnTheScreen();
  });
});

describe('LightCostCard', () => {
  it('gives the difference from an open bed for a single obstacle', async () => {
    await renderComponent(<LightCostCard bed={buildBed({ facingDeg: 90 })} obstacles={[buildObstacle()]} />);

    expect(screen.getByText('Fence to the west')).toBeOnTheScreen();
    // The reference gives 9.91 h open and 6.11 h beside this fence.
    expect(screen.getByText('+3.8 h')).toBeOnTheScreen();
  });

  it('says so when an obstacle costs nothing', async () => {
    const northFence = buildObstacle({ bearingDeg: 0, distanceM: 20 });

    await renderComponent(<LightCostCard bed={bed} obstacles={[northFence]} />);

    expect(screen.getByText('Nothing takes light from this bed in June.')).toBeOnTheScreen();
  });
});

describe('MonthlyLightChart', () => {
  it('speaks the hours and class of each month', async () => {
    await renderComponent(<MonthlyLightChart monthlyHours={bed.monthlyEffHours} />);

    expect(
      screen.getByRole('img', { name: /January 1.8 hours, Shade.*June 9.9 hours, Full sun/ }),
    ).toBeOnTheScreen();
  });
});

describe('BedPlanThumbnail', () => {
  it('draws 50 obstacles with as many paths as one', async () => {
    const countPaths = async (obstacleCount) => {
      const obstacles = Array.from({ length: obstacleCount }, () => westFence);
      await renderComponent(<BedPlanThumbnail bed={bed} obstacles={obstacles} size={88} />);
      return screen.UNSAFE_getAllByType(Path).length;
    };

    expect(await countPaths(50)).toBe(await countPaths(1));
  });
});
