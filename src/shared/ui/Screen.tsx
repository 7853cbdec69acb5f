import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, memo, useContext, useDeferredValue, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  ScrollView,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsAfterFirstRender } from '../hooks/useIsAfterFirstRender';
import { getTabBarHeight } from '../navigation/tabBarHeight';
import { radii, sizes, spacing } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { Icon } from './Icon';
import { ScreenBackground } from './ScreenBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Touchable } from './Touchable';

const ITEM_GAP = spacing.md;

/** The height at the bottom of the screen that the tab bar and the add button cover. */
const CoveredHeightContext = createContext(0);

interface ScreenProps extends ScreenHeaderProps {
  /** The floating add button. */
  addAction?: { label: string; onPress(): void };
  /** One `ScreenScrollView` or `ScreenList`. */
  children: ReactNode;
}

/** The header is drawn before the body, so that the touch that opens a page is answered at once. */
export function Screen({ addAction, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const isBodyMounted = useIsAfterFirstRender();
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomBarHeight = isInTab ? getTabBarHeight(insets.bottom) : insets.bottom;
  const coveredHeight = bottomBarHeight + (addAction ? sizes.addButton + spacing.sm : 0);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isBodyMounted && <ScreenBackground />}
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

function useScrollProps(gap: number) {
  const styles = useStyles();
  const coveredHeight = useContext(CoveredHeightContext);
  return {
    contentContainerStyle: [styles.content, { gap, paddingBottom: coveredHeight + spacing.xl }],
    keyboardShouldPersistTaps: 'handled',
  } satisfies ScrollViewProps;
}

export function ScreenScrollView(props: ScrollViewProps) {
  return <ScrollView {...useScrollProps(ITEM_GAP)} {...props} />;
}

/** Small, frequent batches keep each render short. `strictMode` stops a batch from rendering earlier rows. */
const LIST_BATCHING = {
  initialNumToRender: 10,
  updateCellsBatchingPeriod: 16,
  windowSize: 5,
  strictMode: true,
};

const RowSeparator = memo(function RowSeparator() {
  return <View style={useStyles().separator} />;
});

interface ScreenListProps<Item> extends FlatListProps<Item> {
  /** Adds one row a batch instead of two, for rows that each hold a chart or many lines. */
  hasTallRows?: boolean;
  ref?: Ref<FlatList<Item>>;
}

/**
 * A virtualised list whose rows update in a transition. Put the content above the rows in
 * `ListHeaderComponent`, which updates at once and so can hold a text input.
 */
export function ScreenList<Item>(props: ScreenListProps<Item>) {
  const styles = useStyles();
  const { hasTallRows, ...deferredProps } = useDeferredValue(props);
  const hasBody = Boolean(deferredProps.data?.length || deferredProps.ListEmptyComponent);
  return (
    <FlatList
      {...LIST_BATCHING}
      maxToRenderPerBatch={hasTallRows ? 1 : 2}
      // No `gap`: when the edge of its window falls between two cells, `FlatList` renders every remaining row.
      {...useScrollProps(0)}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponentStyle={hasBody ? styles.listHeader : undefined}
      ListFooterComponentStyle={styles.listFooter}
      {...deferredProps}
      ListHeaderComponent={props.ListHeaderComponent}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // The content scrolls under the header's rounded corners.
  body: { flex: 1, marginTop: -radii.card },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: radii.card + spacing.lg,
  },
  separator: { height: ITEM_GAP },
  listHeader: { marginBottom: ITEM_GAP },
  listFooter: { marginTop: ITEM_GAP },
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
