import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../forms/SearchField';
import { ModalPage } from '../overlays/ModalPage';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CoordinateFields } from './CoordinateFields';
import { buildCoordinateCandidate, type LocationCandidate } from './locationCandidate';
import { PlaceResults } from './PlaceResults';
import { useCoordinateForm } from './useCoordinateForm';

const ENTRY_METHODS = ['town', 'coordinates'] as const;
type EntryMethod = (typeof ENTRY_METHODS)[number];

interface LocationPickerProps {
  title: string;
  subtitle?: string;
  onChoose(candidate: LocationCandidate): void;
}

export function LocationPicker({ title, subtitle, onChoose }: LocationPickerProps) {
  const { t } = useTranslation('location');
  const [method, setMethod] = useState<EntryMethod>('town');
  const [searchText, setSearchText] = useState('');
  const form = useCoordinateForm((coordinates) => onChoose(buildCoordinateCandidate(coordinates)));
  const isSearching = method === 'town';

  return (
    <ModalPage
      title={title}
      subtitle={subtitle}
      pinnedContent={
        <>
          <SegmentedControl
            kind="tabs"
            label={t('method.label')}
            choices={ENTRY_METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
            value={method}
            onChange={setMethod}
          />
          {isSearching && (
            <SearchField
              autoFocus
              autoCapitalize="words"
              label={t('search.label')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
      actions={
        isSearching ? undefined : [{ label: t('coordinates.submit'), onPress: form.submitCoordinates }]
      }
    >
      {isSearching ? (
        <PlaceResults
          searchText={searchText}
          onChoose={onChoose}
          onEnterCoordinates={() => setMethod('coordinates')}
        />
      ) : (
        <CoordinateFields form={form} />
      )}
    </ModalPage>
  );
}
