import AppText from './AppText';
import ScalePressable from './ScalePressable';

interface ChoiceChipProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  /** `checkbox` when several chips can be selected together. */
  role?: 'radio' | 'checkbox';
  className?: string;
}

export default function ChoiceChip({
  label,
  description,
  isSelected,
  onPress,
  isDisabled = false,
  role = 'radio',
  className = 'px-3.5',
}: ChoiceChipProps) {
  const stateClassName = isSelected ? 'border-primary bg-primary-soft' : 'border-border bg-surface';
  return (
    <ScalePressable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      haptic="selection"
      onPress={onPress}
      className={`min-h-11 items-center justify-center rounded-control border-[1.5px] py-2 ${stateClassName} ${className}`}
      style={{ opacity: isDisabled ? 0.45 : 1 }}
    >
      <AppText
        variant="buttonSmall"
        color={isSelected ? 'onPrimarySoft' : 'text'}
        className="text-center"
      >
        {label}
      </AppText>
      {description ? (
        <AppText
          variant="caption"
          color={isSelected ? 'onPrimarySoft' : 'textMuted'}
          className="text-center"
        >
          {description}
        </AppText>
      ) : null}
    </ScalePressable>
  );
}
