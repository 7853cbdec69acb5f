import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClimateReport } from '../../../domain/frost/resolveGardenClimate';
import { FROST_KINDS, type Garden } from '../../../domain/records/garden';
import { Button } from '../../../shared/ui/Button';
import { EntryAnimation } from '../../../shared/ui/EntryAnimation';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { Column } from '../../../shared/ui/Stack';
import { FrostLogSheet } from './FrostLogSheet';
import { FrostPatternCard } from './FrostPatternCard';
import { FrostRangeCard } from './FrostRangeCard';
import { FrostSourceNotice } from './FrostSourceNotice';
import { LoggingProgressCard } from './LoggingProgressCard';

function LogFrostButton({ baseline }: Pick<ClimateReport, 'baseline'>) {
  const { t } = useTranslation('climate');
  const [isFormOpen, setIsFormOpen] = useState(false);
  return (
    <>
      <Button icon="plus" label={t('logs.add')} onPress={() => setIsFormOpen(true)} />
      {isFormOpen && <FrostLogSheet baseline={baseline} onClose={() => setIsFormOpen(false)} />}
    </>
  );
}

/** Everything above the list of logged frosts. */
export function FrostOverview({ garden, report }: { garden: Garden; report: ClimateReport }) {
  const { t } = useTranslation('climate');
  const { climate, outlooks, baseline, logs } = report;
  // Without any frost, estimated or logged, there is no progress to report.
  const hasProgress =
    climate.frostPattern !== 'yearRound' && (climate.frostPeriod ?? climate.frostDates) !== null;

  return (
    <Column gap="md">
      <FrostPatternCard climate={climate} />
      {FROST_KINDS.map((kind, index) => {
        const { dates } = outlooks[kind];
        return (
          dates && (
            <EntryAnimation key={kind} index={index}>
              <FrostRangeCard climate={climate} kind={kind} dates={dates} />
            </EntryAnimation>
          )
        );
      })}
      <FrostSourceNotice garden={garden} report={report} />
      {hasProgress && (
        <EntryAnimation index={FROST_KINDS.length}>
          <LoggingProgressCard report={report} />
        </EntryAnimation>
      )}
      <LogFrostButton baseline={baseline} />
      {logs.length > 0 && <SectionHeading title={t('logs.title')} />}
    </Column>
  );
}
