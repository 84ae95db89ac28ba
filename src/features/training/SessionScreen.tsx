import { useKeepAwake } from 'expo-keep-awake';
import { router, useIsFocused } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { memo, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StateMessage } from '@/components/ui/StateMessage';
import { findUnfinishedRowIndex } from '@/domain/training/activeSession';
import { useAppSelector } from '@/state/hooks';

import { activeSessionDocument } from './activeSessionDocument';
import { CurrentExercise } from './CurrentExercise';
import { DisplayedSessionContext } from './DisplayedSessionContext';
import { SessionControls } from './SessionControls';
import { SessionProgress } from './SessionProgress';
import { useEndSession } from './useEndSession';

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

type SessionFrameProps = {
  workoutName: string;
  rowIndex: number;
  rowCount: number;
  hasSetsLeft: boolean;
  onFinish: () => void;
  onAbandon: () => void;
};

const SessionFrame = memo(function SessionFrame({
  workoutName,
  rowIndex,
  rowCount,
  hasSetsLeft,
  onFinish,
  onAbandon,
}: SessionFrameProps) {
  const isFocused = useIsFocused();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [rowIndex]);

  return (
    <Screen
      title={workoutName}
      titleActions={hasSetsLeft && <Button variant="secondary" label="Finish" onPress={onFinish} />}
      footer={
        <SessionControls
          rowIndex={rowIndex}
          rowCount={rowCount}
          hasSetsLeft={hasSetsLeft}
          onFinish={onFinish}
        />
      }
    >
      {isFocused && <WakeLock />}
      <SessionProgress />
      <ScreenScrollView ref={scrollViewRef}>
        <CurrentExercise />
        <Button variant="danger" label="Abandon" onPress={onAbandon} />
      </ScreenScrollView>
    </Screen>
  );
});

export function SessionScreen() {
  const { endedSession, finishSession, abandonSession } = useEndSession();
  const session = useAppSelector(activeSessionDocument.selectValue) ?? endedSession;
  const row = session?.rows[session.rowIndex];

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

  return (
    <DisplayedSessionContext value={{ session, row }}>
      <SessionFrame
        workoutName={session.workoutName}
        rowIndex={session.rowIndex}
        rowCount={session.rows.length}
        hasSetsLeft={findUnfinishedRowIndex(session) !== null}
        onFinish={finishSession}
        onAbandon={abandonSession}
      />
    </DisplayedSessionContext>
  );
}
