import { View } from 'react-native';

import { SELECTION_FADE } from '@/constants/motion';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useColorTokens, useShadowStyle } from '@/hooks/shared/useColorTokens';

import type { ChoiceProps, ChoiceValue } from './choiceOption';
import Icon from './Icon';
import ScalePressable from './ScalePressable';
import SelectionLabel from './SelectionLabel';

export default function SegmentedControl<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: ChoiceProps<Value>) {
  const colors = useColorTokens();
  const shadowStyle = useShadowStyle('card');
  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      className="flex-row rounded-field bg-border p-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <ScalePressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            disabled={option.isDisabled}
            haptic="selection"
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className="min-h-[38px] flex-1 flex-row items-center justify-center gap-1.5 rounded-[11px] p-1"
            style={[
              SELECTION_FADE,
              isSelected && shadowStyle,
              {
                backgroundColor: isSelected ? colors.surface : colors.border,
                opacity: option.isDisabled ? 0.45 : 1,
              },
            ]}
          >
            {option.icon && <Icon name={option.icon} size={15} color={color} />}
            <SelectionLabel
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              variant="buttonSmall"
              color={color}
              className="shrink text-center"
            >
              {option.label}
            </SelectionLabel>
          </ScalePressable>
        );
      })}
    </View>
  );
}
