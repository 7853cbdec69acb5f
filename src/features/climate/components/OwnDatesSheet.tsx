import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonthDay, getYear, type MonthDay } from '../../../domain/dates/isoDate';
import {
  findOwnFrostDatesError,
  hasOwnFrostDates,
  type OwnFrostDates,
} from '../../../domain/frost/ownFrostDates';
import type { ClimateReport } from '../../../domain/frost/resolveGardenClimate';
import type { Garden } from '../../../domain/records/garden';
import { formatDay } from '../../../shared/format/dateText';
import { DateField } from '../../../shared/forms/DateField';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { Sheet } from '../../../shared/overlays/Sheet';
import { AppText } from '../../../shared/ui/AppText';
import type { ButtonProps } from '../../../shared/ui/Button';
import { Notice } from '../../../shared/ui/Notice';
import { saveOwnFrostDates } from '../../../store/frostActions';
import { useClimateAction } from '../hooks/useClimateAction';

const NO_OWN_DATES: OwnFrostDates = { ownSpringMedian: null, ownAutumnMedian: null };

interface OwnDateFieldProps {
  label: string;
  value: MonthDay | null;
  estimate: MonthDay | null;
  onChange(value: MonthDay): void;
}

/** Shows the estimate until a day is picked, so that the picker opens near the answer. */
function OwnDateField({ label, value, estimate, onChange }: OwnDateFieldProps) {
  const { t } = useTranslation('climate');
  const year = useAppState((state) => getYear(state.today));
  const shownDay = value ?? estimate;
  return (
    <DateField
      label={label}
      value={shownDay && `${year}-${shownDay}`}
      placeholder={t('ownDates.placeholder')}
      formatValue={(date) => (value ? formatDay(date) : t('ownDates.estimate', { day: formatDay(date) }))}
      onChange={(date) => onChange(getMonthDay(date))}
    />
  );
}

interface OwnDatesSheetProps {
  garden: Garden;
  report: ClimateReport;
  onClose(): void;
}

export function OwnDatesSheet({ garden, report: { summary, climate }, onClose }: OwnDatesSheetProps) {
  const { t } = useTranslation(['climate', 'common']);
  const { runClimateAction, isRunning } = useClimateAction();
  const [ownSpringMedian, setOwnSpringMedian] = useState(garden.ownSpringMedian);
  const [ownAutumnMedian, setOwnAutumnMedian] = useState(garden.ownAutumnMedian);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const ownDates = { ownSpringMedian, ownAutumnMedian };
  const errorCode = findOwnFrostDatesError(climate.hemisphere, summary, ownDates);
  const hasEdits = ownSpringMedian !== garden.ownSpringMedian || ownAutumnMedian !== garden.ownAutumnMedian;
  const isRegular = summary.frostPattern === 'regular';

  async function saveDates(message: string, dates: OwnFrostDates) {
    const result = await runClimateAction(message, (context) => saveOwnFrostDates(context, dates));
    if (result.isOk) {
      onClose();
    }
  }

  function submitDates() {
    setIsSubmitted(true);
    if (!hasEdits) {
      onClose();
    } else if (errorCode === null) {
      void saveDates(t('ownDates.saved'), ownDates);
    }
  }

  const saveAction: ButtonProps = { label: t('common:save'), isBusy: isRunning, onPress: submitDates };
  const resetAction: ButtonProps = {
    label: t('ownDates.reset'),
    variant: 'secondary',
    onPress: () => saveDates(t('ownDates.cleared'), NO_OWN_DATES),
  };

  return (
    <Sheet
      title={t('ownDates.title')}
      hasEdits={hasEdits}
      onClose={onClose}
      actions={hasOwnFrostDates(garden) ? [resetAction, saveAction] : [saveAction]}
    >
      {isSubmitted && errorCode ? (
        <Notice kind="error" message={t(`ownDates.errors.${errorCode}`)} />
      ) : (
        <AppText tone="secondary">{t('ownDates.introduction')}</AppText>
      )}
      <OwnDateField
        label={t('ownDates.spring')}
        value={ownSpringMedian}
        estimate={isRegular ? summary.lastSpringMedian : null}
        onChange={setOwnSpringMedian}
      />
      <OwnDateField
        label={t('ownDates.autumn')}
        value={ownAutumnMedian}
        estimate={isRegular ? summary.firstAutumnMedian : null}
        onChange={setOwnAutumnMedian}
      />
    </Sheet>
  );
}
