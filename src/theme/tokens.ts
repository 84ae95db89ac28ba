import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 } as const;

export const RADIUS = { small: 12, input: 16, card: 20, sheet: 28, pill: 999 } as const;

export const SIZE = { touchTarget: 44, control: 48, row: 56, maxContentWidth: 800 } as const;

export const TEXT_VARIANTS = {
  largeTitle: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  detailStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** Centres a view and limits it to the content width. */
export const CONTENT_COLUMN = {
  alignSelf: 'center',
  maxWidth: SIZE.maxContentWidth,
  width: '100%',
} as const;

/** A cover's name, badge and save count would overlap at a larger text size. */
export const MAX_COVER_FONT_SCALE = 1.4;
