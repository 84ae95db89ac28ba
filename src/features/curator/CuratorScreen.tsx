import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { StateMessage } from '@/components/ui/StateMessage';
import { selectUser } from '@/state/auth';
import { useAppSelector } from '@/state/hooks';
import { CONTENT_COLUMN, SPACE } from '@/theme/tokens';

import { CandidateList, FeaturedList, ReportedList } from './CuratorLists';

const SEGMENTS = [
  { value: 'candidates', label: 'Candidates' },
  { value: 'featured', label: 'Featured' },
  { value: 'reported', label: 'Reported' },
] as const;

export function CuratorScreen() {
  const isTrainer = useAppSelector((state) => selectUser(state)?.isTrainer);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('candidates');

  if (!isTrainer) {
    return (
      <Screen title="Curator tools">
        <StateMessage
          icon={Lock}
          title="For trainers only"
          message="Trainers choose what Discover features, and review reports."
        />
      </Screen>
    );
  }
  return (
    <Screen title="Curator tools">
      <View style={styles.segments}>
        <Segments
          role="tab"
          label="Curator lists"
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'candidates' && <CandidateList />}
      {segment === 'featured' && <FeaturedList />}
      {segment === 'reported' && <ReportedList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { ...CONTENT_COLUMN, paddingBottom: SPACE.md, paddingHorizontal: SPACE.lg },
});
