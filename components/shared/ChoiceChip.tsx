import { SELECTION_FADE } from '@/constants/motion';
import { useColorTokens } from '@/hooks/shared/useColorTokens';

import ScalePressable from './ScalePressable';
import SelectionLabel from './SelectionLabel';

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
  const colors = useColorTokens();
  const stateStyle = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.primarySoft }
    : { borderColor: colors.border, backgroundColor: colors.surface };
  return (
    <ScalePressable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      haptic="selection"
      onPress={onPress}
      className={`min-h-11 max-w-full items-center justify-center rounded-control border-[1.5px] py-2 ${className}`}
      style={[SELECTION_FADE, stateStyle, { opacity: isDisabled ? 0.45 : 1 }]}
    >
      <SelectionLabel
        variant="buttonSmall"
        color={isSelected ? 'onPrimarySoft' : 'text'}
        className="text-center"
      >
        {label}
      </SelectionLabel>
      {description ? (
        <SelectionLabel
          variant="caption"
          color={isSelected ? 'onPrimarySoft' : 'textMuted'}
          className="text-center"
        >
          {description}
        </SelectionLabel>
      ) : null}
    </ScalePressable>
  );
}
