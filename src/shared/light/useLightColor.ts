import { classifyLight } from '../../domain/sun/lightClass';
import { LIGHT_ACCENTS } from '../theme/accents';
import { useTheme } from '../theme/theme';

/** Returns a function from effective hours to the fill colour of their light class. */
export function useLightColor(): (effectiveHours: number) => string {
  const { colors } = useTheme();
  return (effectiveHours) => colors.accents[LIGHT_ACCENTS[classifyLight(effectiveHours)]].fill;
}
