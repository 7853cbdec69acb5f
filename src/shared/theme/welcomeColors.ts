import type { ColorScheme } from './theme';

const dawnColors = {
  /** Top to bottom. */
  sky: ['#072B2E', '#0B5560', '#3C9281', '#F2C46B'],
  sun: '#FFD43B',
  sunCore: '#FFF3BF',
  winterSunPath: '#A9DAFF',
  cloud: '#D7F5EA',
  farHill: '#2C8569',
  nearHill: '#1C6B50',
  lawn: '#14553F',
  shadow: '#03170F',
  fence: '#E9D3A8',
  trunk: '#6B4426',
  timber: '#B97F4B',
  timberShade: '#94602F',
  soil: '#3F2817',
  leaf: '#3FBF6F',
  leafLight: '#8CE07E',
  leafDark: '#1E8F57',
  tomato: '#FF5A4F',
  carrot: '#FF922B',
};

export type WelcomeColors = typeof dawnColors;

const dayColors: WelcomeColors = {
  ...dawnColors,
  sky: ['#8FD3EA', '#B5E4EC', '#DDF3E6', '#FFF0C2'],
  sun: '#F7B500',
  winterSunPath: '#2F7FC0',
  cloud: '#FFFFFF',
  farHill: '#A5DBB0',
  nearHill: '#7FCB94',
  lawn: '#6CBF86',
  fence: '#FFF8E7',
};

export const WELCOME_COLORS: Record<ColorScheme, WelcomeColors> = { dark: dawnColors, light: dayColors };
