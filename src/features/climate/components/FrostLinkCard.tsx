import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { GardenClimate } from '../../../domain/frost/gardenClimate';
import { formatDay } from '../../../shared/format/dateText';
import { PressableCard } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';

export function FrostLinkCard({ climate: { frostPattern, frostDates } }: { climate: GardenClimate }) {
  const { t } = useTranslation('climate');
  const navigation = useNavigation();
  const title = t('zone.frostDates');
  const subtitle =
    frostPattern === 'regular' && frostDates
      ? t('zone.frostDatesSummary', {
          start: formatDay(frostDates.springSafe),
          end: formatDay(frostDates.autumnSafe),
        })
      : t(frostPattern === 'yearRound' ? 'frost.yearRound.title' : 'frost.rare.title');
  return (
    <PressableCard accent="blue" label={`${title}, ${subtitle}`} onPress={() => navigation.navigate('Frost')}>
      <ListRow
        icon="snowflake"
        accent="blue"
        title={title}
        subtitle={subtitle}
        trailing={<Icon name="chevron-right" tone="secondary" />}
      />
    </PressableCard>
  );
}
