import { useDeferredValue, useMemo, useState } from 'react';
import { searchCrops } from '../../../domain/crops/cropSearch';
import { groupBy } from '../../../domain/records/collections';
import { SUITABILITY_VERDICTS, type SuitabilityVerdict } from '../../../domain/sowing/bedSuitability';
import type { CropFit } from '../../../domain/sowing/cropOutlook';

function searchFits(fits: readonly CropFit[], text: string): CropFit[] {
  const fitsByCrop = new Map(fits.map((fit) => [fit.crop, fit]));
  return searchCrops([...fitsByCrop.keys()], text).flatMap((crop) => fitsByCrop.get(crop) ?? []);
}

/** Shows one verdict at a time. A search covers all three, so that an unsuited crop is found with its reason. */
export function useCropFitFilter(fits: readonly CropFit[]) {
  const fitsByVerdict = useMemo(() => groupBy(fits, (fit) => fit.verdict), [fits]);
  const [verdict, setVerdict] = useState(
    () => SUITABILITY_VERDICTS.find((candidate) => fitsByVerdict.has(candidate)) ?? 'suited',
  );
  const [searchText, setSearchText] = useState('');
  // Deferred, so that the controls render before the list does.
  const query = useDeferredValue(searchText.trim());
  const listedVerdict = useDeferredValue(verdict);
  const visibleFits = useMemo(
    () => (query === '' ? (fitsByVerdict.get(listedVerdict) ?? []) : searchFits(fits, query)),
    [fits, fitsByVerdict, listedVerdict, query],
  );

  function selectVerdict(selectedVerdict: SuitabilityVerdict) {
    setVerdict(selectedVerdict);
    setSearchText('');
  }

  return {
    fitsByVerdict,
    verdict,
    listedVerdict,
    selectVerdict,
    searchText,
    setSearchText,
    query,
    visibleFits,
  };
}
