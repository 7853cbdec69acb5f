import { useTranslation } from 'react-i18next';
import { parseCoordinatePair } from '../../domain/places/coordinateInput';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ConnectionErrorCard, LoadingCard, StateCard } from '../ui/StateCard';
import { buildCoordinateCandidate, buildPlaceCandidate, type LocationCandidate } from './locationCandidate';
import { usePlaceSearch } from './usePlaceSearch';

interface PlaceResultsProps {
  searchText: string;
  onChoose(candidate: LocationCandidate): void;
  onEnterCoordinates(): void;
}

export function PlaceResults({ searchText, onChoose, onEnterCoordinates }: PlaceResultsProps) {
  const { t } = useTranslation('location');
  const pastedCoordinates = parseCoordinatePair(searchText);
  const { state, retrySearch } = usePlaceSearch(pastedCoordinates ? '' : searchText.trim());
  const coordinatesAction = { label: t('search.enterCoordinates'), onPress: onEnterCoordinates };

  if (pastedCoordinates) {
    return <CandidateList candidates={[buildCoordinateCandidate(pastedCoordinates)]} onChoose={onChoose} />;
  }
  switch (state.status) {
    case 'idle':
      return (
        <StateCard
          icon="map-marker-radius-outline"
          title={t('search.hintTitle')}
          message={t('search.hint')}
        />
      );
    case 'loading':
      return <LoadingCard title={t('search.loading')} />;
    case 'failed':
      return (
        <ConnectionErrorCard
          message={t('search.failed')}
          onRetry={retrySearch}
          secondaryAction={coordinatesAction}
        />
      );
    case 'done':
      return state.places.length > 0 ? (
        <CandidateList candidates={state.places.map(buildPlaceCandidate)} onChoose={onChoose} />
      ) : (
        <StateCard
          icon="map-search-outline"
          title={t('search.emptyTitle', { text: state.text })}
          message={t('search.empty')}
          action={{ ...coordinatesAction, variant: 'secondary' }}
        />
      );
  }
}

interface CandidateListProps extends Pick<PlaceResultsProps, 'onChoose'> {
  candidates: LocationCandidate[];
}

function CandidateList({ candidates, onChoose }: CandidateListProps) {
  return (
    <Card>
      {candidates.map((candidate, index) => (
        // Rows hold no state, so keying by index lets a keystroke update them in place.
        <ListRow
          key={index}
          icon="map-marker-outline"
          title={candidate.title}
          subtitle={candidate.subtitle}
          onPress={() => onChoose(candidate)}
        />
      ))}
    </Card>
  );
}
