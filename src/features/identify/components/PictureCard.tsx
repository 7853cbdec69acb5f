import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../../shared/theme/metrics';
import { Card } from '../../../shared/ui/Card';

interface PictureCardProps {
  picture: ReactNode;
  children: ReactNode;
}

/** A picture with a text panel that overlaps its lower edge. */
export function PictureCard({ picture, children }: PictureCardProps) {
  return (
    <View>
      <View style={styles.picture}>{picture}</View>
      <Card style={styles.panel}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, overflow: 'hidden' },
  panel: { marginTop: -radii.card },
});
