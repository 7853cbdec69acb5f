import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import { sizes } from '../../../shared/theme/metrics';
import { createStyles } from '../../../shared/theme/theme';
import { Icon } from '../../../shared/ui/Icon';
import { getPhotoUri } from '../../../store/photoFiles';

const ASPECT_RATIO = 1.2;

/** The icon behind the photo shows while it loads and when its file is missing. */
export function PlantPhoto({ fileName }: { fileName: string }) {
  const { t } = useTranslation('identify');
  const styles = useStyles();
  const uri = getPhotoUri(useAppContext(), fileName);
  return (
    <View accessible role="img" aria-label={t('result.photo')} style={styles.frame}>
      <Icon name="image-outline" size={sizes.iconLarge} tone="secondary" />
      {/* `resize` makes Android decode at the displayed size, which bounds the memory of a long list. */}
      <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.control,
  },
}));
