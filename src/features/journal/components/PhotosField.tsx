import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { MAX_PHOTOS_PER_ENTRY } from '../../../domain/journal/journalItems';
import { FieldFrame } from '../../../shared/forms/FieldFrame';
import { Sheet } from '../../../shared/overlays/Sheet';
import { radii, spacing } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { Notice } from '../../../shared/ui/Notice';
import { Column, Row } from '../../../shared/ui/Stack';
import { StoredPhoto } from '../../../shared/ui/StoredPhoto';
import { Touchable } from '../../../shared/ui/Touchable';
import { usePhotoAdder } from '../hooks/usePhotoAdder';

const THUMBNAIL_SIZE = 88;

interface PhotosFieldProps {
  fileNames: string[];
  onChange(fileNames: string[]): void;
}

export function PhotosField({ fileNames, onChange }: PhotosFieldProps) {
  const { t } = useTranslation('journal');
  const { addPhoto, isAdding, problem } = usePhotoAdder((fileName) => onChange([...fileNames, fileName]));
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const isFull = fileNames.length >= MAX_PHOTOS_PER_ENTRY;
  const buttonProps = { variant: 'secondary', isDisabled: isFull || isAdding, style: styles.button } as const;

  function removeViewedPhoto() {
    setViewedIndex(null);
    onChange(fileNames.filter((_, index) => index !== viewedIndex));
  }

  return (
    <FieldFrame
      label={t('editor.photos')}
      hint={isFull ? t('editor.photoLimit', { count: MAX_PHOTOS_PER_ENTRY }) : undefined}
    >
      <Column gap="sm">
        {fileNames.length > 0 && (
          <Row isWrapping>
            {fileNames.map((fileName, index) => (
              <Touchable
                key={fileName}
                label={t('editor.photoLabel', { number: index + 1 })}
                onPress={() => setViewedIndex(index)}
              >
                <StoredPhoto fileName={fileName} style={styles.thumbnail} />
              </Touchable>
            ))}
          </Row>
        )}
        <Row isWrapping>
          <Button
            {...buttonProps}
            icon="camera-outline"
            label={t('editor.takePhoto')}
            onPress={() => addPhoto('camera')}
          />
          <Button
            {...buttonProps}
            icon="image-outline"
            label={t('editor.choosePhoto')}
            onPress={() => addPhoto('library')}
          />
        </Row>
        {problem && (
          <Notice kind="warning" icon="camera-off-outline" message={t(`editor.${problem}`)}>
            {problem === 'permissionDenied' && (
              <Button
                variant="secondary"
                label={t('editor.openSettings')}
                onPress={() => Linking.openSettings()}
              />
            )}
          </Notice>
        )}
      </Column>
      {viewedIndex !== null && (
        <Sheet
          isFullHeight
          isScrollable={false}
          title={t('editor.photoLabel', { number: viewedIndex + 1 })}
          actions={[
            {
              label: t('editor.removePhoto'),
              variant: 'danger',
              icon: 'delete-outline',
              onPress: removeViewedPhoto,
            },
          ]}
          onClose={() => setViewedIndex(null)}
        >
          <StoredPhoto fileName={fileNames[viewedIndex]} resizeMode="contain" style={styles.fullPhoto} />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
  fullPhoto: { flex: 1, borderRadius: radii.control },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
