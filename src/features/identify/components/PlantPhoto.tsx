import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StoredPhoto } from '../../../shared/ui/StoredPhoto';

const ASPECT_RATIO = 1.2;

export function PlantPhoto({ fileName }: { fileName: string }) {
  const { t } = useTranslation('identify');
  return (
    <View accessible role="img" aria-label={t('result.photo')}>
      <StoredPhoto fileName={fileName} style={styles.photo} />
    </View>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: ASPECT_RATIO } });
