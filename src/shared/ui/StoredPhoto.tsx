import { Image, StyleSheet, View, type ImageResizeMode, type StyleProp, type ViewStyle } from 'react-native';
import { getPhotoUri } from '../../store/photoFiles';
import { useAppContext } from '../hooks/useAppContext';
import { sizes } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { Icon } from './Icon';

interface StoredPhotoProps {
  fileName: string;
  resizeMode?: ImageResizeMode;
  style: StyleProp<ViewStyle>;
}

/** A photo from the garden's photo directory. The icon behind it shows while it loads or if it is missing. */
export function StoredPhoto({ fileName, resizeMode = 'cover', style }: StoredPhotoProps) {
  const styles = useStyles();
  const uri = getPhotoUri(useAppContext(), fileName);
  return (
    <View style={[styles.frame, style]} aria-hidden>
      <Icon name="image-outline" size={sizes.iconLarge} tone="secondary" />
      {/* `resize` makes Android decode at the displayed size, which bounds the memory of a long list. */}
      <Image source={{ uri }} resizeMode={resizeMode} resizeMethod="resize" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.control,
  },
}));
