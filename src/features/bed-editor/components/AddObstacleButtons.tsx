import { useTranslation } from 'react-i18next';
import { OBSTACLE_TYPES, type ObstacleType } from '../../../domain/records/bed';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { OBSTACLE_ICONS } from '../../../shared/light/obstacleText';
import { radii, sizes, spacing } from '../../../shared/theme/metrics';
import { createStyles } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Stack';
import { Touchable } from '../../../shared/ui/Touchable';

export function AddObstacleButtons({ onAdd }: { onAdd(type: ObstacleType): void }) {
  const { t } = useTranslation(['bedEditor', 'light']);
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row isWrapping>
      {OBSTACLE_TYPES.map((type) => (
        <Touchable
          key={type}
          label={t(`shade.addObstacle.${type}`)}
          onPress={() => onAdd(type)}
          style={[styles.button, isLargeText && styles.wideButton]}
        >
          <Row gap="xxs">
            <Icon name="plus" size={sizes.iconSmall} tone="green" />
            <Icon name={OBSTACLE_ICONS[type]} tone="green" />
          </Row>
          <AppText variant="caption">{t(`light:obstacles.${type}`)}</AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  wideButton: { flexBasis: '40%' },
}));
