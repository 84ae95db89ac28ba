import BadgeCheck from 'lucide-react-native/icons/badge-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flame from 'lucide-react-native/icons/flame';
import Lock from 'lucide-react-native/icons/lock';

import { Badge } from '@/components/ui/Badge';
import type { Workout } from '@/domain/workouts/workout';

/** A cover badge for a hidden, private or featured workout. Any other workout has none. */
export function WorkoutStatusBadge({ workout }: { workout: Workout }) {
  if (workout.hiddenReason) {
    return <Badge tone="onCover" icon={EyeOff} label="Hidden" />;
  }
  if (!workout.isPublic) {
    return <Badge tone="onCover" icon={Lock} label="Private" />;
  }
  if (!workout.featured) {
    return null;
  }
  return workout.ownerIsTrainer ? (
    <Badge tone="onCover" icon={BadgeCheck} label="By a trainer" />
  ) : (
    <Badge tone="onCover" icon={Flame} label="Community pick" />
  );
}
