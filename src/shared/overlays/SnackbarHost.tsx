import { useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { radii, sizes, spacing } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { EntryAnimation } from '../ui/EntryAnimation';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { useOverlayStore } from './overlayStore';

const MESSAGE_DURATION_MS = 3_000;
/** An error or an action needs time to be read and reached. */
const EXTENDED_DURATION_MS = 7_000;
/** The snackbar sits below the title row, whose Back and Close buttons must stay within reach. */
const TITLE_ROW_HEIGHT = sizes.touchTarget + spacing.lg;

export function SnackbarHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const store = useOverlayStore();
  // A message usually comes with a write and a change of page, and follows them in a transition.
  const snackbar = useDeferredValue(useStore(store, (state) => state.snackbar));

  useEffect(() => {
    if (!snackbar) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.text);
    const durationMs = snackbar.isError || snackbar.action ? EXTENDED_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => store.setState({ snackbar: null }), durationMs);
    return () => clearTimeout(timer);
  }, [snackbar, store]);

  if (!snackbar) {
    return null;
  }

  const { text, isError, action } = snackbar;
  const dismissSnackbar = () => store.setState({ snackbar: null });

  return (
    <EntryAnimation key={text} style={[styles.position, { top: insets.top + TITLE_ROW_HEIGHT }]}>
      <View role="status" style={[styles.snackbar, isError && styles.error]}>
        <Column isFlexible style={styles.text}>
          <AppText variant="bodyStrong" tone="onPrimary">
            {text}
          </AppText>
        </Column>
        {action && (
          <Touchable
            label={action.label}
            style={styles.button}
            onPress={() => {
              dismissSnackbar();
              action.onPress();
            }}
          >
            <AppText variant="overline" tone="onPrimary" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
        <Touchable label={t('dismiss')} style={styles.button} onPress={dismissSnackbar}>
          <Icon name="close" tone="onPrimary" />
        </Touchable>
      </View>
    </EntryAnimation>
  );
}

const useStyles = createStyles(({ colors }) => ({
  position: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.snackbar,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  error: { backgroundColor: colors.snackbarError },
  text: { paddingVertical: spacing.sm },
  button: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { paddingHorizontal: spacing.sm, textDecorationLine: 'underline' },
}));
