import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { AccentName } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { AppText, type Tone } from './AppText';
import { Card, PressableCard } from './Card';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column, Row } from './Stack';

const DISC_SIZE = 32;
const MIN_TILE_WIDTH = 132;

interface StatTileProps {
  icon: IconName;
  accent?: AccentName;
  title: string;
  value: string;
  caption?: string;
  captionTone?: Tone;
  onPress?(): void;
}

/** An icon-and-value tile. Place it in a `TileGrid`. */
export function StatTile({
  icon,
  accent,
  title,
  value,
  caption,
  captionTone = 'secondary',
  onPress,
}: StatTileProps) {
  const { fontScale } = useWindowDimensions();
  const tileStyle = [styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }];
  const content = (
    <>
      <Row>
        <IconDisc icon={icon} accent={accent} size={DISC_SIZE} />
        <AppText variant="caption" tone="secondary">
          {title}
        </AppText>
      </Row>
      <Column>
        <AppText variant="figure">{value}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" tone={captionTone}>
            {caption}
          </AppText>
        )}
      </Column>
    </>
  );
  if (!onPress) {
    return <Card style={tileStyle}>{content}</Card>;
  }
  return (
    <PressableCard
      label={[title, value, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={tileStyle}
    >
      {content}
    </PressableCard>
  );
}

/** Two tiles a row, or one when large text needs the width. */
export function TileGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm },
});
