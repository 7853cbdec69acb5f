import { useTranslation } from 'react-i18next';
import type { Identification } from '../../../domain/records/identification';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { PageProps } from '../../../shared/navigation/routes';
import { useConfirm } from '../../../shared/overlays/confirmation';
import { EntryAnimation } from '../../../shared/ui/EntryAnimation';
import { Screen, ScreenScrollView } from '../../../shared/ui/Screen';
import { Column } from '../../../shared/ui/Stack';
import { discardIdentification } from '../../../store/identificationActions';
import { selectIdentificationsById } from '../../../store/identificationSelectors';
import { formatAnswerDate } from '../components/answerText';
import { AttemptCard } from '../components/AttemptCard';
import { PhotoTips } from '../components/PhotoTips';
import { ResultCard } from '../components/ResultCard';
import { useIdentificationFlow } from '../hooks/useIdentificationFlow';

export function IdentificationResultPage({ route, navigation }: PageProps<'IdentificationResult'>) {
  const { t } = useTranslation('identify');
  const flow = useIdentificationFlow();
  const confirm = useConfirm();
  const { runAction } = useActionRunner();
  const today = useAppState((state) => state.today);
  const identification = useAppState(selectIdentificationsById).get(route.params.identificationId);

  async function confirmDiscard(record: Identification) {
    const isConfirmed = await confirm({
      title: t('result.discardTitle'),
      message: t('result.discardMessage'),
      confirmLabel: t('result.discardConfirm'),
      cancelLabel: t('result.keep'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction((context) => discardIdentification(context, record))).isOk) {
      navigation.goBack();
    }
  }

  return (
    <Screen title={t('result.title')} subtitle={identification && formatAnswerDate(identification, today)}>
      <ScreenScrollView>
        {flow.attempt && <AttemptCard attempt={flow.attempt} flow={flow} />}
        {!flow.attempt && identification && (
          <EntryAnimation>
            <Column gap="md">
              <ResultCard
                identification={identification}
                onRetake={() => flow.pickPhoto('camera')}
                onDiscard={() => confirmDiscard(identification)}
              />
              {identification.rank === 'unsure' && <PhotoTips title={t('tips.retakeTitle')} />}
            </Column>
          </EntryAnimation>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
