import { SELECTION_FADE } from '@/constants/motion';
import { useColorTokens } from '@/hooks/shared/useColorTokens';

import Icon, { type IconName } from './Icon';
import ScalePressable from './ScalePressable';
import SelectionLabel from './SelectionLabel';

interface FilterPillProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `checkbox` when several pills can be selected together. */
  role?: 'radio' | 'checkbox';
}

export default function FilterPill({
  label,
  isSelected,
  onPress,
  icon,
  role = 'radio',
}: FilterPillProps) {
  const colors = useColorTokens();
  const color = isSelected ? 'onPrimary' : 'textMuted';
  const stateStyle = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.border, backgroundColor: colors.surface };
  return (
    <ScalePressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      haptic="selection"
      hitSlop={4}
      onPress={onPress}
      className="min-h-9 flex-row items-center gap-1.5 rounded-full border px-[15px] py-1"
      style={[SELECTION_FADE, stateStyle]}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <SelectionLabel variant="buttonSmall" color={color}>
        {label}
      </SelectionLabel>
    </ScalePressable>
  );
}
