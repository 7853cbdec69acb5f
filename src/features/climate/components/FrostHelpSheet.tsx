import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../shared/overlays/Sheet';
import { ExplanationRow } from './ExplanationRow';

const TOPICS = [
  { name: 'median', icon: 'scale-balance', accent: 'blue' },
  { name: 'safe', icon: 'shield-check-outline', accent: 'green' },
  { name: 'logs', icon: 'notebook-outline', accent: 'purple' },
  { name: 'forecast', icon: 'weather-partly-cloudy', accent: 'yellow' },
] as const;

export function FrostHelpSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('climate');
  return (
    <Sheet title={t('help.title')} onClose={onClose}>
      {TOPICS.map(({ name, ...iconProps }) => (
        <ExplanationRow
          key={name}
          title={t(`help.${name}.title`)}
          message={t(`help.${name}.message`)}
          {...iconProps}
        />
      ))}
    </Sheet>
  );
}
