import { memo } from 'react';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Exercise } from '@/domain/exercises/exercise';

export const ExerciseInstructions = memo(function ExerciseInstructions({
  exercise,
}: {
  exercise: Exercise;
}) {
  return (
    <Section title="How to do it">
      <Card>
        {exercise.instructions.split('\n').map((line) => (
          <Text key={line}>{line}</Text>
        ))}
      </Card>
    </Section>
  );
});
