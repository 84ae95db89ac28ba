import { memo } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { WorkoutRow } from '@/components/workout/WorkoutRow';
import { listNearMisses } from '@/domain/generator/featuredMatches';
import type { GeneratorRequest } from '@/domain/generator/request';
import { DIFFICULTY_NAMES, GOAL_NAMES } from '@/domain/labels';
import { useAppSelector } from '@/state/hooks';

import { selectGeneratorInputs } from './selectors';

export const NearMissSection = memo(function NearMissSection({
  request,
}: {
  request: GeneratorRequest;
}) {
  const nearMisses = listNearMisses(request, useAppSelector(selectGeneratorInputs));
  if (nearMisses.length === 0) {
    return null;
  }
  return (
    <Section title="Trainers' picks that come close">
      <RowGroup>
        {nearMisses.map((workout) => (
          <WorkoutRow
            key={workout.id}
            workout={workout}
            caption={`${GOAL_NAMES[workout.goal]} · ${DIFFICULTY_NAMES[workout.difficulty]} · @${workout.ownerUsername}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
});
