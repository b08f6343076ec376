import { Image } from 'expo-image';
import { View } from 'react-native';

import { MENU_TINTS, type MenuTint } from '@/constants/tones';
import { useMediaUrl } from '@/hooks/app/useMediaUrl';
import { useColorSchemeName, useColorTokens } from '@/hooks/shared/useColorTokens';

import Icon from './Icon';

interface MenuImageProps {
  imageUrl: string | null | undefined;
  tint?: MenuTint;
  /** The side of a square thumbnail, or the height when `isWide`. */
  size?: number;
  /** Fills the width of its parent, with square corners and a circle behind the drawing. */
  isWide?: boolean;
  isSoldOut?: boolean;
}

export default function MenuImage({
  imageUrl,
  tint = 'beige',
  size = 48,
  isWide = false,
  isSoldOut = false,
}: MenuImageProps) {
  const uri = useMediaUrl(imageUrl);
  const colors = useColorTokens();
  const circleOpacity = useColorSchemeName() === 'dark' ? 0.07 : 0.5;
  const drawingSize = size * (isWide ? 0.98 : 0.92);
  return (
    <View
      className="items-center justify-center overflow-hidden"
      style={[
        { height: size, backgroundColor: colors[MENU_TINTS[tint]] },
        !isWide && { width: size, borderRadius: size * 0.26 },
      ]}
    >
      {isWide && (
        <View
          className="absolute rounded-full bg-white"
          style={{ width: size * 0.8, height: size * 0.8, opacity: circleOpacity }}
        />
      )}
      <View style={{ opacity: isSoldOut ? 0.35 : 1 }}>
        {uri ? (
          <Image
            source={uri}
            recyclingKey={uri}
            accessibilityLabel=""
            contentFit="contain"
            style={{ width: drawingSize, height: drawingSize }}
          />
        ) : (
          <Icon name="coffee" size={Math.round(size * 0.36)} color="textMuted" />
        )}
      </View>
    </View>
  );
}
