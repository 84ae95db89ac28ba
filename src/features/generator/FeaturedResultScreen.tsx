import Award from 'lucide-react-native/icons/award';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { formatCount } from '@/domain/text';
import type { Workout } from '@/domain/workouts/workout';
import { useOpenBuilder } from '@/features/builder/useOpenBuilder';
import { AuthorLink } from '@/features/workout/AuthorLink';
import { useSaveToggle } from '@/features/workout/useSaveToggle';
import { WorkoutItemRow } from '@/features/workout/WorkoutItemRow';

import type { FeaturedResult } from './documents';
import { ResultFrame } from './ResultFrame';

type FeaturedResultScreenProps = { result: FeaturedResult; workout: Workout };

export function FeaturedResultScreen({ result, workout }: FeaturedResultScreenProps) {
  const { openCopy } = useOpenBuilder();
  const { canSave, isSaved, saveCount, toggleSave } = useSaveToggle(workout);
  return (
    <ResultFrame
      result={result}
      workout={workout}
      byline={
        <>
          <AuthorLink workout={workout} />
          <Badge
            icon={Award}
            label={`Trainer's pick · ${formatCount(saveCount, 'save')}`}
            tone="warning"
          />
        </>
      }
      rows={workout.items.map((item, index) => (
        <WorkoutItemRow key={index} item={item} />
      ))}
      saveButton={
        canSave && (
          <Button label={isSaved ? 'Unsave' : 'Save'} variant="secondary" onPress={toggleSave} />
        )
      }
      onCustomise={() => void openCopy(workout)}
    />
  );
}
