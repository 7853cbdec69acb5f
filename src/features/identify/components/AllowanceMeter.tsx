import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  FREE_IDENTIFICATIONS_PER_MONTH as totalCount,
  getAllowanceResetDate,
} from '../../../domain/identification/allowance';
import { formatDay } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { Column, Row } from '../../../shared/ui/Stack';
import { StepProgress } from '../../../shared/ui/StepProgress';
import { selectRemainingIdentificationCount } from '../../../store/identificationSelectors';
import { FootNote } from './FootNote';

export function AllowanceMeter() {
  const { t } = useTranslation('identify');
  const navigation = useNavigation();
  const remainingCount = useAppState(selectRemainingIdentificationCount);
  const today = useAppState((state) => state.today);
  if (remainingCount === null) {
    return <FootNote icon="infinity" text={t('allowance.unlimited')} />;
  }

  const label = t('allowance.remaining', { remainingCount, totalCount });
  return (
    <Column gap="sm">
      <Row isSpread isWrapping gap="xs">
        <AppText variant="label" tone={remainingCount === 0 ? 'orange' : 'default'}>
          {label}
        </AppText>
        {remainingCount < totalCount && (
          <AppText variant="caption" tone="secondary">
            {t('allowance.resets', { totalCount, date: formatDay(getAllowanceResetDate(today)) })}
          </AppText>
        )}
      </Row>
      <Column aria-hidden>
        <StepProgress label={label} completedCount={remainingCount} stepCount={totalCount} />
      </Column>
      {remainingCount === 0 && (
        <Button
          variant="text"
          label={t('allowance.upgrade')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Column>
  );
}
