import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/constants/typography';

import AppText from './AppText';
import BackButton from './BackButton';
import HeaderBar from './HeaderBar';

interface ScreenHeaderProps {
  title?: string;
  isClose?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
  /** Replaces the centred title: a search box, or a title with an eyebrow. */
  children?: ReactNode;
}

/** The header of a stack screen. */
export default function ScreenHeader({
  title,
  isClose,
  onBack,
  actions,
  children,
}: ScreenHeaderProps) {
  const backButton = <BackButton isClose={isClose} onPress={onBack} />;
  if (children) {
    return (
      <HeaderBar actions={actions}>
        {backButton}
        <View className="flex-1">{children}</View>
      </HeaderBar>
    );
  }
  return (
    <HeaderBar>
      {/* The two sides grow equally, which centres the title whatever the actions are. */}
      <View className="min-w-10 flex-1 items-start">{backButton}</View>
      {title ? (
        <AppText
          variant="heading3"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className={`text-center ${actions ? 'max-w-[56%]' : 'shrink'}`}
        >
          {title}
        </AppText>
      ) : null}
      <View className="min-w-10 flex-1 flex-row items-center justify-end gap-2">{actions}</View>
    </HeaderBar>
  );
}
