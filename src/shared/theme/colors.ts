export type AccentName = 'green' | 'yellow' | 'blue' | 'purple' | 'orange' | 'red' | 'slate';

export interface Accent {
  /** Bars, dots and other shapes. */
  fill: string;
  /** Text and icons on a card, the background or `tint`. */
  text: string;
  /** The translucent ground of a badge or notice. */
  tint: string;
}

export const darkColors = {
  background: '#05261F',
  /** Top to bottom. */
  backgroundGradient: ['#082522', '#0E372D', '#0A2B25', '#051C1C'],
  backgroundGlow: 'rgb(190, 170, 50)',
  backgroundLeaf: 'rgb(32, 201, 151)',
  /** The header and the tab bar, left to right. */
  barGradient: ['#06231B', '#0F4637'],
  cardGradient: ['#225647', '#16382F'],
  modal: '#0F2F27',
  scrim: 'rgba(2, 14, 11, 0.72)',
  shadow: 'rgba(0, 0, 0, 0.28)',
  border: 'rgba(255, 255, 255, 0.18)',
  /** Secondary buttons, chips and selected rows. */
  control: 'rgba(255, 255, 255, 0.12)',
  input: 'rgba(255, 255, 255, 0.1)',
  /** Icon discs and wells inside a card. */
  inset: 'rgba(0, 0, 0, 0.18)',
  segmentTrack: '#051F18',
  text: '#FFFFFF',
  textSecondary: '#D0E1DA',
  textPlaceholder: '#B9CFC6',
  primary: '#0B7285',
  onPrimary: '#FFFFFF',
  snackbar: '#0A5161',
  snackbarError: '#A82A2A',
  accents: {
    green: { fill: '#20C997', text: '#70EBC5', tint: 'rgba(32, 201, 151, 0.14)' },
    yellow: { fill: '#FFD43B', text: '#FFDF6B', tint: 'rgba(255, 212, 59, 0.13)' },
    blue: { fill: '#4DABF7', text: '#A9DAFF', tint: 'rgba(77, 171, 247, 0.15)' },
    purple: { fill: '#E599F7', text: '#F1C6FC', tint: 'rgba(229, 153, 247, 0.13)' },
    orange: { fill: '#FF922B', text: '#FFC98C', tint: 'rgba(255, 146, 43, 0.14)' },
    red: { fill: '#FF6B6B', text: '#FFBDBD', tint: 'rgba(176, 24, 52, 0.45)' },
    slate: { fill: '#74A9D8', text: '#BAD7F2', tint: 'rgba(116, 169, 216, 0.15)' },
  } satisfies Record<AccentName, Accent>,
};

export type ThemeColors = typeof darkColors;

export const lightColors: ThemeColors = {
  background: '#E5F2EC',
  backgroundGradient: ['#DCEDE4', '#E5F2EC', '#E0EFE7', '#D8EAE0'],
  backgroundGlow: 'rgb(255, 212, 59)',
  backgroundLeaf: 'rgb(7, 133, 115)',
  barGradient: ['#F9FCFA', '#EEF7F2'],
  cardGradient: ['#FFFFFF', '#F6FBF8'],
  modal: '#F2F8F4',
  scrim: 'rgba(16, 61, 50, 0.45)',
  shadow: 'rgba(16, 61, 50, 0.16)',
  border: '#BCD9CB',
  control: 'rgba(15, 115, 85, 0.1)',
  input: 'rgba(15, 115, 85, 0.08)',
  inset: 'rgba(15, 115, 85, 0.07)',
  segmentTrack: '#DCEDE4',
  text: '#103D32',
  textSecondary: '#3D6156',
  textPlaceholder: '#4A6B61',
  primary: '#0B7285',
  onPrimary: '#FFFFFF',
  snackbar: '#0A5161',
  snackbarError: '#A82A2A',
  accents: {
    green: { fill: '#12A97D', text: '#08664D', tint: 'rgba(32, 201, 151, 0.16)' },
    yellow: { fill: '#F2B705', text: '#6E5708', tint: 'rgba(255, 212, 59, 0.26)' },
    blue: { fill: '#2F95E8', text: '#1C5A8D', tint: 'rgba(77, 171, 247, 0.16)' },
    purple: { fill: '#BE62D6', text: '#793D88', tint: 'rgba(229, 153, 247, 0.2)' },
    orange: { fill: '#F07C12', text: '#8A4609', tint: 'rgba(255, 146, 43, 0.16)' },
    red: { fill: '#E04B4B', text: '#A32626', tint: 'rgba(255, 107, 107, 0.14)' },
    slate: { fill: '#5B93C6', text: '#305A80', tint: 'rgba(116, 169, 216, 0.2)' },
  },
};
