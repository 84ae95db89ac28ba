import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACE } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

type StateMessageProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The next step, usually one Button. */
  children?: ReactNode;
};

/** Replaces a screen's content when it is empty, offline or failed. */
export function StateMessage({ icon, title, message, children }: StateMessageProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} size={30} color="accentText" />
      </View>
      <Text variant="heading" headingLevel={2} style={styles.centered}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" style={styles.centered}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACE.sm,
    maxWidth: 360,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.huge,
    width: '100%',
  },
  iconCircle: {
    backgroundColor: palette.accentSoft,
    borderRadius: RADIUS.pill,
    marginBottom: SPACE.sm,
    padding: SPACE.xl,
  },
  centered: { textAlign: 'center' },
  actions: { gap: SPACE.sm, marginTop: SPACE.md, maxWidth: '100%', minWidth: 220 },
}));
