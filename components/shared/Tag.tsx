import { View } from 'react-native';

import { TONES, type Tone } from '@/constants/tones';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useColorTokens } from '@/hooks/shared/useColorTokens';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export default function Tag({ label, tone = 'neutral', icon, className = '' }: TagProps) {
  const colors = useColorTokens();
  const { background, foreground } = TONES[tone];
  return (
    // The outer row keeps the tag as wide as its label in a column.
    <View className={`flex-row ${className}`}>
      <View
        className="min-h-[22px] shrink flex-row items-center gap-1 rounded-tag px-[7px] py-0.5"
        style={{ backgroundColor: colors[background] }}
      >
        {icon && <Icon name={icon} size={11} color={foreground} />}
        <AppText
          variant="label"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="shrink"
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}
