import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasJournalItems, type JournalFilter } from '../../../domain/journal/journalItems';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { PageProps } from '../../../shared/navigation/routes';
import { Screen } from '../../../shared/ui/Screen';
import { StateCard } from '../../../shared/ui/StateCard';
import { JournalFilters } from '../components/JournalFilters';
import { JournalList } from '../components/JournalList';

const NO_FILTER: JournalFilter = { bedId: null, cropId: null, searchText: '' };

export function JournalPage({ navigation }: PageProps<'Journal'>) {
  const { t } = useTranslation('journal');
  const isEmpty = useAppState((state) => !hasJournalItems(state.records));
  const [filter, setFilter] = useState(NO_FILTER);

  function openEditor() {
    navigation.navigate('JournalEntryEditor', {
      bedId: filter.bedId ?? undefined,
      cropId: filter.cropId ?? undefined,
    });
  }

  const emptyState = isEmpty ? (
    <StateCard
      icon="book-open-page-variant-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), icon: 'pencil-outline', onPress: openEditor }}
    />
  ) : (
    <StateCard
      icon="magnify"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      action={{ label: t('noMatches.action'), variant: 'secondary', onPress: () => setFilter(NO_FILTER) }}
    />
  );

  return (
    <Screen title={t('title')} addAction={isEmpty ? undefined : { label: t('addNote'), onPress: openEditor }}>
      <JournalList
        filter={filter}
        header={isEmpty ? null : <JournalFilters filter={filter} onChange={setFilter} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
