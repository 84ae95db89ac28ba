const light = {
  page: '#F6F8FA',
  card: '#FFFFFF',
  inset: '#EEF2F5',
  raised: '#FFFFFF',
  text: '#111827',
  textSecondary: '#5B6672',
  hairline: '#DCE3E8',
  /** Outlines of controls, at 3:1 or more against the page and cards. */
  outline: '#84909B',
  /** The parts of the body figure and of charts that are not highlighted. */
  track: '#D5DCE2',
  accent: '#167266',
  onAccent: '#FFFFFF',
  accentText: '#167266',
  accentSoft: '#DDEFEB',
  warning: '#8A5A14',
  danger: '#B3354A',
  backdrop: 'rgba(17, 24, 39, 0.45)',
  tabBar: 'rgba(255, 255, 255, 0.88)',
  shadow: 'rgba(17, 24, 39, 0.12)',
  /** Behind `onAccent` text that lies on a photo or a cover colour. */
  scrim: 'rgba(0, 0, 0, 0.62)',
  /** Text that lies directly on a cover colour. */
  onCover: '#111827',
  coverFigure: 'rgba(17, 24, 39, 0.24)',
};

export type Palette = typeof light;
export type PaletteColor = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  ...light,
  page: '#000000',
  card: '#111111',
  inset: '#1C1C1E',
  raised: '#282828',
  text: '#FFFFFF',
  textSecondary: '#B0B0B5',
  hairline: '#242426',
  outline: '#6E6E73',
  track: '#3A3A3E',
  accent: '#006EDB',
  accentText: '#4DA6FF',
  accentSoft: '#0D2D52',
  warning: '#FFD60A',
  danger: '#FF5A50',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  tabBar: 'rgba(28, 28, 30, 0.88)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };

/** Backgrounds of a workout without a photo, the same in both schemes. */
export const COVER_COLORS = ['#EB737D', '#6BBFC2', '#8C83D8', '#E4A65A'] as const;

/** The app icon's colours, the same in both schemes. */
export const BRAND_COLORS = { background: '#167266', heads: '#E4A65A', bodies: '#FFFFFF' } as const;
