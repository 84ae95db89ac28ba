import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/ToastProvider';
import { GENERATION_FAILED_MESSAGE } from '@/domain/generator/request';
import { useAppDispatch } from '@/state/hooks';

import type { BuiltResult, GeneratorResult } from './documents';
import { generateResult } from './generationThunks';

function hasSameExercises(previous: BuiltResult, next: BuiltResult): boolean {
  const previousIds = previous.turns.map(({ exerciseId }) => exerciseId);
  return next.turns.every(({ exerciseId }) => previousIds.includes(exerciseId));
}

type RegenerateButtonProps = { result: GeneratorResult; variant: 'primary' | 'secondary' };

export function RegenerateButton({ result, variant }: RegenerateButtonProps) {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  function regenerateResult() {
    const next = dispatch(generateResult(result.request, result));
    if (!next) {
      showToast({ message: GENERATION_FAILED_MESSAGE });
    } else if (result.kind === 'built' && next.kind === 'built' && hasSameExercises(result, next)) {
      const isAllKept = next.keptExerciseIds.length === next.turns.length;
      showToast({
        message: isAllKept
          ? "You're keeping every exercise"
          : 'No other exercises suit your choices',
      });
    } else {
      showToast(null);
    }
  }

  return <Button label="Regenerate" variant={variant} onPress={regenerateResult} />;
}
