import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { spacing } from '../shared/theme/metrics';
import { createStyles } from '../shared/theme/theme';
import { ScreenBackground } from '../shared/ui/ScreenBackground';

/** A page outside navigation, for start-up and for a crash. */
export function StatusPage({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <ScreenBackground />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl * 2,
  },
}));
