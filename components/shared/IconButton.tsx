import { View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { useShadowStyle } from '@/hooks/shared/useColorTokens';
import { usePendingAction } from '@/hooks/shared/usePendingAction';
import type { HapticName } from '@/lib/haptics';

import Icon, { type IconName } from './Icon';
import ScalePressable from './ScalePressable';

const VARIANTS = {
  surface: { className: 'bg-surface', color: 'text' },
  neutral: { className: 'bg-surface-muted', color: 'text' },
  soft: { className: 'bg-primary-soft', color: 'onPrimarySoft' },
  glass: { className: 'bg-white/20', color: 'white' },
  plain: { className: 'bg-transparent', color: 'textMuted' },
} as const satisfies Record<string, { className: string; color: ColorToken }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  /** The diameter of the circle. The touch target is always at least 44. */
  size?: number;
  color?: ColorToken;
  haptic?: HapticName;
  hasDot?: boolean;
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = 40,
  color = VARIANTS[variant].color,
  haptic,
  hasDot = false,
  isDisabled = false,
}: IconButtonProps) {
  const shadowStyle = useShadowStyle('card');
  const { isPending, runAction } = usePendingAction(onPress);
  const isInactive = isDisabled || isPending;
  return (
    <ScalePressable
      aria-label={label}
      disabled={isInactive}
      haptic={haptic}
      hitSlop={Math.max(0, (44 - size) / 2)}
      onPress={runAction}
      className={`items-center justify-center rounded-full ${VARIANTS[variant].className}`}
      style={[
        { width: size, height: size, opacity: isInactive ? 0.45 : 1 },
        variant === 'surface' && shadowStyle,
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={color} />
      {hasDot && (
        <View className="absolute right-2 top-1.5 h-3 w-3 rounded-full border-2 border-surface bg-primary" />
      )}
    </ScalePressable>
  );
}
