import { Easing } from 'react-native-reanimated';

/** Reanimated's timing animations finish at once when the phone's reduce-motion setting is on. */
export const EASE_OUT = Easing.out(Easing.cubic);
