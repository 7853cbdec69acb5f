import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Identification } from '../../../domain/records/identification';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { radii, spacing } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { Touchable } from '../../../shared/ui/Touchable';
import { formatAnswerDate, getAnswerNames } from './answerText';
import { PlantPhoto } from './PlantPhoto';

export const IdentificationTile = memo(function IdentificationTile({
  identification,
}: {
  identification: Identification;
}) {
  const navigation = useNavigation();
  const today = useAppState((state) => state.today);
  const { name, secondaryName } = getAnswerNames(identification);
  const date = formatAnswerDate(identification, today);
  return (
    <Touchable
      label={[name, secondaryName, date].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('IdentificationResult', { identificationId: identification.id })}
      style={styles.tile}
    >
      <PlantPhoto fileName={identification.photoFileName} />
      <Card style={styles.panel}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        {secondaryName !== null && (
          <AppText variant="caption" tone="secondary" numberOfLines={1} style={styles.scientificName}>
            {secondaryName}
          </AppText>
        )}
        <AppText variant="micro" tone="secondary">
          {date}
        </AppText>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radii.tile, overflow: 'hidden' },
  panel: {
    flexGrow: 1,
    marginTop: -radii.tile,
    padding: spacing.md,
    gap: spacing.xxs,
    borderRadius: radii.tile,
  },
  scientificName: { fontStyle: 'italic' },
});
