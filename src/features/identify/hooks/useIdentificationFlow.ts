import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../../../services/photoPicker';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import { useSnackbar } from '../../../shared/overlays/snackbar';
import { identifyPhoto, isIdentificationLimitReached } from '../../../store/identificationActions';
import { deletePhotos, storePhoto } from '../../../store/photoFiles';

export interface UploadAttempt {
  status: 'uploading' | 'unreachable' | 'saveFailed';
  photoFileName: string;
}

export interface CameraAttempt {
  status: 'permissionDenied' | 'cameraUnavailable';
}

export type Attempt = UploadAttempt | CameraAttempt;

export interface IdentificationFlow {
  /** Null while no identification is in progress. */
  attempt: Attempt | null;
  pickPhoto(source: PhotoSource): Promise<void>;
  uploadPhoto(photoFileName: string): Promise<void>;
  cancelAttempt(): void;
}

/** Leads from the picker through the upload to the result page. */
export function useIdentificationFlow(): IdentificationFlow {
  const { t } = useTranslation('identify');
  const context = useAppContext();
  const navigation = useNavigation();
  const { showMessage } = useSnackbar();
  const { runAction } = useActionRunner();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const activeUpload = useRef<AbortController | null>(null);

  // The photo of an attempt that ends this way has no record, and `sweepPhotos` deletes it.
  useEffect(() => () => activeUpload.current?.abort(), []);

  function showResult(identificationId: string) {
    const openResult = () => navigation.navigate('IdentificationResult', { identificationId });
    if (navigation.isFocused()) {
      openResult();
    } else {
      showMessage(t('attempt.answerReady'), { label: t('attempt.viewAnswer'), onPress: openResult });
    }
  }

  async function uploadPhoto(photoFileName: string) {
    if (activeUpload.current) {
      return;
    }
    activeUpload.current = new AbortController();
    setAttempt({ status: 'uploading', photoFileName });
    const outcome = await identifyPhoto(context, photoFileName, activeUpload.current.signal).catch(() => ({
      status: 'saveFailed' as const,
    }));
    activeUpload.current = null;

    if (outcome.status === 'unreachable' || outcome.status === 'saveFailed') {
      setAttempt({ status: outcome.status, photoFileName });
      return;
    }
    setAttempt(null);
    if (outcome.status === 'identified') {
      showResult(outcome.identification.id);
      return;
    }
    if (outcome.status === 'limitReached') {
      navigation.navigate('Paywall');
    }
    await deletePhotos(context, [photoFileName]);
  }

  async function pickPhoto(source: PhotoSource) {
    if (isIdentificationLimitReached(context)) {
      navigation.navigate('Paywall');
      return;
    }
    await runAction(async ({ services }) => {
      const pick = await services.photoPicker.pickPhoto(source);
      if (pick.status === 'picked') {
        await uploadPhoto(await storePhoto(context, pick.path));
      } else if (pick.status !== 'cancelled') {
        setAttempt({ status: pick.status });
      }
    }, t('attempt.photoFailed'));
  }

  function cancelAttempt() {
    // `uploadPhoto` ends an aborted upload, because only it knows whether the record was already saved.
    if (activeUpload.current) {
      activeUpload.current.abort();
      return;
    }
    setAttempt(null);
    if (attempt && 'photoFileName' in attempt) {
      deletePhotos(context, [attempt.photoFileName]);
    }
  }

  return { attempt, pickPhoto, uploadPhoto, cancelAttempt };
}
