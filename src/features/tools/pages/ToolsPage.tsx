import { useTranslation } from 'react-i18next';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { EntryAnimation } from '../../../shared/ui/EntryAnimation';
import { Screen, ScreenScrollView } from '../../../shared/ui/Screen';
import { TileGrid } from '../../../shared/ui/StatTile';
import { ToolTile } from '../components/overview/ToolTile';
import { UnlockCard } from '../components/overview/UnlockCard';
import { TOOL_NAMES } from '../toolDefinitions';

export function ToolsPage() {
  const { t } = useTranslation('tools');
  const isPro = useAppState((state) => state.settings.isPro);
  return (
    <Screen title={t('title')} subtitle={t('overview.subtitle')}>
      <ScreenScrollView>
        {!isPro && <UnlockCard />}
        <EntryAnimation>
          <TileGrid>
            {TOOL_NAMES.map((toolName) => (
              <ToolTile key={toolName} toolName={toolName} isLocked={!isPro} />
            ))}
          </TileGrid>
        </EntryAnimation>
      </ScreenScrollView>
    </Screen>
  );
}
