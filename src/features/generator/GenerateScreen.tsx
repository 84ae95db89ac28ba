import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useOpenBuilder } from '@/features/builder/useOpenBuilder';

import { GenerateFooter } from './GenerateFooter';
import { GeneratorShortcuts } from './GeneratorShortcuts';
import { RequestForm } from './RequestForm';

export function GenerateScreen() {
  const { openNewWorkout } = useOpenBuilder();
  return (
    <Screen
      title="Generate"
      titleActions={
        <Button
          label="Build"
          accessibilityLabel="Build your own workout"
          variant="secondary"
          icon={Plus}
          onPress={() => void openNewWorkout()}
        />
      }
      footer={<GenerateFooter />}
    >
      <ScreenScrollView>
        <RequestForm />
        <GeneratorShortcuts />
      </ScreenScrollView>
    </Screen>
  );
}
