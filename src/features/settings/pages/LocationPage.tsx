import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { LocationCandidate } from '../../../shared/location/locationCandidate';
import { LocationPicker } from '../../../shared/location/LocationPicker';
import { NewGardenSheet } from '../../../shared/location/NewGardenSheet';
import { RelocationSheet } from '../../../shared/location/RelocationSheet';
import { selectGarden, selectHasGarden } from '../../../store/gardenSelectors';

/** Sets the first location when onboarding opens it, and moves the garden when Settings does. */
export function LocationPage() {
  const { t } = useTranslation('location');
  const storedName = useAppState((state) => (selectHasGarden(state) ? selectGarden(state).name : null));
  // Read once, so that saving the first garden does not replace the sheet while the page closes.
  const [gardenName] = useState(storedName);
  const [candidate, setCandidate] = useState<LocationCandidate | null>(null);
  const isNewGarden = gardenName === null;
  const ConfirmationSheet = isNewGarden ? NewGardenSheet : RelocationSheet;

  return (
    <>
      <LocationPicker
        title={t(isNewGarden ? 'title' : 'changeTitle')}
        subtitle={isNewGarden ? undefined : t('currentLocation', { name: gardenName })}
        onChoose={(chosenCandidate) => startTransition(() => setCandidate(chosenCandidate))}
      />
      {candidate && <ConfirmationSheet candidate={candidate} onClose={() => setCandidate(null)} />}
    </>
  );
}
