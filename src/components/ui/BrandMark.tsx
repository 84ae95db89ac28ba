import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '@/theme/palettes';

/** assets/mark.svg on the app icon's background. */
export function BrandMark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={BRAND_COLORS.background} />
      <Circle cx={33} cy={28.5} r={7.5} fill={BRAND_COLORS.heads} />
      <Circle cx={67} cy={28.5} r={7.5} fill={BRAND_COLORS.heads} />
      <Path
        fill={BRAND_COLORS.bodies}
        d="M26 46a7 7 0 0 1 14 0v8h20v-8a7 7 0 0 1 14 0v24a7 7 0 0 1-14 0v-8H40v8a7 7 0 0 1-14 0zM14 51.5a4.5 4.5 0 0 1 9 0v13a4.5 4.5 0 0 1-9 0zM77 51.5a4.5 4.5 0 0 1 9 0v13a4.5 4.5 0 0 1-9 0z"
      />
    </Svg>
  );
}
