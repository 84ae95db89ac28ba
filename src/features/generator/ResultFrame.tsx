import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { RowGroup } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatMinutes } from '@/domain/labels';
import { formatCount } from '@/domain/text';
import type { StartableWorkout } from '@/domain/training/activeSession';
import { estimateMinutes } from '@/domain/workouts/duration';
import { useStartWorkout } from '@/features/training/useStartWorkout';

import type { GeneratorResult } from './documents';
import { NearMissSection } from './NearMissSection';
import { RegenerateButton } from './RegenerateButton';

export const RESULT_TITLE = 'Your workout';
/** Lower than on Workout detail, so that the first exercises show without scrolling. */
export const RESULT_COVER_HEIGHT = 120;

type ResultFrameProps = {
  result: GeneratorResult;
  workout: StartableWorkout;
  header: ReactNode;
  rows: ReactNode;
  /** Text under the rows. */
  footnote?: string;
  saveButton: ReactNode;
  onCustomise: () => void;
};

/** The layout and the actions that featured and built results share. */
export function ResultFrame({
  result,
  workout,
  header,
  rows,
  footnote,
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
        {header}
        <Section
          title={formatCount(workout.items.length, 'exercise')}
          role="group"
          aria-label="Exercises"
          trailing={
            <Text variant="detail" color="textSecondary">
              about {formatMinutes(Math.round(estimateMinutes(workout.items)))}
            </Text>
          }
        >
          <RowGroup>{rows}</RowGroup>
          {footnote !== undefined && (
            <Text variant="detail" color="textSecondary">
              {footnote}
            </Text>
          )}
        </Section>
        <NearMissSection request={result.request} />
      </ScreenScrollView>
    </Screen>
  );
}
