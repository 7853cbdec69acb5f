import { buildClimateSummary, buildGarden } from '../../../test/recordBuilders';
import type { ClimateSummary } from '../records/garden';
import { getEstimatePrecision, getHardinessZone, getSeasonDayCount } from './climateFigures';
import { resolveGardenClimate } from './resolveGardenClimate';

function buildClimate(summary: Partial<ClimateSummary>, garden = buildGarden()) {
  return resolveGardenClimate({
    gardens: [garden],
    climateSummaries: [buildClimateSummary(summary)],
    frostLogs: [],
  })!;
}

it.each([
  [-60, 1],
  [-28, 5],
  [-17, 7],
  [-7, 8],
  [-6, 9],
  [22, 13],
])('puts a winter minimum of %d C in zone %d', (winterMinC, zone) => {
  expect(getHardinessZone(winterMinC)).toBe(zone);
});

it.each([
  [51.5, -10, 'normal'],
  [51.5, -9.9, 'low'],
  [-45, -15, 'low'],
])('rates the precision at latitude %d with a winter minimum of %d C as %s', (lat, winterMinC, precision) => {
  expect(getEstimatePrecision(buildClimate({ winterMinC }, buildGarden({ lat })))).toBe(precision);
});

it("counts the season from the gardener's own date", () => {
  expect(getSeasonDayCount(buildClimate({}, buildGarden({ ownSpringMedian: '04-30' })))).toBe(178);
});
