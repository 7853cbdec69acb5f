import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { rankBedsForCrop } from '../../../domain/sowing/cropOutlook';
import { buildLadderDrafts, DEFAULT_INTERVAL_DAYS, planLadder } from '../../../domain/tools/successionLadder';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { useDiscardGuard } from '../../../shared/hooks/useDiscardGuard';
import { useUndoMessage } from '../../../shared/hooks/useUndoMessage';
import type { PageParams } from '../../../shared/navigation/routes';
import { useReminderPrompt } from '../../../shared/tasks/useReminderPrompt';
import { selectCropsById } from '../../../store/cropSelectors';
import { createPlantings } from '../../../store/plantingActions';
import { selectSowingContext } from '../../../store/sowingSelectors';
import { ladderFormSchema } from '../forms/ladderForm';

export type LadderParams = NonNullable<PageParams['SuccessionLadder']>;

export function useLadderPlanner(params: LadderParams) {
  const { t } = useTranslation('tools');
  const navigation = useNavigation();
  const { runAction, isRunning } = useActionRunner();
  const showUndoMessage = useUndoMessage();
  const promptForReminders = useReminderPrompt();
  const [cropId, setCropId] = useState(params.cropId);
  const [bedId, setBedId] = useState(params.bedId);
  const sowingContext = useAppState(selectSowingContext);
  const crop = useAppState((state) => selectCropsById(state).get(cropId ?? ''));
  const beds = useAppState((state) => state.records.beds);
  const today = useAppState((state) => state.today);

  const { control, handleSubmit } = useForm({
    defaultValues: { intervalDays: String(DEFAULT_INTERVAL_DAYS), variety: '' },
    resolver: zodResolver(ladderFormSchema),
    mode: 'onChange',
  });
  const [intervalText, varietyText] = useWatch({ control, name: ['intervalDays', 'variety'] });
  const intervalDays = ladderFormSchema.shape.intervalDays.safeParse(intervalText).data;
  const releaseDiscardGuard = useDiscardGuard(varietyText !== '');

  const bedFits = useMemo(
    () => (sowingContext && crop ? rankBedsForCrop(sowingContext, crop, beds) : []),
    [beds, crop, sowingContext],
  );
  // Until the gardener chooses a bed, the one that suits the crop best is selected.
  const bedFit = bedFits.find((fit) => fit.bed.id === bedId) ?? bedFits.at(0);

  /** Undefined while an input is missing or invalid, and null when the crop allows no ladder. */
  const ladder = useMemo(
    () =>
      sowingContext && crop && intervalDays !== undefined
        ? planLadder({ climate: sowingContext.climate, crop, intervalDays, today })
        : undefined,
    [crop, intervalDays, sowingContext, today],
  );

  const saveLadder = handleSubmit(async ({ variety }) => {
    if (!ladder || !bedFit) {
      return;
    }
    const drafts = buildLadderDrafts(ladder, bedFit.crop, { bedId: bedFit.bed.id, variety });
    const result = await runAction((context) => createPlantings(context, drafts));
    if (result.isOk) {
      releaseDiscardGuard();
      navigation.goBack();
      showUndoMessage(t('ladder.saved', { count: drafts.length }), result.value);
      await promptForReminders(result.value);
    }
  });

  return { control, crop, setCropId, bedFits, bedFit, setBedId, ladder, saveLadder, isSaving: isRunning };
}

export type LadderPlannerState = ReturnType<typeof useLadderPlanner>;
