import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACE } from '@/theme/tokens';

/** In the order of the lines of an exercise's `instructions`. */
const STEPS = [
  { title: 'Set up' },
  { title: 'Move' },
  { title: 'Cue', icon: Lightbulb },
  { title: 'Common mistake', icon: TriangleAlert },
];

export const ExerciseInstructions = memo(function ExerciseInstructions({
  instructions,
}: {
  instructions: string;
}) {
  const styles = useStyles();
  const lines = instructions.split('\n');
  return (
    <Section title="How to do it">
      <Card role="list" style={styles.card}>
        {STEPS.map(({ title, icon }, index) => (
          <View key={title} role="listitem" style={styles.step}>
            <View aria-hidden style={styles.marker}>
              {icon ? (
                <Icon icon={icon} size={16} color="accentText" />
              ) : (
                <Text variant="label" color="accentText">
                  {index + 1}
                </Text>
              )}
            </View>
            <View style={styles.text}>
              <Text variant="label" color="textSecondary">
                {title}
              </Text>
              <Text>{lines[index]}</Text>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
});

const useStyles = createStylesHook((palette) => ({
  card: { gap: SPACE.lg },
  step: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACE.md },
  marker: {
    alignItems: 'center',
    backgroundColor: palette.accentSoft,
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    minHeight: SPACE.xxxl,
    minWidth: SPACE.xxxl,
  },
  text: { flex: 1 },
}));
