import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { RowGroup } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/text';
import { formatDurationEstimate } from '@/domain/workouts/duration';
import type { Workout, WorkoutContent } from '@/domain/workouts/workout';
import { useStartWorkout } from '@/features/training/useStartWorkout';
import { WorkoutHeader } from '@/features/workout/WorkoutHeader';

import type { GeneratorResult } from './documents';
import { NearMissSection } from './NearMissSection';
import { RegenerateButton } from './RegenerateButton';

export const RESULT_TITLE = 'Your workout';
/** Lower than on Workout detail, so that the first exercises show without scrolling. */
const COVER_HEIGHT = 120;

type ResultFrameProps = {
  result: GeneratorResult;
  workout: WorkoutContent & Pick<Workout, 'id' | 'photoPath'>;
  byline?: ReactNode;
  notice?: ReactNode;
  rows: ReactNode;
  saveButton: ReactNode;
  onCustomise: () => void;
};

/** The layout that featured and built results share. The description follows the rows. */
export function ResultFrame({
  result,
  workout,
  byline,
  notice,
  rows,
  saveButton,
  onCustomise,
}: ResultFrameProps) {
  const startWorkout = useStartWorkout();
  return (
    <Screen
      title={RESULT_TITLE}
      pageTitle={workout.name}
      titleActions={<Button label="Customise" variant="plain" onPress={onCustomise} />}
      footer={
        <ButtonRow>
          <RegenerateButton result={result} variant="secondary" />
          {saveButton}
          <Button label="Start" onPress={() => void startWorkout(workout)} />
        </ButtonRow>
      }
    >
      <ScreenScrollView>
        <WorkoutHeader
          workout={{ ...workout, description: '' }}
          coverHeight={COVER_HEIGHT}
          byline={byline}
        />
        {notice}
        <Section
          title={formatCount(workout.items.length, 'exercise')}
          role="group"
          aria-label="Exercises"
          trailing={
            <Text variant="detail" color="textSecondary">
              {formatDurationEstimate(workout.items)}
            </Text>
          }
        >
          <RowGroup>{rows}</RowGroup>
          {workout.description !== '' && (
            <Text variant="detail" color="textSecondary">
              {workout.description}
            </Text>
          )}
        </Section>
        <NearMissSection request={result.request} />
      </ScreenScrollView>
    </Screen>
  );
}
