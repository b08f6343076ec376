import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getMaxFontScale, TEXT_VARIANTS } from '@/constants/typography';

import Icon from './Icon';

const { fontSize, lineHeight } = TEXT_VARIANTS.bodySmall;

/** An icon that is centred on the first line of the small text beside it, at any font scale. */
export default function FirstLineIcon(iconProps: ComponentProps<typeof Icon>) {
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale(fontSize));
  return (
    <View className="justify-center" style={{ height: lineHeight * fontScale }}>
      <Icon {...iconProps} />
    </View>
  );
}
