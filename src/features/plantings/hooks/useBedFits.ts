import { useMemo } from 'react';
import type { PlantingPlan } from '../../../domain/plantings/plantingPlan';
import type { Bed } from '../../../domain/records/bed';
import type { Crop } from '../../../domain/records/crop';
import {
  assessBedSuitability,
  computeCropRequirements,
  type BedSuitability,
} from '../../../domain/sowing/bedSuitability';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { selectGardenClimate } from '../../../store/climateSelectors';

export interface BedFit {
  bed: Bed;
  /** Null until a crop is chosen and its timings are valid. */
  suitability: BedSuitability | null;
}

/** Assesses every bed against the form's window and timings, which may differ from the catalogue's. */
export function useBedFits(crop: Crop | undefined, plan: PlantingPlan | null): BedFit[] {
  const beds = useAppState((state) => state.records.beds);
  const climate = useAppState(selectGardenClimate);
  return useMemo(() => {
    const requirements =
      climate && crop && plan
        ? computeCropRequirements({
            climate,
            traits: plan.traits,
            season: plan.planting.season,
            minEffHours: crop.minEffHours,
          })
        : null;
    return beds.map((bed) => ({
      bed,
      suitability: requirements && assessBedSuitability(requirements, bed.monthlyEffHours, plan?.windowIndex),
    }));
  }, [beds, climate, crop, plan]);
}
