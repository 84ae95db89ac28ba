import BadgeCheck from 'lucide-react-native/icons/badge-check';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import type { Workout } from '@/domain/workouts/workout';
import { useOpenBuilder } from '@/features/builder/useOpenBuilder';
import { AuthorLink } from '@/features/workout/AuthorLink';
import { useSaveToggle } from '@/features/workout/useSaveToggle';
import { WorkoutHeader } from '@/features/workout/WorkoutHeader';
import { WorkoutItemRow } from '@/features/workout/WorkoutItemRow';
import { selectUser } from '@/state/auth';
import { useAppSelector } from '@/state/hooks';

import type { FeaturedResult } from './documents';
import { RESULT_COVER_HEIGHT, ResultFrame } from './ResultFrame';

type FeaturedResultScreenProps = { result: FeaturedResult; workout: Workout };

export function FeaturedResultScreen({ result, workout }: FeaturedResultScreenProps) {
  const { openCopy } = useOpenBuilder();
  const { isSaved, toggleSave } = useSaveToggle(workout);
  const isOwn = useAppSelector((state) => selectUser(state)?.uid === workout.ownerUid);
  return (
    <ResultFrame
      result={result}
      workout={workout}
      header={
        <WorkoutHeader
          workout={workout}
          coverHeight={workout.photoPath ? undefined : RESULT_COVER_HEIGHT}
          coverBadge={<Badge tone="onCover" icon={BadgeCheck} label="Trainer's pick" />}
          byline={<AuthorLink workout={workout} />}
        />
      }
      rows={workout.items.map((item, index) => (
        <WorkoutItemRow key={index} item={item} />
      ))}
      saveButton={
        !isOwn && (
          <Button label={isSaved ? 'Unsave' : 'Save'} variant="secondary" onPress={toggleSave} />
        )
      }
      onCustomise={() => void openCopy(workout)}
    />
  );
}
