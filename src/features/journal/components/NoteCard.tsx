import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { JournalEntry } from '../../../domain/records/journalEntry';
import { CropIllustration } from '../../../shared/crops/CropIllustration';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { sizes, spacing } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { PressableCard } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { Column, Row } from '../../../shared/ui/Stack';
import { StoredPhoto } from '../../../shared/ui/StoredPhoto';
import { selectCropsById } from '../../../store/cropSelectors';
import { selectBedsById } from '../../../store/gardenSelectors';

const PHOTO_ASPECT_RATIO = 16 / 9;
const SIDE_PHOTO_COUNT = 2;
const MAX_LINE_COUNT = 6;

function PhotoCollage({ fileNames: [firstName, ...otherNames] }: { fileNames: string[] }) {
  return (
    <View style={styles.collage}>
      <StoredPhoto fileName={firstName} style={styles.mainPhoto} />
      {otherNames.length > 0 && (
        <Column isFlexible gap="xxs">
          {otherNames.slice(0, SIDE_PHOTO_COUNT).map((fileName) => (
            <StoredPhoto key={fileName} fileName={fileName} style={styles.sidePhoto} />
          ))}
        </Column>
      )}
    </View>
  );
}

export function NoteCard({ entry }: { entry: JournalEntry }) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const bedName = useAppState((state) => selectBedsById(state).get(entry.bedId ?? '')?.name);
  const crop = useAppState((state) => selectCropsById(state).get(entry.cropId ?? ''));
  const photoCount = entry.photoFileNames.length;
  const details = [crop?.name, bedName, photoCount > 0 && t('photoCount', { count: photoCount })].filter(
    Boolean,
  );

  return (
    <PressableCard
      label={[t('note'), entry.text, ...details].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('JournalEntryEditor', { entryId: entry.id })}
      style={styles.card}
    >
      {photoCount > 0 && <PhotoCollage fileNames={entry.photoFileNames} />}
      <Column gap="sm" style={styles.body}>
        {entry.text !== '' && <AppText numberOfLines={MAX_LINE_COUNT}>{entry.text}</AppText>}
        <Row gap="xs">
          {crop ? (
            <CropIllustration cropId={crop.id} size={sizes.icon} />
          ) : (
            <Icon name="note-text-outline" size={sizes.iconSmall} tone="secondary" />
          )}
          <AppText variant="caption" tone="secondary" numberOfLines={2}>
            {details.join(' · ') || t('note')}
          </AppText>
        </Row>
      </Column>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { padding: spacing.lg },
  collage: { flexDirection: 'row', gap: spacing.xxs, aspectRatio: PHOTO_ASPECT_RATIO },
  mainPhoto: { flex: 2 },
  sidePhoto: { flex: 1 },
});
