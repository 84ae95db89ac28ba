import { type DimensionValue, View } from 'react-native';

import { RADIUS } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

type SkeletonProps = { height: number; width?: DimensionValue; radius?: number };

export function Skeleton({ height, width = '100%', radius = RADIUS.card }: SkeletonProps) {
  const backgroundColor = usePalette().hairline;
  return <View aria-hidden style={{ backgroundColor, borderRadius: radius, height, width }} />;
}
