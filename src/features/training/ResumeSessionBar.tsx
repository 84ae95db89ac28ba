import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatSetProgress } from '@/domain/training/activeSession';
import { useAppSelector } from '@/state/hooks';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { activeSessionDocument } from './activeSessionDocument';

/** Stands above the tab bar while a workout is in progress. */
export function ResumeSessionBar() {
  const styles = useStyles();
  const session = useAppSelector(activeSessionDocument.selectValue);
  if (!session) {
    return null;
  }

  const progress = formatSetProgress(session.rows);
  return (
    <Touchable
      aria-label={`Resume ${session.workoutName}, ${progress}`}
      onPress={() => router.navigate('/session')}
      style={styles.bar}
    >
      <View style={styles.labels}>
        <Text variant="detailStrong" numberOfLines={1}>
          {session.workoutName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {progress}
        </Text>
      </View>
      <Icon icon={Play} size={16} color="accentText" isFilled />
      <Text variant="bodyStrong" color="accentText" maxFontSizeMultiplier={1.4}>
        Resume
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: palette.accentSoft,
    borderRadius: RADIUS.sheet,
    boxShadow: `0 4px 16px ${palette.shadow}`,
    flexDirection: 'row',
    gap: SPACE.sm,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
  },
  labels: { flex: 1 },
}));
