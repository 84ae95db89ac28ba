import { memo } from 'react';

import { Section } from '@/components/ui/Section';
import { InstructionSteps } from '@/features/exercises/InstructionSteps';

export const ExerciseInstructions = memo(function ExerciseInstructions({
  instructions,
}: {
  instructions: string;
}) {
  return (
    <Section title="How to do it">
      <InstructionSteps instructions={instructions} />
    </Section>
  );
});
