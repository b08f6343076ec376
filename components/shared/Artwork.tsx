import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, type DimensionValue } from 'react-native';

import { ARTWORK, type ArtworkName } from '@/constants/artwork';

interface ArtworkProps extends Pick<ImageProps, 'contentPosition' | 'style'> {
  name: ArtworkName;
  /** Without a width, the drawing covers its parent. */
  width?: DimensionValue;
  height?: DimensionValue;
}

/** A bundled, decorative drawing. */
export default function Artwork({
  name,
  width,
  height = width,
  style,
  ...imageProps
}: ArtworkProps) {
  const isBackground = width === undefined;
  return (
    <Image
      source={ARTWORK[name]}
      accessibilityLabel=""
      contentFit={isBackground ? 'cover' : 'contain'}
      style={[isBackground ? StyleSheet.absoluteFill : { width, height }, style]}
      {...imageProps}
    />
  );
}
