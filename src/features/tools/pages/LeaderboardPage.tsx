import { Screen } from '../../../shared/ui/Screen';

export function LeaderboardPage() {
  return <Screen title="Leaderboard">{null}</Screen>;
}
