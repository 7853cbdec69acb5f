import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../shared/overlays/Sheet';
import type { IconName } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';

const LEGEND_ENTRIES = [
  { name: 'sky', icon: 'circle-double' },
  { name: 'arc', icon: 'weather-sunset' },
  { name: 'band', icon: 'looks' },
  { name: 'points', icon: 'dots-grid' },
  { name: 'clock', icon: 'clock-outline' },
] as const satisfies { name: string; icon: IconName }[];

export function RibbonLegendSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('sunRibbon');
  return (
    <Sheet title={t('legend.title')} onClose={onClose}>
      {LEGEND_ENTRIES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          accent="yellow"
          title={t(`legend.${name}.title`)}
          subtitle={t(`legend.${name}.text`)}
        />
      ))}
    </Sheet>
  );
}
