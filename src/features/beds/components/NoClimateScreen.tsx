import { MissingClimateCard } from '../../../shared/climate/MissingClimateCard';
import { Screen, ScreenScrollView } from '../../../shared/ui/Screen';
import type { ScreenHeaderProps } from '../../../shared/ui/ScreenHeader';

export function NoClimateScreen(headerProps: ScreenHeaderProps) {
  return (
    <Screen {...headerProps}>
      <ScreenScrollView>
        <MissingClimateCard />
      </ScreenScrollView>
    </Screen>
  );
}
