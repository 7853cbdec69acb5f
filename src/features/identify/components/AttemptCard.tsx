import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';
import { useTheme } from '../../../shared/theme/theme';
import { Button, type ButtonProps } from '../../../shared/ui/Button';
import { IconDisc } from '../../../shared/ui/IconDisc';
import { ListRow } from '../../../shared/ui/ListRow';
import { Column } from '../../../shared/ui/Stack';
import { StateCard } from '../../../shared/ui/StateCard';
import type {
  Attempt,
  CameraAttempt,
  IdentificationFlow,
  UploadAttempt,
} from '../hooks/useIdentificationFlow';
import { PictureCard } from './PictureCard';
import { PlantPhoto } from './PlantPhoto';

interface AttemptCardProps<Kind extends Attempt = Attempt> {
  attempt: Kind;
  flow: IdentificationFlow;
}

function CameraProblemCard({ attempt: { status }, flow }: AttemptCardProps<CameraAttempt>) {
  const { t } = useTranslation(['identify', 'common']);
  const chooseAction: ButtonProps = { label: t('choosePhoto'), onPress: () => flow.pickPhoto('library') };
  const settingsAction: ButtonProps = {
    label: t('camera.openSettings'),
    onPress: () => Linking.openSettings(),
  };
  const [action, secondaryAction] =
    status === 'permissionDenied' ? [settingsAction, chooseAction] : [chooseAction];
  return (
    <Column gap="sm">
      <StateCard
        icon="camera-off-outline"
        accent="orange"
        title={t(`camera.${status}.title`)}
        message={t(`camera.${status}.message`)}
        action={action}
        secondaryAction={secondaryAction}
      />
      <Button variant="text" label={t('common:cancel')} onPress={flow.cancelAttempt} />
    </Column>
  );
}

function UploadStatus({ status }: Pick<UploadAttempt, 'status'>) {
  const { t } = useTranslation(['identify', 'common']);
  const { colors } = useTheme();
  switch (status) {
    case 'uploading':
      return (
        <ListRow
          leading={
            <IconDisc>
              <ActivityIndicator color={colors.accents.green.fill} aria-label={t('attempt.uploadingTitle')} />
            </IconDisc>
          }
          title={t('attempt.uploadingTitle')}
          subtitle={t('attempt.uploadingMessage')}
        />
      );
    case 'unreachable':
      return (
        <ListRow
          icon="wifi-off"
          accent="orange"
          title={t('common:needsConnection')}
          subtitle={t('attempt.unreachableMessage')}
        />
      );
    case 'saveFailed':
      return (
        <ListRow
          icon="alert-circle-outline"
          accent="red"
          title={t('attempt.saveFailedTitle')}
          subtitle={t('attempt.saveFailedMessage')}
        />
      );
  }
}

function UploadCard({ attempt: { status, photoFileName }, flow }: AttemptCardProps<UploadAttempt>) {
  const { t } = useTranslation();
  return (
    <PictureCard picture={<PlantPhoto fileName={photoFileName} />}>
      <Column accessible aria-live="polite">
        <UploadStatus status={status} />
      </Column>
      <Column gap="sm">
        {status !== 'uploading' && (
          <Button icon="refresh" label={t('retry')} onPress={() => flow.uploadPhoto(photoFileName)} />
        )}
        <Button variant="secondary" label={t('cancel')} onPress={flow.cancelAttempt} />
      </Column>
    </PictureCard>
  );
}

export function AttemptCard({ attempt, flow }: AttemptCardProps) {
  return 'photoFileName' in attempt ? (
    <UploadCard attempt={attempt} flow={flow} />
  ) : (
    <CameraProblemCard attempt={attempt} flow={flow} />
  );
}
