import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { Text } from './Text';

type SectionProps = ViewProps & { title: string; trailing?: ReactNode };

export function Section({ title, trailing, children, style, ...props }: SectionProps) {
  return (
    <View style={[styles.section, style]} {...props}>
      <View style={styles.header}>
        <Text variant="heading" headingLevel={2} style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.md },
  header: { alignItems: 'center', columnGap: SPACE.sm, flexDirection: 'row', flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1 },
});
