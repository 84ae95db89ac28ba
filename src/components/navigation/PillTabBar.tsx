import { BlurView } from 'expo-blur';
import { selectionAsync } from 'expo-haptics';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACE } from '@/theme/tokens';
import { ColorSchemeContext } from '@/theme/usePalette';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { HOME_TABS } from './homeTabs';
import { TabHighlight } from './TabHighlight';

type PillTabBarProps = BottomTabBarProps & {
  /** Shown above the pill; screens keep clear of both. */
  accessory?: ReactNode;
};

export function PillTabBar({ state, navigation, insets, accessory }: PillTabBarProps) {
  const styles = useStyles();
  const scheme = useContext(ColorSchemeContext);
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(routeName: string, index: number) {
    // A list listens for this event to scroll to its top on a second press.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    if (index !== state.index) {
      navigation.navigate(routeName);
      void selectionAsync();
    }
  }

  function handleHeight(height: number) {
    // The bar measures 0 while another screen covers the tabs in a browser.
    if (height > 0) {
      reportHeight?.(height);
    }
  }

  return (
    <View
      role="navigation"
      onLayout={(event) => handleHeight(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}
    >
      <View style={styles.column}>
        {accessory}
        <View style={styles.shadow}>
          <BlurView tint={scheme} intensity={60} style={styles.blur}>
            <View style={styles.pill}>
              <View role="tablist" style={styles.tabs}>
                <TabHighlight activeIndex={state.index} tabCount={HOME_TABS.length} />
                {HOME_TABS.map(({ routeName, label, icon }, index) => {
                  const isActive = index === state.index;
                  const color = isActive ? 'accentText' : 'textSecondary';
                  return (
                    <Touchable
                      key={routeName}
                      role="tab"
                      aria-selected={isActive}
                      onPress={() => selectTab(routeName, index)}
                      style={styles.tab}
                    >
                      <Icon icon={icon} size={24} color={color} />
                      <Text
                        color={color}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.1}
                        style={styles.label}
                      >
                        {label}
                      </Text>
                    </Touchable>
                  );
                })}
              </View>
            </View>
          </BlurView>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: {
    alignItems: 'center',
    bottom: 0,
    left: SPACE.xl,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: SPACE.xl,
  },
  column: { gap: SPACE.sm, maxWidth: 480, width: '100%' },
  shadow: { borderRadius: RADIUS.pill, boxShadow: `0 8px 24px ${palette.shadow}` },
  blur: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  pill: {
    backgroundColor: palette.tabBar,
    borderColor: palette.hairline,
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
    height: 64,
    padding: SPACE.xs,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flex: 1,
    gap: 1,
    justifyContent: 'center',
  },
  label: { fontSize: 11, fontWeight: '600', lineHeight: 14 },
}));
