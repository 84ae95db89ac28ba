import EyeOff from 'lucide-react-native/icons/eye-off';

import { useRunAction } from '@/components/requests/useRunAction';
import { Notice } from '@/components/ui/Notice';
import type { User } from '@/domain/accounts/account';
import { REPORT_REASON_NAMES } from '@/domain/workouts/report';
import type { Workout } from '@/domain/workouts/workout';
import { setProfilePublic } from '@/state/auth';

/** Explains why a workout is not public, unless its owner chose that. */
export function VisibilityNotice({ workout, viewer }: { workout: Workout; viewer: User }) {
  const runAction = useRunAction();

  if (workout.isPublic) {
    return null;
  }
  if (workout.hiddenReason) {
    return (
      <Notice
        tone="warning"
        icon={EyeOff}
        message={`A trainer hid this workout after a report: ${REPORT_REASON_NAMES[workout.hiddenReason]}. Only a trainer can restore it.`}
      />
    );
  }
  if (workout.ownerUid !== viewer.uid) {
    return (
      <Notice message="This workout is private. You can view and start it, but not save it." />
    );
  }
  return (
    workout.visibility === 'public' && (
      <Notice
        message="Nobody will find this workout yet, because your profile is private."
        action={{ label: 'Make profile public', onPress: () => runAction(setProfilePublic(true)) }}
      />
    )
  );
}
