import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, FIXED_BOX_FONT_SCALE } from '@/constants/typography';

import AppText from './AppText';
import HeaderBar from './HeaderBar';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

interface TabHeaderProps {
  title: string;
  /** A small line above the title, such as the store's name. */
  eyebrow?: string;
  /** Makes the eyebrow a button that opens a picker. */
  onEyebrowPress?: () => void;
  actions?: ReactNode;
}

export default function TabHeader({ title, eyebrow, onEyebrowPress, actions }: TabHeaderProps) {
  const eyebrowText = eyebrow ? (
    <AppText
      variant="captionStrong"
      color="primary"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      className="shrink"
    >
      {eyebrow}
    </AppText>
  ) : null;
  return (
    <HeaderBar actions={actions}>
      <View className="flex-1 items-start">
        {onEyebrowPress ? (
          <ScalePressable
            onPress={onEyebrowPress}
            hitSlop={{ top: 4, bottom: 16, left: 12, right: 12 }}
            className="z-10 -my-1 max-w-full flex-row items-center gap-0.5 py-1"
          >
            {eyebrowText}
            <Icon name="chevron-down" size={14} color="primary" />
          </ScalePressable>
        ) : (
          eyebrowText
        )}
        <AppText variant="heading1" role="heading" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}>
          {title}
        </AppText>
      </View>
    </HeaderBar>
  );
}
