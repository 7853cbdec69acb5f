import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../../../services/photoPicker';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { Column } from '../../../shared/ui/Stack';
import { AllowanceMeter } from './AllowanceMeter';
import { FramingGuide } from './drawing/FramingGuide';
import { FootNote } from './FootNote';
import { PictureCard } from './PictureCard';

export function CaptureCard({ onPickPhoto }: { onPickPhoto(source: PhotoSource): void }) {
  const { t } = useTranslation('identify');
  const hasSeenUploadNotice = useAppState((state) => state.settings.hasSeenUploadNotice);
  return (
    <PictureCard picture={<FramingGuide />}>
      <Column gap="xxs">
        <AppText variant="title" role="heading">
          {t('guide.title')}
        </AppText>
        <AppText tone="secondary">{t('guide.message')}</AppText>
      </Column>
      {!hasSeenUploadNotice && <FootNote icon="shield-check-outline" text={t('uploadNotice')} />}
      <Column gap="sm">
        <Button icon="camera" label={t('useCamera')} onPress={() => onPickPhoto('camera')} />
        <Button
          variant="secondary"
          icon="image-multiple-outline"
          label={t('choosePhoto')}
          onPress={() => onPickPhoto('library')}
        />
      </Column>
      <AllowanceMeter />
    </PictureCard>
  );
}
