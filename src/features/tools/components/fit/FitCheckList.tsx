import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FitQuery } from '../../../../domain/tools/fitCheck';
import { MissingClimateCard } from '../../../../shared/climate/MissingClimateCard';
import { useAppState } from '../../../../shared/hooks/useAppContext';
import { ScreenList, ScreenScrollView } from '../../../../shared/ui/Screen';
import { Column } from '../../../../shared/ui/Stack';
import { selectCropsById } from '../../../../store/cropSelectors';
import { selectFitCheck } from '../../../../store/toolSelectors';
import { ToolEmptyState } from '../ToolEmptyState';
import { BedFitCard } from './BedFitCard';
import { FitAnswer } from './FitAnswer';
import { FitQueryFields } from './FitQueryFields';

export function FitCheckList({ initialCropId }: { initialCropId?: string }) {
  const { t } = useTranslation('tools');
  const today = useAppState((state) => state.today);
  const hasBeds = useAppState((state) => state.records.beds.length > 0);
  const initialCrop = useAppState((state) => selectCropsById(state).get(initialCropId ?? '') ?? null);
  const [choices, setChoices] = useState<Partial<FitQuery>>({});
  const query: FitQuery = { tagRating: 'full', crop: initialCrop, plantingDate: today, ...choices };
  const fitCheck = useAppState((state) => selectFitCheck(state, query));

  if (!hasBeds) {
    return <ToolEmptyState feature="fitCheck" title={t('noBedsTitle')} message={t('fit.noBeds')} />;
  }
  if (!fitCheck) {
    return (
      <ScreenScrollView>
        <MissingClimateCard />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenList
      hasTallRows
      data={fitCheck.bedFits}
      keyExtractor={(fit) => fit.bed.id}
      renderItem={({ item }) => <BedFitCard fit={item} fitCheck={fitCheck} tagRating={query.tagRating} />}
      initialNumToRender={3}
      maxToRenderPerBatch={1}
      ListHeaderComponent={
        <Column gap="md">
          <FitQueryFields query={query} onChange={(changes) => setChoices({ ...choices, ...changes })} />
          <FitAnswer fitCheck={fitCheck} />
        </Column>
      }
    />
  );
}
