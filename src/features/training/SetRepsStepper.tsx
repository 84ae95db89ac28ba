import { memo } from 'react';

import { Stepper } from '@/components/ui/Stepper';
import { MAX_LOGGED_REPS } from '@/domain/sessions/completedSession';
import { HOLD_STEP_SECONDS, SECONDS_PER_REP } from '@/domain/workouts/duration';

import { useSessionEdits } from './useSessionEdits';

type SetRepsStepperProps = { setIndex: number; reps: number; isHold: boolean };

/** Memoised apart from its row, so that a tick does not render it again. */
export const SetRepsStepper = memo(function SetRepsStepper({
  setIndex,
  reps,
  isHold,
}: SetRepsStepperProps) {
  const { changeSetReps } = useSessionEdits();
  const unitsPerRep = isHold ? SECONDS_PER_REP : 1;
  return (
    <Stepper
      label={`set ${setIndex + 1} ${isHold ? 'seconds' : 'reps'}`}
      value={reps * unitsPerRep}
      min={unitsPerRep}
      max={MAX_LOGGED_REPS * unitsPerRep}
      step={isHold ? HOLD_STEP_SECONDS : 1}
      onChange={(value) => changeSetReps(setIndex, Math.round(value / unitsPerRep))}
    />
  );
});
