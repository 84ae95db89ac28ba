import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACE } from '@/theme/tokens';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const MIN_BODY_WIDTH = 220;

type NoticeProps = {
  message: string;
  tone?: 'info' | 'warning' | 'danger';
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
};

/** An inline message within a screen's content. */
export function Notice({
  message,
  tone = 'info',
  icon = tone === 'info' ? Info : CircleAlert,
  action,
}: NoticeProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View role={isAlert ? 'alert' : undefined} style={styles.notice}>
      <View style={[styles.body, { flexBasis: MIN_BODY_WIDTH * fontScale }]}>
        <Icon icon={icon} color={tone === 'info' ? 'accentText' : tone} />
        <Text variant="detail" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button variant="plain" {...action} />}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  notice: {
    alignItems: 'center',
    backgroundColor: palette.inset,
    borderColor: palette.hairline,
    borderCurve: 'continuous',
    borderRadius: RADIUS.input,
    borderWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  body: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACE.md,
    padding: SPACE.md,
  },
  message: { flex: 1 },
}));
