import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createContext,
  startTransition,
  useContext,
  useEffect,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  ScrollView,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { Icon } from './Icon';
import { ScreenBackground } from './ScreenBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Touchable } from './Touchable';

/** The height at the bottom of the screen that the tab bar and the add button cover. */
const CoveredHeightContext = createContext(0);

interface ScreenProps extends ScreenHeaderProps {
  /** The floating add button. */
  addAction?: { label: string; onPress(): void };
  /** One `ScreenScrollView` or `ScreenList`. */
  children: ReactNode;
}

/** False on the first render, then true in a transition, which React renders in slices between frames. */
function useIsBodyMounted(): boolean {
  const [isBodyMounted, setIsBodyMounted] = useState(false);
  useEffect(() => startTransition(() => setIsBodyMounted(true)), []);
  return isBodyMounted;
}

/** The header is drawn before the body, so that the touch that opens a page is answered at once. */
export function Screen({ addAction, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const isBodyMounted = useIsBodyMounted();
  const insets = useSafeAreaInsets();
  const bottomBarHeight = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  const coveredHeight = bottomBarHeight + (addAction ? sizes.addButton + spacing.sm : 0);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenBackground />
      <ScreenHeader {...headerProps} />
      <View style={styles.body}>
        <CoveredHeightContext value={coveredHeight}>{isBodyMounted && children}</CoveredHeightContext>
      </View>
      {addAction && (
        <Touchable
          label={addAction.label}
          onPress={() => addAction.onPress()}
          style={[styles.addButton, { bottom: bottomBarHeight + spacing.lg }]}
        >
          <Icon name="plus" size={sizes.iconLarge} tone="onPrimary" />
        </Touchable>
      )}
    </KeyboardAvoidingView>
  );
}

function useScrollProps() {
  const styles = useStyles();
  const coveredHeight = useContext(CoveredHeightContext);
  return {
    contentContainerStyle: [styles.content, { paddingBottom: coveredHeight + spacing.xl }],
    keyboardShouldPersistTaps: 'handled',
  } satisfies ScrollViewProps;
}

export function ScreenScrollView(props: ScrollViewProps) {
  return <ScrollView {...useScrollProps()} {...props} />;
}

/** Small, frequent batches keep each render short. `strictMode` stops a batch from rendering earlier rows again. */
const LIST_RENDERING = {
  initialNumToRender: 8,
  maxToRenderPerBatch: 3,
  updateCellsBatchingPeriod: 16,
  windowSize: 5,
  strictMode: true,
};

/** A virtualised list. Put the content above the rows in `ListHeaderComponent`. */
export function ScreenList<Item>(props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }) {
  return <FlatList {...LIST_RENDERING} {...useScrollProps()} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // The content scrolls under the header's rounded corners.
  body: { flex: 1, marginTop: -radii.card },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: radii.card + spacing.lg,
  },
  addButton: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 10px ${colors.shadow}`,
  },
}));
