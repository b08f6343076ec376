import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { SELECTION_FADE } from '@/constants/motion';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';

import CountBadge from './CountBadge';
import Icon, { type IconName } from './Icon';
import ScalePressable from './ScalePressable';
import SelectionLabel from './SelectionLabel';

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
        <Animated.View style={[SELECTION_FADE, { opacity: isSelected ? 0 : 1 }]}>
          <Icon name={icon} size={22} color="textMuted" />
        </Animated.View>
        <Animated.View
          style={[StyleSheet.absoluteFill, SELECTION_FADE, { opacity: isSelected ? 1 : 0 }]}
        >
          <Icon name={icon} size={22} color="primary" />
        </Animated.View>
        <CountBadge count={badgeCount} className="absolute -top-2 left-3" />
      </View>
      <SelectionLabel
        variant="label"
        color={isSelected ? 'primary' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
      >
        {label}
      </SelectionLabel>
    </ScalePressable>
  );
}
