import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import { useState } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import type { User } from '@/domain/accounts/account';
import { pickWorkoutContent } from '@/domain/workouts/content';
import { getWorkoutPermissions } from '@/domain/workouts/permissions';
import type { Workout } from '@/domain/workouts/workout';
import { useBlockToggle } from '@/features/account/useBlockToggle';
import { useOpenBuilder } from '@/features/builder/useOpenBuilder';
import { ReasonSheet } from '@/features/curator/ReasonSheet';
import { useFeatureToggle } from '@/features/curator/useFeatureToggle';
import { useReportWorkoutMutation } from '@/state/remoteApi';

export function WorkoutActionRows({ workout, viewer }: { workout: Workout; viewer: User }) {
  const { canCopy, canReport, canFeature, canPublishAndFeature } = getWorkoutPermissions(
    workout,
    viewer,
  );
  const { openCopy } = useOpenBuilder();
  const { isFeatured, toggleFeatured, isPending } = useFeatureToggle(workout);
  const { isBlocked, toggleBlock } = useBlockToggle(workout.ownerUsername);
  const [reportWorkout] = useReportWorkoutMutation();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const featureLabel = isFeatured ? 'Unfeature' : 'Feature';

  return (
    <>
      <RowGroup>
        {(canFeature || canPublishAndFeature) && (
          <Row
            icon={Flame}
            title={featureLabel}
            accessibilityLabel={featureLabel}
            subtitle={
              isFeatured ? 'Take it off the top of Discover' : 'Show it at the top of Discover'
            }
            disabled={isPending}
            onPress={toggleFeatured}
          />
        )}
        {canCopy && (
          <Row
            icon={Copy}
            title="Make a copy"
            onPress={() => openCopy(pickWorkoutContent(workout))}
          />
        )}
        {canReport && <Row icon={Flag} title="Report" onPress={() => setIsReportOpen(true)} />}
        {canReport && (
          <Row
            icon={Ban}
            title={`${isBlocked ? 'Unblock' : 'Block'} @${workout.ownerUsername}`}
            isDestructive={!isBlocked}
            onPress={toggleBlock}
          />
        )}
      </RowGroup>
      <ReasonSheet
        title="Report workout"
        explanation="A trainer will review it. Its author won't know who reported it."
        submitLabel="Send report"
        successMessage="Thanks. A trainer will take a look."
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
        onSubmit={(reason) => reportWorkout({ workoutId: workout.id, reason })}
      />
    </>
  );
}
