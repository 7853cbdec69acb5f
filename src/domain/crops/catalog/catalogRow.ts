import type { Crop, CropCategory } from '../../records/crop';
import { findFamily } from '../cropFamilies';
import { MIN_EFF_HOURS, type LightNeed } from '../lightNeed';

const HABITS = {
  hardy: { lifecycle: 'annual', temperatureClass: 'cool', frostTender: false },
  tender: { lifecycle: 'annual', temperatureClass: 'warm', frostTender: true },
  /** Set back by frost and by heat alike. */
  coolTender: { lifecycle: 'annual', temperatureClass: 'cool', frostTender: true },
  overwintered: { lifecycle: 'overwintered', temperatureClass: 'cool', frostTender: false },
  perennial: { lifecycle: 'perennial', temperatureClass: 'cool', frostTender: false },
} satisfies Record<string, Pick<Crop, 'lifecycle' | 'temperatureClass' | 'frostTender'>>;

/** Stored records refer to `id`, so it never changes. `germDays` is 0 for a crop not grown from seed. */
export type CatalogRow = readonly [
  id: string,
  name: string,
  scientificName: string,
  habit: keyof typeof HABITS,
  defaultDtm: number,
  germDays: number,
  weeksIndoors: number,
  harvestWindowDays: number,
  lightNeed: LightNeed,
];

export function convertRowToCrop(row: CatalogRow, category: CropCategory): Crop {
  const [id, name, scientificName, habit, defaultDtm, germDays, weeksIndoors, harvestWindowDays, lightNeed] =
    row;
  return {
    id,
    name,
    scientificName,
    family: findFamily(scientificName),
    category,
    ...HABITS[habit],
    defaultDtm,
    germDays,
    weeksIndoors,
    harvestWindowDays,
    minEffHours: MIN_EFF_HOURS[lightNeed],
  };
}
