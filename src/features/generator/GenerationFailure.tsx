import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { listRelaxations, type Relaxation } from '@/domain/generator/listRelaxations';
import { GENERATION_FAILED_MESSAGE } from '@/domain/generator/request';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { SPACE } from '@/theme/tokens';

import { requestDocument } from './documents';
import { selectGeneratorInputs } from './selectors';
import { allowExercises } from './resultThunks';
import type { FailedGeneration } from './useGenerate';

/** Keeps the Generate button under it on screen at a large text size. */
const MAX_HEIGHT_RATIO = 0.35;

type GenerationFailureProps = FailedGeneration & { onRetry: () => void };

/** The error message, with its cause or with one-tap changes that give a workout. */
export function GenerationFailure({
  request,
  isCatalogueMissing,
  onRetry,
}: GenerationFailureProps) {
  const dispatch = useAppDispatch();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const inputs = useAppSelector(selectGeneratorInputs);

  function applyRelaxation(relaxation: Relaxation) {
    void dispatch(requestDocument.updateValue(relaxation.request));
    void dispatch(allowExercises(relaxation.allowedExerciseIds ?? []));
    onRetry();
  }

  return (
    <ScrollView style={{ maxHeight }} contentContainerStyle={styles.content}>
      <Notice tone="danger" message={GENERATION_FAILED_MESSAGE} />
      {isCatalogueMissing ? (
        <Text variant="detail" color="textSecondary">
          The exercise list hasn&apos;t downloaded yet. Check your connection, then tap Generate
          again.
        </Text>
      ) : (
        <ChipRow label="Changes that give a workout">
          {listRelaxations(request, inputs).map((relaxation) => (
            <Chip
              key={relaxation.label}
              label={relaxation.label}
              onPress={() => applyRelaxation(relaxation)}
            />
          ))}
        </ChipRow>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.sm } });
