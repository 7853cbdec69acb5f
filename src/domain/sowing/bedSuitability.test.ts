import {
  buildClimate,
  DESERT_CLIMATE,
  EQUATORIAL_CLIMATE,
  GARLIC_TRAITS,
  LETTUCE_TRAITS,
  TOMATO_TRAITS,
} from '../../../test/sowing/sowingBuilders';
import { assessBedSuitability, computeCropRequirements } from './bedSuitability';

function assessBed(monthlyEffHours: number[], traits = TOMATO_TRAITS, climate = buildClimate()) {
  const requirements = computeCropRequirements({ climate, traits, season: 2027, minEffHours: 6 });
  return assessBedSuitability(requirements, monthlyEffHours);
}

function fillMonths(hours: number): number[] {
  return Array<number>(12).fill(hours);
}

describe('assessBedSuitability', () => {
  it.each([
    [6, 'suited', 'enoughLight'],
    [5.96, 'suited', 'enoughLight'],
    [5.9, 'marginal', 'lowLight'],
    [4.5, 'marginal', 'lowLight'],
    [4.4, 'unsuited', 'tooShady'],
  ])('rates %f of 6 effective hours as %s', (hours, verdict, reason) => {
    expect(assessBed(fillMonths(hours))).toMatchObject({ verdict, reason });
  });

  it('counts only the months in the ground', () => {
    expect(assessBed([0, 0, 0, 0, 7, 7, 7, 7, 7, 7, 0, 0]).light).toEqual({
      meanEffHours: 7,
      minEffHours: 6,
      firstMonthIndex: 4,
      monthCount: 6,
    });
  });

  it('ignores the winter of an overwintered crop', () => {
    expect(assessBed([0, 0, 0, 7, 7, 7, 7, 0, 0, 0, 0, 0], GARLIC_TRAITS).verdict).toBe('suited');
  });

  it('measures the light of an overwintered crop that ripens in the season in which it goes in', () => {
    const frostDates = {
      springMedian: '06-10',
      springSafe: '06-24',
      autumnSafe: '07-27',
      autumnMedian: '08-10',
    };

    const { light } = assessBed(fillMonths(7), { ...GARLIC_TRAITS, dtm: 150 }, buildClimate({ frostDates }));

    expect(light).toMatchObject({ meanEffHours: 7, firstMonthIndex: 7 });
  });

  it('rules out an overwintered crop where hard frost never stops, as at the poles', () => {
    const frostDates = {
      springMedian: '06-29',
      springSafe: '06-30',
      autumnSafe: '07-01',
      autumnMedian: '07-01',
    };
    const climate = buildClimate({ frostPattern: 'yearRound', frostDates });

    expect(assessBed(fillMonths(7), GARLIC_TRAITS, climate)).toEqual({
      verdict: 'unsuited',
      reason: 'tooCold',
      light: null,
    });
  });

  it('lets the brighter of two windows decide', () => {
    const { light } = assessBed([0, 0, 0, 0, 0, 0, 0, 8, 8, 8, 8, 8], TOMATO_TRAITS, DESERT_CLIMATE);

    expect(light?.meanEffHours).toBe(8);
  });

  it('rates a partial harvest as marginal', () => {
    expect(assessBed(fillMonths(9), { ...TOMATO_TRAITS, dtm: 130 })).toMatchObject({
      verdict: 'marginal',
      reason: 'partialHarvest',
    });
  });

  it('rates a marginal window as marginal', () => {
    expect(assessBed(fillMonths(7), LETTUCE_TRAITS, EQUATORIAL_CLIMATE)).toMatchObject({
      verdict: 'marginal',
      reason: 'marginalClimate',
    });
  });

  it('gives the climate as the reason when there is no window', () => {
    expect(assessBed(fillMonths(0), GARLIC_TRAITS, EQUATORIAL_CLIMATE)).toEqual({
      verdict: 'unsuited',
      reason: 'tooWarm',
      light: null,
    });
  });
});
