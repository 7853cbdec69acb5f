import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import type { Bed } from '../../../domain/records/bed';
import { SUITABILITY_VERDICTS, type SuitabilityVerdict } from '../../../domain/sowing/bedSuitability';
import type { CropFit, SowingContext } from '../../../domain/sowing/cropOutlook';
import { SearchField } from '../../../shared/forms/SearchField';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { SeasonLegend } from '../../../shared/sowing/SeasonBar';
import { TASK_ACCENTS } from '../../../shared/theme/accents';
import { AppText } from '../../../shared/ui/AppText';
import { Screen, ScreenList } from '../../../shared/ui/Screen';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { Column } from '../../../shared/ui/Stack';
import { StateCard } from '../../../shared/ui/StateCard';
import { formatSowingBasis } from '../basisText';
import { useCropFitFilter } from '../hooks/useCropFitFilter';
import { CropFitCard } from './CropFitCard';

const INITIAL_CARD_COUNT = 5;

function NoMatchCard({ bedId, query }: { bedId: string; query: string }) {
  const { t } = useTranslation('sowing');
  const navigation = useNavigation();
  const customCrop = { name: query, scientificName: null };
  return (
    <StateCard
      icon="magnify"
      title={t('growsWell.noMatch.title', { text: query })}
      message={t('growsWell.noMatch.message')}
      action={{
        label: t('growsWell.addCustom'),
        onPress: () => navigation.navigate('PlantingEditor', { bedId, customCrop }),
      }}
    />
  );
}

function ListExplanation({ climate }: Pick<SowingContext, 'climate'>) {
  const { t } = useTranslation('sowing');
  const units = useAppState((state) => state.settings.units);
  return (
    <Column gap="sm">
      <AppText variant="caption" tone="secondary">
        {formatSowingBasis(climate, units)} {t('growsWell.lightNote')}
      </AppText>
      <SeasonLegend
        items={[{ accent: TASK_ACCENTS.harvestStart, label: t('legend.harvest') }]}
        climate={climate}
      />
    </Column>
  );
}

interface CropFitsScreenProps {
  context: SowingContext;
  bed: Bed;
  fits: readonly CropFit[];
}

export function CropFitsScreen({ context, bed, fits }: CropFitsScreenProps) {
  const { t } = useTranslation('sowing');
  const listRef = useRef<FlatList<CropFit>>(null);
  const filter = useCropFitFilter(fits);
  const isSearching = filter.query !== '';
  const choices = SUITABILITY_VERDICTS.map((value) => ({
    value,
    label: t('growsWell.verdictChoice', {
      verdict: t(`verdicts.${value}`),
      count: filter.fitsByVerdict.get(value)?.length ?? 0,
    }),
  }));

  function showVerdict(verdict: SuitabilityVerdict | null) {
    filter.selectVerdict(verdict ?? filter.verdict);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen
      title={t('growsWell.title')}
      subtitle={bed.name}
      headerContent={
        <SegmentedControl
          kind="tabs"
          label={t('growsWell.verdictGroup')}
          choices={choices}
          value={isSearching ? null : filter.verdict}
          onChange={showVerdict}
        />
      }
    >
      <ScreenList
        hasTallRows
        ref={listRef}
        data={filter.visibleFits}
        initialNumToRender={INITIAL_CARD_COUNT}
        keyboardDismissMode="on-drag"
        keyExtractor={(fit) => fit.crop.id}
        renderItem={({ item }) => <CropFitCard context={context} fit={item} hasBadge={isSearching} />}
        ListHeaderComponent={
          <Column gap="md">
            <SearchField
              label={t('growsWell.search')}
              value={filter.searchText}
              onChangeText={filter.setSearchText}
            />
            {!isSearching && filter.visibleFits.some((fit) => fit.light) && (
              <ListExplanation climate={context.climate} />
            )}
          </Column>
        }
        ListEmptyComponent={
          isSearching ? (
            <NoMatchCard bedId={bed.id} query={filter.query} />
          ) : (
            <StateCard
              icon="sprout-outline"
              title={t(`growsWell.empty.${filter.listedVerdict}.title`)}
              message={t(`growsWell.empty.${filter.listedVerdict}.message`)}
            />
          )
        }
      />
    </Screen>
  );
}
