import type { ColorToken } from '@/constants/colors';
import { usePendingAction } from '@/hooks/shared/usePendingAction';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import ScalePressable from './ScalePressable';

interface TextButtonProps {
  label: string;
  onPress: () => unknown;
  color?: ColorToken;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

/** A button with no background, such as "See all". */
export default function TextButton({
  label,
  onPress,
  color = 'primary',
  icon,
  trailingIcon,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: TextButtonProps) {
  const { isPending, runAction } = usePendingAction(onPress);
  const isInactive = isDisabled || isPending;
  const contentColor = isInactive ? 'textMuted' : color;
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      disabled={isInactive}
      hitSlop={{ left: 10, right: 10 }}
      onPress={runAction}
      className={`min-h-11 flex-row items-center justify-center gap-1 ${className}`}
    >
      {icon && <Icon name={icon} size={15} color={contentColor} />}
      <AppText variant="bodySmallStrong" color={contentColor} className="shrink">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={contentColor} />}
    </ScalePressable>
  );
}
