import { SOUTHERN_FROST } from '../../../../test/climateSummaries';
import { buildClimateSummary, buildGarden } from '../../../../test/recordBuilders';
import { resolveGardenClimate } from '../../../domain/frost/resolveGardenClimate';
import { computeFrostBands, computeMonthPoints } from './temperatureChartLayout';

const southernClimate = resolveGardenClimate({
  gardens: [buildGarden({ lat: -35.3 })],
  climateSummaries: [buildClimateSummary(SOUTHERN_FROST)],
  frostLogs: [],
})!;

it('runs a southern axis from July to June', () => {
  const monthIndexes = computeMonthPoints(southernClimate, 365).map((point) => point.monthIndex);

  expect(monthIndexes).toEqual([6, 7, 8, 9, 10, 11, 0, 1, 2, 3, 4, 5]);
});

it('shades from 1 May to 10 October at both ends of a southern axis', () => {
  expect(computeFrostBands(southernClimate, 365)).toEqual([
    { x: -61, width: 163 },
    { x: 304, width: 163 },
  ]);
});
