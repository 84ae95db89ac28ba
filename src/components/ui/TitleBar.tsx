import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SIZE, SPACE } from '@/theme/tokens';

import { goBack } from '../navigation/goBack';
import { MaxLabelScaleContext } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** An element that every tab shows in its title bar, such as the sync status. */
export const TabTitleStatusContext = createContext<ReactNode>(null);

/** The title and the actions share one line. */
const MAX_FONT_SCALE = 1.3;

type TitleBarProps = { title: string; isTab: boolean; actions?: ReactNode; onBack?: () => void };

export function TitleBar({ title, isTab, actions, onBack = goBack }: TitleBarProps) {
  const status = useContext(TabTitleStatusContext);
  return (
    <View style={styles.bar}>
      {!isTab && (
        <IconButton icon={ChevronLeft} label="Go back" variant="surface" onPress={onBack} />
      )}
      <Text
        variant={isTab ? 'largeTitle' : 'heading'}
        headingLevel={1}
        numberOfLines={1}
        adjustsFontSizeToFit={isTab}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.title, !isTab && styles.titleAfterButton]}
      >
        {title}
      </Text>
      {status}
      <MaxLabelScaleContext value={MAX_FONT_SCALE}>{actions}</MaxLabelScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...CONTENT_COLUMN,
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.sm,
    minHeight: SIZE.touchTarget + SPACE.xxl,
    paddingBottom: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
  },
  title: { flex: 1 },
  titleAfterButton: { marginLeft: SPACE.xs },
});
