import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { card: 28, tile: 22, control: 16, chip: 14, small: 8, round: 999 };

export const sizes = {
  touchTarget: 44,
  control: 50,
  iconSmall: 16,
  icon: 20,
  iconLarge: 26,
  iconDisc: 40,
  addButton: 56,
  tab: 60,
  maxContentWidth: 568,
};

export const durationsMs = { transition: 220, entry: 280, entryStagger: 50 };

export const opacities = { pressed: 0.7, disabled: 0.45 };

/** Text scales to 200%, except inside bars and charts, whose width is fixed. */
export const fontScaleLimits = { body: 2, fixedWidth: 1.2 };

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  header: { fontSize: 22, lineHeight: 27, fontWeight: '800', letterSpacing: 0.3 },
  title: { fontSize: 18, lineHeight: 23, fontWeight: '800' },
  heading: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  label: { fontSize: 13, lineHeight: 17, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  micro: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '800',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
