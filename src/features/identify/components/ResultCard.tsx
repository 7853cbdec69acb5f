import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Identification } from '../../../domain/records/identification';
import { AppText } from '../../../shared/ui/AppText';
import { Badge } from '../../../shared/ui/Badge';
import { Button } from '../../../shared/ui/Button';
import { Column, Row } from '../../../shared/ui/Stack';
import { AddPlantingButtons } from './AddPlantingButtons';
import { getAnswerNames } from './answerText';
import { FootNote } from './FootNote';
import { PictureCard } from './PictureCard';
import { PlantPhoto } from './PlantPhoto';

const RANK_BADGES = {
  species: { accent: 'green', icon: 'leaf' },
  genus: { accent: 'blue', icon: 'family-tree' },
  unsure: { accent: 'yellow', icon: 'help-circle-outline' },
} as const;

interface ResultCardProps {
  identification: Identification;
  onRetake(): void;
  onDiscard(): void;
}

export function ResultCard({ identification, onRetake, onDiscard }: ResultCardProps) {
  const { t } = useTranslation('identify');
  const { rank } = identification;
  const { name, secondaryName } = getAnswerNames(identification);
  return (
    <PictureCard picture={<PlantPhoto fileName={identification.photoFileName} />}>
      <Row>
        <Badge label={t(`result.ranks.${rank}`)} {...RANK_BADGES[rank]} />
      </Row>
      <Column gap="xxs">
        <AppText variant="figure" role="heading">
          {name}
        </AppText>
        {secondaryName !== null && (
          <AppText variant="heading" tone="secondary" style={styles.scientificName}>
            {secondaryName}
          </AppText>
        )}
      </Column>
      {rank !== 'species' && <AppText tone="secondary">{t(`result.${rank}Message`)}</AppText>}
      <FootNote icon="alert-outline" text={t('result.safety')} />
      <Column gap="sm">
        {rank === 'unsure' ? (
          <Button icon="camera-retake" label={t('result.retake')} onPress={onRetake} />
        ) : (
          <AddPlantingButtons identification={identification} />
        )}
        <Button
          variant="secondary"
          icon="trash-can-outline"
          label={t('result.discard')}
          onPress={onDiscard}
        />
      </Column>
    </PictureCard>
  );
}

const styles = StyleSheet.create({ scientificName: { fontStyle: 'italic', fontWeight: '400' } });
