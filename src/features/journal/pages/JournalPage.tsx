import { useTranslation } from 'react-i18next';
import type { PageProps } from '../../../shared/navigation/routes';
import { EntryAnimation } from '../../../shared/ui/EntryAnimation';
import { Screen, ScreenList } from '../../../shared/ui/Screen';
import { StateCard } from '../../../shared/ui/StateCard';
import { JournalFilters } from '../components/JournalFilters';
import { JournalListRow } from '../components/JournalListRow';
import { useJournal, type JournalRow } from '../hooks/useJournal';

function getRowKey(row: JournalRow): string {
  return 'items' in row ? row.date : row.record.id;
}

function renderRow({ item, index }: { item: JournalRow; index: number }) {
  return (
    <EntryAnimation index={index}>
      <JournalListRow row={item} />
    </EntryAnimation>
  );
}

export function JournalPage({ navigation }: PageProps<'Journal'>) {
  const { t } = useTranslation('journal');
  const { rows, isEmpty, filter, setFilter, clearFilter } = useJournal();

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
      action={{ label: t('noMatches.action'), variant: 'secondary', onPress: clearFilter }}
    />
  );

  return (
    <Screen title={t('title')} addAction={isEmpty ? undefined : { label: t('addNote'), onPress: openEditor }}>
      <ScreenList
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={isEmpty ? null : <JournalFilters filter={filter} onChange={setFilter} />}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}
