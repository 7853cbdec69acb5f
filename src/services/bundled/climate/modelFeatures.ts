import coefficients from '../../../../assets/data/climateCoefficients.json';
import { getHemisphere } from '../../../domain/dates/season';
import { computeDistanceKm } from '../../../domain/places/distance';
import type { Coordinates } from '../../../domain/records/garden';
import { clampValue } from '../../../domain/units/measures';
import type { SiteFeatures } from '../gazetteerSiteFeatures';
import type { RegionalClimate } from './climateTable';

/** Without a town near enough to give `elevationM`, the cell's mean elevation applies. */
export type Site = Coordinates & SiteFeatures;

export interface Region extends Coordinates {
  radiusKm: number;
}

/** The table's July and December values, named by the site's seasons. */
interface SeasonalMeans {
  summerMeanC: number;
  winterMeanC: number;
  summerPrecipitation: number;
  winterPrecipitation: number;
}

/** Near 1 inside the region, 0.37 at its radius and near 0 beyond, so that no border shows in the dates. */
export function computeRegionWeight(site: Coordinates, region: Region): number {
  return Math.exp(-((computeDistanceKm(site, region) / region.radiusKm) ** 4));
}

export function getSeasonalMeans(lat: number, regional: RegionalClimate): SeasonalMeans {
  const isNorth = getHemisphere(lat) === 'north';
  return {
    summerMeanC: isNorth ? regional.julyMeanC : regional.decemberMeanC,
    winterMeanC: isNorth ? regional.decemberMeanC : regional.julyMeanC,
    summerPrecipitation: isNorth ? regional.julyPrecipitation : regional.decemberPrecipitation,
    winterPrecipitation: isNorth ? regional.decemberPrecipitation : regional.julyPrecipitation,
  };
}

/** The centring and scaling constants are part of the fitted model: changing one invalidates its coefficients. */
export function computeModelFeatures(site: Site, regional: RegionalClimate) {
  const { summerMeanC, winterMeanC, summerPrecipitation, winterPrecipitation } = getSeasonalMeans(
    site.lat,
    regional,
  );
  const elevationM = site.elevationM ?? regional.elevationM;
  const heightAboveCellKm = (elevationM - regional.elevationM) / 1000;
  const { regions } = coefficients;
  return {
    intercept: 1,
    seasonalRange: Math.sqrt(Math.max(summerMeanC - winterMeanC, 0)) - 4.5,
    absoluteLatitude: (Math.abs(site.lat) - 45) / 15,
    winterPrecipitation: (Math.sqrt(winterPrecipitation) - 7) / 3,
    summerPrecipitation: (Math.sqrt(summerPrecipitation) - 8) / 3,
    cellSeaFraction: regional.cellSeaFraction,
    regionSeaFraction: regional.regionSeaFraction,
    elevationKm: Math.min(elevationM, 3000) / 1000,
    elevationAboveCellKm: clampValue(heightAboveCellKm, 0, 2.5),
    elevationBelowCellKm: clampValue(-heightAboveCellKm, 0, 2.5),
    winterMeanAboveZero: clampValue(winterMeanC, 0, 25) / 10,
    winterMeanBelowZero: clampValue(-winterMeanC, 0, 45) / 10,
    tropicalWeight: clampValue(1 - Math.abs(site.lat) / 30, 0, 1),
    southernWeight: clampValue(-site.lat / 20, 0, 1),
    logNearbyPopulation: Math.log10(1 + site.nearbyPopulation / 20_000),
    northAmerica: computeRegionWeight(site, regions.northAmerica),
    eastAsia: computeRegionWeight(site, regions.eastAsia),
    europe: computeRegionWeight(site, regions.europe),
    australia: computeRegionWeight(site, regions.australia),
  };
}

type ModelFeatures = ReturnType<typeof computeModelFeatures>;
type ModelTerms = Record<keyof typeof coefficients.terms, number>;

function sumWeightedFeatures(weights: Partial<ModelFeatures>, features: ModelFeatures): number {
  const entries = Object.entries(weights) as [keyof ModelFeatures, number][];
  return entries.reduce((total, [name, weight]) => total + weight * features[name], 0);
}

/** Each term is the sum of its coefficients times their features. */
export function computeModelTerms(features: ModelFeatures): ModelTerms {
  return Object.fromEntries(
    Object.entries(coefficients.terms).map(([name, weights]) => [
      name,
      sumWeightedFeatures(weights, features),
    ]),
  ) as ModelTerms;
}
