import { Image } from 'react-native';
import { getCropImage } from './cropImage';

interface CropIllustrationProps {
  cropId: string;
  /** Width and height in dp. The picture is sharp up to 96. */
  size: number;
}

/** Decorative: the control or text beside it names the crop for screen readers. */
export function CropIllustration({ cropId, size }: CropIllustrationProps) {
  return (
    <Image
      source={getCropImage(cropId)}
      style={{ width: size, height: size }}
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      aria-hidden
    />
  );
}
