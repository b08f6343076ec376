import { View } from 'react-native';

import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';

import AppText from './AppText';
import CountBadge from './CountBadge';
import Icon, { type IconName } from './Icon';
import ScalePressable from './ScalePressable';

interface TabBarItemProps {
  label: string;
  icon: IconName;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export default function TabBarItem({
  label,
  icon,
  badgeCount,
  isSelected,
  onPress,
}: TabBarItemProps) {
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <ScalePressable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-selected={isSelected}
      haptic="selection"
      onPress={onPress}
      className="flex-1 items-center justify-end gap-1 pb-3"
    >
      <View>
        <Icon name={icon} size={22} color={color} />
        <CountBadge count={badgeCount} className="absolute -top-2 left-3" />
      </View>
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}
