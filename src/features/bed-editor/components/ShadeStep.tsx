import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { MAX_OBSTACLES_PER_BED } from '../../../domain/records/limits';
import { formatObstacle, OBSTACLE_ICONS } from '../../../shared/light/obstacleText';
import { Chip } from '../../../shared/ui/Chip';
import { DeferredContent } from '../../../shared/ui/DeferredContent';
import { Notice } from '../../../shared/ui/Notice';
import { Column, Row } from '../../../shared/ui/Stack';
import type { BedLayoutForm } from '../hooks/useBedLayout';
import { AddObstacleButtons } from './AddObstacleButtons';
import { DraggablePlan } from './DraggablePlan';
import { LightPreview } from './LightPreview';
import { ObstacleFields } from './ObstacleFields';
import { StepHeading } from './StepHeading';

export function ShadeStep({ bedForm }: { bedForm: BedLayoutForm }) {
  const { t } = useTranslation('bedEditor');
  const { layout, selectedIndex, selectedKey } = bedForm;
  const { obstacles } = layout;
  const selectedObstacle = obstacles.at(selectedIndex);
  // The plan follows the finger first; a year of light is computed when React has time for it.
  const deferredLayout = useDeferredValue(layout);

  return (
    <Column gap="md">
      <StepHeading
        title={t('shade.heading')}
        help={t(obstacles.length === 0 ? 'shade.help' : 'shade.dragHint')}
      />
      {obstacles.length < MAX_OBSTACLES_PER_BED ? (
        <DeferredContent>
          <AddObstacleButtons onAdd={bedForm.addObstacle} />
        </DeferredContent>
      ) : (
        <Notice message={t('shade.limit', { max: MAX_OBSTACLES_PER_BED })} />
      )}
      <DraggablePlan bedForm={bedForm} />
      <LightPreview layout={deferredLayout} />
      {obstacles.length > 1 && (
        <DeferredContent>
          <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
            <Row>
              {obstacles.map((obstacle, index) => (
                <Chip
                  key={index}
                  label={formatObstacle(obstacle)}
                  icon={OBSTACLE_ICONS[obstacle.type]}
                  isSelected={index === selectedIndex}
                  onPress={() => bedForm.selectObstacle(index)}
                />
              ))}
            </Row>
          </ScrollView>
        </DeferredContent>
      )}
      {selectedKey !== undefined && selectedObstacle && (
        <ObstacleFields key={selectedKey} bedForm={bedForm} obstacle={selectedObstacle} />
      )}
    </Column>
  );
}
