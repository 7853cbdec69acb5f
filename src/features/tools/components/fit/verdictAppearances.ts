import type { FitVerdict } from '../../../../domain/tools/fitCheck';
import type { AccentName } from '../../../../shared/theme/colors';
import type { IconName } from '../../../../shared/ui/Icon';

export const FIT_APPEARANCES: Record<FitVerdict, { accent: AccentName; icon: IconName }> = {
  fits: { accent: 'green', icon: 'check-circle-outline' },
  tooShady: { accent: 'slate', icon: 'weather-cloudy-alert' },
  tooSunny: { accent: 'orange', icon: 'weather-sunny-alert' },
};
