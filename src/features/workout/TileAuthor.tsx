import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Workout } from '@/domain/workouts/workout';
import type { PaletteColor } from '@/theme/palettes';
import { SPACE } from '@/theme/tokens';

export function TileAuthor({ workout, color }: { workout: Workout; color: PaletteColor }) {
  return (
    <View style={styles.author}>
      <Text variant="label" color={color} numberOfLines={1} style={styles.username}>
        @{workout.ownerUsername}
      </Text>
      {workout.ownerIsTrainer && (
        <View role="img" aria-label="Trainer">
          <Icon icon={BadgeCheck} size={15} color={color} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  author: { alignItems: 'center', flexDirection: 'row', gap: SPACE.xs },
  username: { flexShrink: 1 },
});
