import type { ReactNode } from 'react';
import { View, type Role, type StyleProp, type ViewStyle } from 'react-native';

import { useColorTokens, useShadowStyle } from '@/hooks/shared/useColorTokens';

import ScalePressable from './ScalePressable';

interface SurfaceCardProps {
  onPress?: () => void;
  /** Draws the selection outline. With the role `radio` it is also the checked state. */
  isSelected?: boolean;
  isPadded?: boolean;
  role?: Role;
  accessibilityLabel?: string;
  className?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export default function SurfaceCard({
  onPress,
  isSelected = false,
  isPadded = true,
  role,
  accessibilityLabel,
  className = '',
  style,
  ...otherProps
}: SurfaceCardProps) {
  const colors = useColorTokens();
  const shadowStyle = useShadowStyle('card');
  const viewProps = {
    ...otherProps,
    'aria-label': accessibilityLabel,
    className: `rounded-card bg-surface ${isPadded ? 'p-4' : ''} ${className}`,
    style: [isSelected ? { boxShadow: `0 0 0 2px ${colors.primary}` } : shadowStyle, style],
  };
  if (!onPress) return <View role={role} {...viewProps} />;

  const isRadio = role === 'radio';
  return (
    <ScalePressable
      role={role ?? 'button'}
      aria-checked={isRadio ? isSelected : undefined}
      haptic={isRadio ? 'selection' : undefined}
      onPress={onPress}
      {...viewProps}
    />
  );
}
