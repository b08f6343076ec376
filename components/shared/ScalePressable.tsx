import type { ComponentProps } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS } from '@/constants/motion';
import { playHaptic, type HapticName } from '@/lib/haptics';

// NativeWind styles only the elements in our own JSX, so the animated component wraps one.
function StyledPressable(props: ComponentProps<typeof Pressable>) {
  return <Pressable {...props} />;
}

const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

interface ScalePressableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  style?: ComponentProps<typeof Animated.View>['style'];
  haptic?: HapticName;
  onPress?: () => void;
}

/** The base of every control: it shrinks while pressed. Its role defaults to `button`. */
export default function ScalePressable({
  style,
  haptic,
  onPress,
  ...pressableProps
}: ScalePressableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    if (haptic) playHaptic(haptic);
    onPress?.();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[style, scaleStyle]}
      onPress={handlePress}
      onPressIn={() => scale.set(withTiming(0.97, { duration: DURATIONS.press }))}
      onPressOut={() => scale.set(withTiming(1, { duration: DURATIONS.press }))}
    />
  );
}
