import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createGarden, createGardenWithoutClimate } from '../../store/locationActions';
import { useAppState } from '../hooks/useAppContext';
import { CandidateSheet, type CandidateProps } from './CandidateSheet';
import { NoonSunCard } from './NoonSunCard';
import { UnitsField } from './UnitsField';

/** Needs no navigation on success: the app replaces onboarding once a garden exists. */
export function NewGardenSheet({ candidate, onClose }: CandidateProps) {
  const { t } = useTranslation('location');
  const currentUnits = useAppState((state) => state.settings.units);
  const [units, setUnits] = useState(candidate.customaryUnits ?? currentUnits);

  return (
    <CandidateSheet
      candidate={candidate}
      onClose={onClose}
      confirmLabel={t('create.confirm')}
      saveLocation={(context) => createGarden(context, candidate.location, units)}
      failureMessage={t('create.failed')}
      fallback={{
        label: t('create.skipClimate'),
        saveLocation: (context) => createGardenWithoutClimate(context, candidate.location, units),
      }}
    >
      <NoonSunCard lat={candidate.location.lat} />
      <UnitsField value={units} onChange={setUnits} />
    </CandidateSheet>
  );
}
