import { useKeepAwake } from 'expo-keep-awake';
import { router, useIsFocused } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StateMessage } from '@/components/ui/StateMessage';
import { findUnfinishedRowIndex } from '@/domain/training/activeSession';
import { useAppSelector } from '@/state/hooks';

import { activeSessionDocument } from './activeSessionDocument';
import { CurrentExercise } from './CurrentExercise';
import { SessionControls } from './SessionControls';
import { SessionProgress } from './SessionProgress';
import { useEndSession } from './useEndSession';

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function SessionScreen() {
  const isFocused = useIsFocused();
  const { endedSession, finishSession, abandonSession } = useEndSession();
  const session = useAppSelector(activeSessionDocument.selectValue) ?? endedSession;
  const row = session?.rows[session.rowIndex];
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [session?.rowIndex]);

  if (!session || !row) {
    return (
      <Screen title="Session">
        <StateMessage
          icon={Dumbbell}
          title="No workout in progress"
          message="Open a workout and tap Start."
        >
          <Button label="Open Library" onPress={() => router.dismissTo('/library')} />
        </StateMessage>
      </Screen>
    );
  }

  const hasSetsLeft = findUnfinishedRowIndex(session) !== null;
  return (
    <Screen
      title={session.workoutName}
      titleActions={
        hasSetsLeft && <Button variant="secondary" label="Finish" onPress={finishSession} />
      }
      footer={<SessionControls session={session} row={row} onFinish={finishSession} />}
    >
      {isFocused && <WakeLock />}
      <SessionProgress session={session} />
      <ScreenScrollView ref={scrollViewRef} keyboardDismissMode="on-drag">
        <CurrentExercise row={row} />
        <Button variant="danger" label="Abandon" onPress={abandonSession} />
      </ScreenScrollView>
    </Screen>
  );
}
