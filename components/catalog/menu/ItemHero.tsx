import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/shared';
import { useMediaUrl } from '@/hooks/app/useMediaUrl';
import { useColorSchemeName, useColorTokens } from '@/hooks/shared/useColorTokens';

const MAX_IMAGE_SIZE = 280;
const IMAGE_SHARE_OF_SCREEN = 0.33;
/** The sheet below overlaps the waves by its corner radius. */
const WAVE_HEIGHT = 96;

interface ItemHeroProps {
  imageUrl: string | null;
  /** Already cached by the menu, so it shows while the large image loads. */
  thumbnailUrl: string | null;
  isSoldOut: boolean;
}

/** The item's picture. Its parent draws the item's tint behind it. */
export default function ItemHero({ imageUrl, thumbnailUrl, isSoldOut }: ItemHeroProps) {
  const uri = useMediaUrl(imageUrl);
  const placeholderUri = useMediaUrl(thumbnailUrl);
  const colors = useColorTokens();
  const circleOpacity = useColorSchemeName() === 'dark' ? 0.07 : 0.5;
  const size = Math.min(MAX_IMAGE_SIZE, useWindowDimensions().height * IMAGE_SHARE_OF_SCREEN);
  return (
    <View className="items-center justify-center pb-10 pt-3">
      <View className="absolute inset-x-0 bottom-0">
        <Svg width="100%" height={WAVE_HEIGHT} viewBox="0 0 390 96" preserveAspectRatio="none">
          <Path
            d="M0 14C50-6 90 40 170 36S320-8 390 14V96H0Z"
            fill={colors.primary}
            opacity={0.06}
          />
          <Path
            d="M0 50C60 26 120 60 200 58S330 24 390 44V96H0Z"
            fill={colors.primary}
            opacity={0.08}
          />
        </Svg>
      </View>
      <View className="items-center justify-center" style={{ width: size, height: size }}>
        <View
          className="absolute inset-[6%] rounded-full bg-white"
          style={{ opacity: circleOpacity }}
        />
        {uri ? (
          <Image
            source={uri}
            placeholder={placeholderUri}
            placeholderContentFit="contain"
            contentFit="contain"
            transition={150}
            accessibilityLabel=""
            style={{ width: size, height: size, opacity: isSoldOut ? 0.35 : 1 }}
          />
        ) : (
          <Icon name="coffee" size={size / 3} color="textMuted" />
        )}
      </View>
    </View>
  );
}
