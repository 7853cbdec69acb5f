import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import type { Bed } from '../../../domain/records/bed';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { PageProps } from '../../../shared/navigation/routes';
import { EntryAnimation } from '../../../shared/ui/EntryAnimation';
import { Screen, ScreenList, ScreenScrollView } from '../../../shared/ui/Screen';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { Column } from '../../../shared/ui/Stack';
import { StateCard } from '../../../shared/ui/StateCard';
import { TileGrid } from '../../../shared/ui/StatTile';
import { selectGarden } from '../../../store/gardenSelectors';
import { BedCard } from '../components/BedCard';
import { EmptyBedDrawing } from '../components/EmptyBedDrawing';
import { SowNowCard } from '../components/SowNowCard';
import { TodayTile } from '../components/TodayTile';
import { ZoneTile } from '../components/ZoneTile';

function renderBed({ item, index }: ListRenderItemInfo<Bed>) {
  return (
    <EntryAnimation index={index}>
      <BedCard bed={item} />
    </EntryAnimation>
  );
}

export function GardenPage({ navigation }: PageProps<'Garden'>) {
  const { t } = useTranslation('garden');
  const garden = useAppState(selectGarden);
  const beds = useAppState((state) => state.records.beds);
  const addAction = { label: t('addBed'), onPress: () => navigation.navigate('BedEditor') };
  const tiles = (
    <TileGrid>
      <TodayTile />
      <ZoneTile />
    </TileGrid>
  );

  if (beds.length === 0) {
    return (
      <Screen title={t('title')} subtitle={garden.name}>
        <ScreenScrollView>
          {/* Above the tiles, so that a small phone shows the button without scrolling. */}
          <EntryAnimation>
            <StateCard
              illustration={<EmptyBedDrawing />}
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ ...addAction, icon: 'plus' }}
            />
          </EntryAnimation>
          {tiles}
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} subtitle={garden.name} addAction={addAction}>
      <ScreenList
        hasTallRows
        data={beds}
        renderItem={renderBed}
        ListHeaderComponent={
          <Column gap="md">
            {tiles}
            <SowNowCard />
            <SectionHeading title={t('beds.title')} detail={t('beds.unit')} />
          </Column>
        }
      />
    </Screen>
  );
}
