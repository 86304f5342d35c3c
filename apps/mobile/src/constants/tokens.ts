export const accents = {
  amber: '#F4A340',
  gold: '#D4B88C',
  green: '#6FB892',
  red: '#E06868',
  blue: '#7AB0E8',
  grey: '#B4B0A8',
} as const;
export type Accent = keyof typeof accents;

/** Every colour that text or an icon can have. */
export const inks = {
  ...accents,
  text: '#F5F2EC',
  secondary: '#B4B0A8',
  muted: '#8E8A82',
  onAccent: '#0F0D0C',
} as const;
export type Ink = keyof typeof inks;

export const colors = {
  ...inks,
  page: '#0F0D0C',
  card: '#17141A',
  raised: '#1E1A20',
  scrim: '#000000B8',
  line: '#FFFFFF0F',
  lineStrong: '#FFFFFF1A',
  white: '#FFFFFF',
  black: '#000000',
  clear: 'transparent',
} as const;

/** An accent thinned to stand behind an icon or a label of the same colour. */
export const tint = (accent: Accent, opacity = 0.12) =>
  accents[accent] +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;
export type Space = keyof typeof space;

export const radii = {
  tile: 12,
  control: 14,
  card: 18,
  deckCard: 22,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  target: 44,
  control: 52,
  tabBar: 62,
  tabBarInset: 16,
  /** The app's width in a wide window. */
  column: 560,
} as const;

export const durations = { fast: 140, normal: 240, slow: 380 } as const;

export const shadows = { floating: '0 8px 24px #00000080' } as const;

export const fonts = {
  serif: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
} as const;

export const typeScale = {
  hero: { fontFamily: fonts.serif, fontSize: 48, lineHeight: 56 },
  title: { fontFamily: fonts.serif, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.serif, fontSize: 23, lineHeight: 28 },
  subheading: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 24 },
  large: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fonts.strong,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  code: {
    fontFamily: fonts.strong,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: 6,
  },
} as const;
export type TypeVariant = keyof typeof typeScale;

/** How far text follows the reader's text size. Titles start large, so they stop sooner and keep their words whole. */
export const textGrowth = { most: 2, titles: 1.4 } as const;
