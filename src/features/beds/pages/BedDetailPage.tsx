import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBedSize, formatCompassPoint } from '../../../shared/format/measureText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { PageProps } from '../../../shared/navigation/routes';
import { DeferredContent } from '../../../shared/ui/DeferredContent';
import { MissingRecordScreen } from '../../../shared/ui/MissingRecordScreen';
import { Screen } from '../../../shared/ui/Screen';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { BedHistoryView } from '../components/BedHistoryView';
import { BedLightView } from '../components/BedLightView';
import { BedPlantingsView } from '../components/BedPlantingsView';
import { useBed } from '../hooks/useBed';

const SEGMENTS = ['light', 'plantings', 'history'] as const;
const SEGMENT_VIEWS = { light: BedLightView, plantings: BedPlantingsView, history: BedHistoryView };

export function BedDetailPage({ navigation, route }: PageProps<'BedDetail'>) {
  const { t } = useTranslation('bedDetail');
  const { bedId } = route.params;
  const bed = useBed(bedId);
  const units = useAppState((state) => state.settings.units);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('light');

  if (!bed) {
    return <MissingRecordScreen />;
  }
  const SegmentView = SEGMENT_VIEWS[segment];
  const addAction = {
    label: t('plantings.add'),
    onPress: () => navigation.navigate('PlantingEditor', { bedId }),
  };
  return (
    <Screen
      title={bed.name}
      subtitle={t('subtitle', {
        direction: formatCompassPoint(bed.facingDeg),
        size: formatBedSize(bed, units),
      })}
      headerAction={{
        icon: 'pencil-outline',
        label: t('edit'),
        onPress: () => navigation.navigate('BedEditor', { bedId }),
      }}
      headerContent={
        <SegmentedControl
          kind="tabs"
          label={t('segments.label')}
          choices={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      }
      addAction={segment === 'plantings' ? addAction : undefined}
    >
      <DeferredContent>
        <SegmentView bed={bed} />
      </DeferredContent>
    </Screen>
  );
}
