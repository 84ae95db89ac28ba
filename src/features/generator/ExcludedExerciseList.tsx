import { useRunAction } from '@/components/requests/useRunAction';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getExerciseName } from '@/domain/exercises/exercise';
import { selectExercisesById } from '@/state/catalogue';
import { useAppSelector } from '@/state/hooks';

import { excludedIdsDocument } from './documents';
import { allowExercises } from './resultThunks';

export function ExcludedExerciseList() {
  const runAction = useRunAction();
  const excludedIds = useAppSelector(excludedIdsDocument.selectValue);
  const exercisesById = useAppSelector(selectExercisesById);

  if (excludedIds.length === 0) {
    return <Text color="textSecondary">Nothing is hidden. Any exercise can be suggested.</Text>;
  }
  return (
    <>
      <Text color="textSecondary">
        These stay out of the workouts built for you on this device.
      </Text>
      <RowGroup>
        {excludedIds.map((exerciseId) => {
          const name = getExerciseName(exerciseId, exercisesById);
          return (
            <Row
              key={exerciseId}
              title={name}
              trailing={
                <Button
                  label="Allow"
                  accessibilityLabel={`Allow ${name}`}
                  variant="plain"
                  onPress={() => void runAction(allowExercises([exerciseId]))}
                />
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
