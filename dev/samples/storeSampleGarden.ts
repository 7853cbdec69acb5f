import type { Garden } from '../../src/domain/records/garden';
import { createRecordId } from '../../src/domain/records/recordId';
import { computeMonthlyEffectiveHours } from '../../src/domain/sun/effectiveHours';
import type { AppContext } from '../../src/store/appContext';
import { requestClimateSummary } from '../../src/store/climateActions';
import { commitChanges } from '../../src/store/commitChanges';
import { SAMPLE_BEDS } from './sampleBeds';

export type SampleLocation = Pick<Garden, 'name' | 'lat' | 'lon' | 'tz'>;

const GARDEN_ID = 'garden';

/** Stores a garden with its bundled climate and the sample beds. */
export async function storeSampleGarden(context: AppContext, location: SampleLocation): Promise<void> {
  const garden: Garden = {
    ...location,
    id: GARDEN_ID,
    climateFetchedAt: null,
    ownSpringMedian: null,
    ownAutumnMedian: null,
    photoDirectory: 'photos',
  };
  const updatedAt = context.services.clock.getNow().toISOString();
  const beds = SAMPLE_BEDS.map(({ obstacles, ...bed }) => ({
    ...bed,
    gardenId: GARDEN_ID,
    monthlyEffHours: computeMonthlyEffectiveHours(location, bed, obstacles),
    updatedAt,
  }));
  const obstacles = SAMPLE_BEDS.flatMap((bed) =>
    bed.obstacles.map((obstacle) => ({ ...obstacle, id: createRecordId(), bedId: bed.id })),
  );

  const climate = await requestClimateSummary(context, garden);
  const climateSummaries = climate.isOk ? [climate.value] : [];
  await commitChanges(context, () => ({ saved: { gardens: [garden], climateSummaries, beds, obstacles } }));
}
