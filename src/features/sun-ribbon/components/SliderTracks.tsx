import { memo } from 'react';
import { useLightColor } from '../../../shared/light/useLightColor';
import { usePlanColors } from '../../../shared/theme/planColors';
import { GradientFill } from '../../../shared/ui/GradientFill';

/** Gold in proportion to the share of the bed that is lit at each time of day. */
export const DayTrack = memo(function DayTrack({ sunlitShares }: { sunlitShares: number[] }) {
  const colors = usePlanColors();
  // A gradient needs only the two ends of a run of equal shares.
  const stops = sunlitShares
    .map((share, index) => ({ share, offset: (index + 0.5) / sunlitShares.length }))
    .filter(({ share }, index) => share !== sunlitShares[index - 1] || share !== sunlitShares[index + 1]);
  if (stops.length === 0) return null;
  return (
    <GradientFill
      colors={stops.map(() => colors.sun)}
      opacities={stops.map(({ share }) => share)}
      offsets={stops.map(({ offset }) => offset)}
    />
  );
});

/** The bed's light class through the year. */
export const YearTrack = memo(function YearTrack({ monthlyHours }: { monthlyHours: number[] }) {
  const getLightColor = useLightColor();
  return (
    <GradientFill
      colors={monthlyHours.map(getLightColor)}
      offsets={monthlyHours.map((_, monthIndex) => (monthIndex + 0.5) / monthlyHours.length)}
    />
  );
});
