import { Text } from '@/components/ui/Text';
import type { Exercise } from '@/domain/exercises/exercise';
import { countLevelsAbove } from '@/domain/generator/suitability';
import type { Difficulty } from '@/domain/tags';

type LevelWarningProps = { exercise: Exercise; difficulty: Difficulty };

/** Marks an exercise that is above the member's level. */
export function LevelWarning({ exercise, difficulty }: LevelWarningProps) {
  return (
    countLevelsAbove(exercise, difficulty) > 0 && (
      <Text variant="label" color="warning">
        Harder than your level
      </Text>
    )
  );
}
