import { useTheme, type ColorScheme } from './theme';

const darkPlanColors = {
  /** Centre to edge. */
  lawnGradient: ['#6DB55C', '#3F8B4C'],
  lawnStripe: 'rgba(255, 255, 255, 0.05)',
  grassTuft: 'rgba(214, 245, 170, 0.3)',
  daisy: 'rgba(255, 252, 235, 0.7)',
  timber: '#D9A866',
  soil: '#6B482E',
  leaf: '#63C252',
  leafHeart: '#B9EC7C',
  shadow: 'rgba(6, 36, 66, 0.5)',
  fence: '#F0D5A4',
  fencePost: '#8B5E3C',
  brick: '#C8694A',
  mortar: '#F0D9C4',
  roofNear: '#8496AB',
  roofFar: '#64768C',
  roofLine: 'rgba(20, 32, 48, 0.28)',
  canopy: '#1B6238',
  canopyMiddle: '#2A7F43',
  canopyTop: '#48A152',
  canopyOutline: 'rgba(223, 248, 200, 0.4)',
  trunk: '#4A3020',
  markerFill: 'rgba(9, 27, 40, 0.72)',
  markerOutline: '#FFFFFF',
  /** Text and icons on the drawing's bright fills. */
  ink: '#0B2B22',
  /** From deep shade to the brightest sun. */
  lightScale: ['#74A9D8', '#20C997', '#FFD43B', '#FFF1A8'],
  skyDay: '#1C6A9C',
  skyGlow: '#7FD0F5',
  skyTwilight: '#4B3579',
  skyNight: '#0D1836',
  skyText: '#FFFFFF',
  skyTick: 'rgba(255, 255, 255, 0.5)',
  horizon: 'rgba(255, 255, 255, 0.55)',
  sunsetGlow: '#FF8A3D',
  goldenHour: '#FFB52E',
  sunGlow: '#FFE27A',
  sun: '#FFD43B',
  sunCore: '#FFFBE3',
  solsticeBand: 'rgba(255, 232, 130, 0.3)',
  hourLine: 'rgba(255, 243, 196, 0.36)',
  shadedArc: '#D3E8FF',
  shadedTrack: '#3B6690',
};

type PlanColors = typeof darkPlanColors;

const PLAN_COLORS: Record<ColorScheme, PlanColors> = {
  dark: darkPlanColors,
  light: {
    ...darkPlanColors,
    lawnGradient: ['#8FCD72', '#5CA95B'],
    lawnStripe: 'rgba(255, 255, 255, 0.08)',
    shadow: 'rgba(8, 46, 84, 0.45)',
    skyDay: '#2277B3',
    skyTwilight: '#65499B',
    skyNight: '#1B2A55',
    horizon: 'rgba(255, 255, 255, 0.85)',
    shadedTrack: '#7FA9CF',
  },
};

/** The palette of the bed plan and the sun ribbon. */
export function usePlanColors(): PlanColors {
  return PLAN_COLORS[useTheme().scheme];
}
