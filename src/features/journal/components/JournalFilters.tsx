import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { JournalFilter } from '../../../domain/journal/journalItems';
import { ChoiceSheet } from '../../../shared/forms/ChoiceSheet';
import { SearchField } from '../../../shared/forms/SearchField';
import { Chip } from '../../../shared/ui/Chip';
import type { IconName } from '../../../shared/ui/Icon';
import { Column, Row } from '../../../shared/ui/Stack';
import { useBedChoices, useCropChoices, type SubjectChoice } from '../hooks/useSubjectChoices';

interface FilterChipProps {
  title: string;
  icon: IconName;
  choices: SubjectChoice[];
  value: string | null;
  onChange(value: string | null): void;
}

function FilterChip({ icon, ...sheetProps }: FilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { choices, value, title } = sheetProps;
  const label = choices.find((choice) => choice.value === value)?.label ?? title;
  return (
    <>
      <Chip
        icon={icon}
        label={label}
        isSelected={value === null ? undefined : true}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function JournalFilters({
  filter,
  onChange,
}: {
  filter: JournalFilter;
  onChange(filter: JournalFilter): void;
}) {
  const { t } = useTranslation('journal');
  const bedChoices = useBedChoices(t('allBeds'));
  const cropChoices = useCropChoices(t('allCrops'));
  return (
    <Column gap="sm">
      <SearchField
        label={t('search')}
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <Row isWrapping>
        <FilterChip
          title={t('bed')}
          icon="view-grid-outline"
          choices={bedChoices}
          value={filter.bedId}
          onChange={(bedId) => onChange({ ...filter, bedId })}
        />
        <FilterChip
          title={t('crop')}
          icon="sprout-outline"
          choices={cropChoices}
          value={filter.cropId}
          onChange={(cropId) => onChange({ ...filter, cropId })}
        />
      </Row>
    </Column>
  );
}
