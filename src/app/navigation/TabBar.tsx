import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { memo } from 'react';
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
import { TABS, type Tab } from './tabs';

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: Tab;
  routeKey: string;
  isSelected: boolean;
}

const TabButton = memo(function TabButton({ navigation, tab, routeKey, isSelected }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = isSelected ? 'default' : 'secondary';
  const label = t(`tabs.${tab.name}`);

  function selectTab() {
    // The stack of the selected tab returns to its first page on this event.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) {
      navigation.navigate(tab.name);
    }
  }

  return (
    <Touchable role="tab" label={label} aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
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
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isHidden = MODAL_PAGE_NAMES.has(getFocusedRouteNameFromRoute(state.routes[state.index]) ?? '');

  return (
    <View style={[styles.bar, { height: getTabBarHeight(insets.bottom) }, isHidden && styles.hidden]}>
      <GradientFill colors={colors.barGradient} />
      <View role="tablist" style={styles.tabs}>
        <SlidingPill selectedIndex={state.index} itemCount={TABS.length} style={styles.pill} />
        {TABS.map((tab, index) => (
          <TabButton
            key={tab.name}
            navigation={navigation}
            tab={tab}
            routeKey={state.routes[index].key}
            isSelected={index === state.index}
          />
        ))}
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
  hidden: { display: 'none' },
  tabs: { flexDirection: 'row' },
  pill: { borderRadius: radii.tile, backgroundColor: colors.control },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, justifyContent: 'center', height: sizes.tab },
}));
