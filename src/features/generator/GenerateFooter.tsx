import Zap from 'lucide-react-native/icons/zap';

import { Button } from '@/components/ui/Button';
import { useAppSelector } from '@/state/hooks';

import { requestDocument } from './documents';
import { GenerationFailure } from './GenerationFailure';
import { useGenerate } from './useGenerate';

export function GenerateFooter() {
  const { isGenerating, failedGeneration, submitRequest } = useGenerate();
  const isFailureCurrent = useAppSelector(
    (state) => requestDocument.selectValue(state) === failedGeneration?.request,
  );
  return (
    <>
      {failedGeneration && isFailureCurrent && (
        <GenerationFailure {...failedGeneration} onRetry={() => void submitRequest()} />
      )}
      <Button
        label="Generate"
        icon={Zap}
        isLoading={isGenerating}
        onPress={() => void submitRequest()}
      />
    </>
  );
}
