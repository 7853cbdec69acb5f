import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { spacing } from '../../../shared/theme/metrics';
import { EntryAnimation } from '../../../shared/ui/EntryAnimation';
import { Screen, ScreenList, ScreenScrollView } from '../../../shared/ui/Screen';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { selectIdentificationsNewestFirst } from '../../../store/identificationSelectors';
import { AttemptCard } from '../components/AttemptCard';
import { CaptureCard } from '../components/CaptureCard';
import { IdentificationTile } from '../components/IdentificationTile';
import { PhotoTips } from '../components/PhotoTips';
import { useIdentificationFlow } from '../hooks/useIdentificationFlow';

export function IdentifyPage() {
  const { t } = useTranslation('identify');
  const flow = useIdentificationFlow();
  const identifications = useAppState(selectIdentificationsNewestFirst);
  const isGrid = !useIsLargeText();

  const header = (
    <EntryAnimation style={styles.header}>
      <CaptureCard onPickPhoto={flow.pickPhoto} />
      {identifications.length > 0 && <SectionHeading title={t('historyTitle')} />}
    </EntryAnimation>
  );

  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      {flow.attempt ? (
        <ScreenScrollView>
          <AttemptCard attempt={flow.attempt} flow={flow} />
        </ScreenScrollView>
      ) : (
        <ScreenList
          // FlatList cannot change `numColumns` while it is mounted.
          key={String(isGrid)}
          numColumns={isGrid ? 2 : 1}
          columnWrapperStyle={isGrid ? styles.gridRow : undefined}
          initialNumToRender={2}
          data={identifications}
          renderItem={({ item }) => (
            <View style={isGrid && styles.gridCell}>
              <IdentificationTile identification={item} />
            </View>
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={<PhotoTips title={t('tips.firstTitle')} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  // Padding in place of a gap keeps a last, single tile as wide as the others.
  gridRow: { marginHorizontal: -spacing.md / 2 },
  gridCell: { width: '50%', paddingHorizontal: spacing.md / 2 },
});
