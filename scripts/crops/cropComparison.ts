import { CROP_CATALOG } from '../../src/domain/crops/cropCatalog';
import { searchCrops } from '../../src/domain/crops/cropSearch';
import type { Crop } from '../../src/domain/records/crop';
import type { PublishedCrop } from './publishedRanges';

/** Families that APG IV has merged into another. */
const CURRENT_FAMILY_NAMES: Record<string, string> = {
  Alliaceae: 'Amaryllidaceae',
  Chenopodiaceae: 'Amaranthaceae',
};

/** The reason for each intended difference, by crop id and field. docs/crops.md lists them too. */
const DELIBERATE_DIFFERENCES: Record<string, string> = {
  'asparagus.germDays': 'planted as crowns, not sown',
  'basil.defaultDtm': 'counted from planting out, after six weeks indoors',
  'turnip.germDays': 'spring soil is too cold for 1 to 3 days',
  'winter-squash.defaultDtm': 'counted from planting out, after three weeks indoors',
};

export interface Comparison {
  cropName: string;
  field: keyof Crop;
  catalogValue: string;
  publishedValue: string;
  isInRange: boolean;
  deliberateReason: string | undefined;
}

type FieldComparison = Pick<Comparison, 'field' | 'publishedValue' | 'isInRange'>;

function compareRange(
  crop: Crop,
  field: 'defaultDtm' | 'germDays' | 'weeksIndoors',
  min: number | null,
  max: number | null,
): FieldComparison[] {
  if (min === null || max === null) {
    return [];
  }
  return [{ field, publishedValue: `${min} to ${max}`, isInRange: crop[field] >= min && crop[field] <= max }];
}

function compareText(crop: Crop, field: 'family' | 'frostTender', publishedValue: string): FieldComparison[] {
  return publishedValue === ''
    ? []
    : [{ field, publishedValue, isInRange: String(crop[field]) === publishedValue }];
}

/** Finds the crop as a gardener would, by searching for the published name without its bracketed note. */
function findCatalogCrop(publishedName: string): Crop {
  const [crop] = searchCrops(CROP_CATALOG, publishedName.replace(/\(.*\)/, ''));
  if (!crop) {
    throw new Error(`No catalogue crop matches the name "${publishedName}"`);
  }
  return crop;
}

/** Returns one comparison for each value that `published` gives. */
export function compareCrop(published: PublishedCrop): Comparison[] {
  const crop = findCatalogCrop(published.name);
  return [
    ...compareRange(crop, 'defaultDtm', published.dtm_min, published.dtm_max),
    ...compareRange(crop, 'germDays', published.germ_days_min, published.germ_days_max),
    ...compareRange(crop, 'weeksIndoors', published.weeks_indoors_min, published.weeks_indoors_max),
    ...compareText(crop, 'family', CURRENT_FAMILY_NAMES[published.family] ?? published.family),
    ...compareText(crop, 'frostTender', published.frost_tender),
  ].map((comparison) => ({
    ...comparison,
    cropName: crop.name,
    catalogValue: String(crop[comparison.field]),
    deliberateReason: DELIBERATE_DIFFERENCES[`${crop.id}.${comparison.field}`],
  }));
}
