import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import ScalePressable from './ScalePressable';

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
  const color = isSelected ? 'onPrimary' : 'textMuted';
  const stateClassName = isSelected ? 'border-primary bg-primary' : 'border-border bg-surface';
  return (
    <ScalePressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      haptic="selection"
      hitSlop={4}
      onPress={onPress}
      className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-[15px] py-1 ${stateClassName}`}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="buttonSmall" color={color}>
        {label}
      </AppText>
    </ScalePressable>
  );
}
