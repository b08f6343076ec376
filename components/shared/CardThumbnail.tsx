import { Image } from 'expo-image';
import type { DimensionValue } from 'react-native';

import { getCardArtwork } from '@/constants/artwork';
import { CARD_ASPECT_RATIO } from '@/constants/layout';

interface CardThumbnailProps {
  design: string;
  width?: DimensionValue;
  isFrozen?: boolean;
}

export default function CardThumbnail({
  design,
  width = 72,
  isFrozen = false,
}: CardThumbnailProps) {
  const isSmall = typeof width === 'number' && width < 100;
  return (
    <Image
      source={getCardArtwork(design)}
      accessibilityLabel=""
      style={{
        width,
        aspectRatio: CARD_ASPECT_RATIO,
        borderRadius: isSmall ? 7 : 12,
        opacity: isFrozen ? 0.55 : 1,
      }}
    />
  );
}
