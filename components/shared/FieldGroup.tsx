import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useShakeStyle } from '@/hooks/shared/useShakeStyle';

import AppText from './AppText';
import FieldMessage from './FieldMessage';

interface FieldGroupProps {
  label?: string;
  /** Opposite the label: a character counter or a small action. */
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
  className?: string;
  children: ReactNode;
}

/** A label above any control, and its hint or error below. */
export default function FieldGroup({
  label,
  labelAccessory,
  hint,
  error,
  className = '',
  children,
}: FieldGroupProps) {
  const shakeStyle = useShakeStyle(Boolean(error));
  return (
    <View className={`gap-2 ${className}`}>
      {label ? (
        <View className="flex-row items-center gap-3">
          <AppText variant="bodySmallStrong" color="textMuted" className="flex-1">
            {label}
          </AppText>
          {labelAccessory}
        </View>
      ) : null}
      <Animated.View style={shakeStyle}>{children}</Animated.View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
