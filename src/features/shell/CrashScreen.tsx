import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useServices } from '@/services/ServicesContext';
import { createStylesHook } from '@/theme/createStylesHook';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter.recordError(error);
  }, [crashReporter, error]);

  return (
    <View role="main" style={styles.screen}>
      <StateMessage
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your workouts and your progress are safe on this device."
      >
        <Button label="Try again" onPress={retry} />
      </StateMessage>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { backgroundColor: palette.page, flex: 1, justifyContent: 'center' },
}));
