import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS } from '@/theme/tokens';

type TabHighlightProps = { activeIndex: number; tabCount: number };

export function TabHighlight({ activeIndex, tabCount }: TabHighlightProps) {
  const styles = useStyles();
  const [position] = useState(() => new Animated.Value(activeIndex));
  const [tabWidth, setTabWidth] = useState(0);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMotionReduced) {
        position.setValue(activeIndex);
        return;
      }
      Animated.spring(position, {
        toValue: activeIndex,
        damping: 26,
        stiffness: 320,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
  }, [activeIndex, position]);

  const translateX = position.interpolate({ inputRange: [0, 1], outputRange: [0, tabWidth] });
  return (
    <Animated.View
      onLayout={(event) => setTabWidth(event.nativeEvent.layout.width)}
      style={[styles.highlight, { transform: [{ translateX }], width: `${100 / tabCount}%` }]}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  highlight: {
    backgroundColor: palette.accentSoft,
    borderRadius: RADIUS.pill,
    bottom: 0,
    position: 'absolute',
    top: 0,
  },
}));
