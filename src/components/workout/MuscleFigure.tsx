import type { ComponentProps } from 'react';

import { usePalette } from '@/theme/usePalette';

import { BodyFigure } from './BodyFigure';

type MuscleFigureProps = Omit<ComponentProps<typeof BodyFigure>, 'bodyColor' | 'highlightColor'>;

/** The body figure in the theme's colours, for the page and cards. */
export function MuscleFigure(props: MuscleFigureProps) {
  const palette = usePalette();
  return <BodyFigure bodyColor={palette.track} highlightColor={palette.accentText} {...props} />;
}
