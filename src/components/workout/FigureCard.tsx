import type { ComponentProps, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { MuscleFigure } from './MuscleFigure';

type FigureCardProps = ComponentProps<typeof MuscleFigure> & { children: ReactNode };

/** The body figure beside `children`, which wrap under it when the card is narrow. */
export function FigureCard({ children, ...figureProps }: FigureCardProps) {
  return (
    <Card style={styles.card}>
      <MuscleFigure {...figureProps} />
      {children}
    </Card>
  );
}

type FigureFactProps = { label: string; value: string; style?: StyleProp<ViewStyle> };

export function FigureFact({ label, value, style }: FigureFactProps) {
  return (
    <View style={style}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="detailStrong">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.lg,
    justifyContent: 'center',
  },
});
