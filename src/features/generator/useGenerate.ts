import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { useToast } from '@/components/ui/ToastProvider';
import type { GeneratorRequest } from '@/domain/generator/request';
import { useAppDispatch } from '@/state/hooks';
import type { RootState } from '@/state/store';

import { requestDocument } from './documents';
import { ensureGeneratorInputs, generateResult } from './generationThunks';

export type FailedGeneration = {
  request: GeneratorRequest;
  isCatalogueMissing: boolean;
};

/** Runs the generator for the form, and opens the result. */
export function useGenerate() {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const showToast = useToast();
  const navigation = useNavigation();
  const [isGenerating, setIsGenerating] = useState(false);
  const [failedGeneration, setFailedGeneration] = useState<FailedGeneration | null>(null);

  async function submitRequest() {
    // A toast about the last result would be misread as one about the new result.
    showToast(null);
    setFailedGeneration(null);
    setIsGenerating(true);
    const inputsOutcome = await dispatch(ensureGeneratorInputs());
    setIsGenerating(false);

    // Read after the wait, during which the member may have changed the form.
    const request = requestDocument.selectValue(store.getState());
    // A featured match needs no catalogue, so the generator runs even after a failure.
    if (!dispatch(generateResult(request))) {
      setFailedGeneration({ request, isCatalogueMissing: !inputsOutcome.ok });
    } else if (navigation.isFocused()) {
      router.navigate('/generated');
    }
  }

  return { isGenerating, failedGeneration, submitRequest };
}
