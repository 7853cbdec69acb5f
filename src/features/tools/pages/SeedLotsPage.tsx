import { startTransition, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SeedLot } from '../../../domain/records/crop';
import { PaidFeatureGate } from '../../../shared/billing/PaidFeatureGate';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { Screen } from '../../../shared/ui/Screen';
import { SeedLotList } from '../components/seed-lots/SeedLotList';
import { SeedLotSheet } from '../components/seed-lots/SeedLotSheet';

export function SeedLotsPage() {
  const { t } = useTranslation('tools');
  const hasAddButton = useAppState((state) => state.settings.isPro && state.records.seedLots.length > 0);
  const [editor, setEditor] = useState<{ seedLot?: SeedLot } | null>(null);
  const openEditor = useCallback((seedLot?: SeedLot) => startTransition(() => setEditor({ seedLot })), []);
  return (
    <Screen
      title={t('seedLots.title')}
      subtitle={t('seedLots.subtitle')}
      addAction={hasAddButton ? { label: t('seedLots.add'), onPress: openEditor } : undefined}
    >
      <PaidFeatureGate feature="seedLots">
        <SeedLotList onOpenEditor={openEditor} />
        {editor && <SeedLotSheet seedLot={editor.seedLot} onClose={() => setEditor(null)} />}
      </PaidFeatureGate>
    </Screen>
  );
}
