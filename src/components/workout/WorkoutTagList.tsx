import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import Clock from 'lucide-react-native/icons/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Target from 'lucide-react-native/icons/target';
import { StyleSheet, View } from 'react-native';

import {
  DIFFICULTY_NAMES,
  formatEquipmentList,
  formatMinutes,
  formatMuscleGroups,
  GOAL_NAMES,
} from '@/domain/labels';
import type { WorkoutTags } from '@/domain/tags';

import { Badge } from '../ui/Badge';

export function WorkoutTagList({ tags }: { tags: WorkoutTags }) {
  return (
    <View style={styles.list}>
      <Badge tone="accent" icon={Clock} label={formatMinutes(tags.durationMin)} />
      <Badge tone="accent" icon={Target} label={GOAL_NAMES[tags.goal]} />
      <Badge
        tone="accent"
        icon={ChartNoAxesColumnIncreasing}
        label={DIFFICULTY_NAMES[tags.difficulty]}
      />
      <Badge icon={PersonStanding} label={formatMuscleGroups(tags.muscleGroups)} />
      <Badge icon={Dumbbell} label={formatEquipmentList(tags.equipment)} />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
