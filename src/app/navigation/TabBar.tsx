import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTabBarHeight } from '../../shared/navigation/tabBarHeight';
import { fontScaleLimits, radii, sizes, spacing } from '../../shared/theme/metrics';
import { createStyles, useTheme } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { GradientFill } from '../../shared/ui/GradientFill';
import { Icon } from '../../shared/ui/Icon';
import { SlidingPill } from '../../shared/ui/SlidingPill';
import { Touchable } from '../../shared/ui/Touchable';
import { MODAL_PAGE_NAMES } from './pages';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  const focusedPageName = getFocusedRouteNameFromRoute(state.routes[state.index]);
  if (focusedPageName && MODAL_PAGE_NAMES.has(focusedPageName)) {
    return null;
  }

  function selectTab(tabIndex: number) {
    const route = state.routes[tabIndex];
    // The stack of the selected tab returns to its first page on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (tabIndex !== state.index) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View style={[styles.bar, { height: getTabBarHeight(insets.bottom) }]}>
      <GradientFill colors={colors.barGradient} />
      <View role="tablist" style={styles.tabs}>
        <SlidingPill selectedIndex={state.index} itemCount={TABS.length} style={styles.pill} />
        {TABS.map((tab, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'default' : 'secondary';
          const label = t(`tabs.${tab.name}`);
          return (
            <Touchable
              key={tab.name}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(index)}
              style={styles.tab}
            >
              <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={sizes.iconLarge} tone={tone} />
              <AppText
                variant="micro"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={fontScaleLimits.fixedWidth}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.barGradient[0],
  },
  tabs: { flexDirection: 'row' },
  pill: { borderRadius: radii.tile, backgroundColor: colors.control },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, justifyContent: 'center', height: sizes.tab },
}));
