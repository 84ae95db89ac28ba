import { Redirect, router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { useRunAction } from '@/components/requests/useRunAction';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StateMessage } from '@/components/ui/StateMessage';
import { useToast } from '@/components/ui/ToastProvider';
import { WORKOUT_REMOVED_MESSAGE } from '@/domain/errors';
import { isSameContent } from '@/domain/workouts/content';
import { useAppSelector } from '@/state/hooks';

import { BuiltResultScreen } from './BuiltResultScreen';
import { type GeneratorResult, resultDocument } from './documents';
import { EditedResultScreen } from './EditedResultScreen';
import { FeaturedResultScreen } from './FeaturedResultScreen';
import { RegenerateButton } from './RegenerateButton';
import { RESULT_TITLE } from './ResultFrame';
import { saveBuiltResult } from './resultThunks';
import { selectStoredResultWorkout } from './selectors';

function UnavailableResultScreen({ result, title }: { result: GeneratorResult; title: string }) {
  return (
    <Screen title={RESULT_TITLE}>
      <ScreenScrollView>
        <StateMessage icon={SearchX} title={title} message="Get another for the same choices.">
          <RegenerateButton result={result} variant="primary" />
        </StateMessage>
      </ScreenScrollView>
    </Screen>
  );
}

export function GeneratedScreen() {
  const runAction = useRunAction();
  const showToast = useToast();
  const result = useAppSelector(resultDocument.selectValue);
  const storedWorkout = useAppSelector(selectStoredResultWorkout);
  const [isSaving, setIsSaving] = useState(false);

  async function saveResult(workoutId: string) {
    setIsSaving(true);
    const outcome = await runAction(saveBuiltResult());
    setIsSaving(false);
    if (outcome.ok) {
      showToast({
        message: 'Saved to your library',
        action: { label: 'Open', onPress: () => router.navigate(`/w/${workoutId}`) },
      });
    }
  }

  if (!result) {
    return <Redirect href="/generate" />;
  }
  if (result.kind === 'featured') {
    return storedWorkout ? (
      <FeaturedResultScreen result={result} workout={storedWorkout} />
    ) : (
      <UnavailableResultScreen result={result} title="This workout is no longer featured" />
    );
  }
  if (result.wasSaved && !storedWorkout && !isSaving) {
    return <UnavailableResultScreen result={result} title={WORKOUT_REMOVED_MESSAGE} />;
  }
  if (storedWorkout && !isSameContent(storedWorkout, result.workout)) {
    return <EditedResultScreen result={result} workout={storedWorkout} />;
  }
  return (
    <BuiltResultScreen
      result={result}
      savedWorkout={storedWorkout}
      onSave={() => void saveResult(result.workoutId)}
    />
  );
}
