import { useTranslation } from 'react-i18next';
import type { Leaderboard } from '../../../../domain/tools/leaderboard';
import { useComputedState } from '../../../../shared/hooks/useAppContext';
import { EntryAnimation } from '../../../../shared/ui/EntryAnimation';
import { ScreenList } from '../../../../shared/ui/Screen';
import { selectLeaderboards } from '../../../../store/toolSelectors';
import { Footnote } from '../Footnote';
import { ToolEmptyState } from '../ToolEmptyState';
import { LeaderboardCard } from './LeaderboardCard';

function renderLeaderboard({ item, index }: { item: Leaderboard; index: number }) {
  return (
    <EntryAnimation index={index}>
      <LeaderboardCard leaderboard={item} />
    </EntryAnimation>
  );
}

export function LeaderboardList() {
  const { t } = useTranslation('tools');
  const leaderboards = useComputedState(selectLeaderboards);
  if (leaderboards.length === 0) {
    return (
      <ToolEmptyState
        feature="leaderboard"
        title={t('leaderboard.empty.title')}
        message={t('leaderboard.empty.message')}
      />
    );
  }
  return (
    <ScreenList
      hasTallRows
      data={leaderboards}
      keyExtractor={({ cropId, unit }) => `${cropId}/${unit}`}
      renderItem={renderLeaderboard}
      initialNumToRender={4}
      ListFooterComponent={<Footnote text={t('leaderboard.footnote')} />}
    />
  );
}
