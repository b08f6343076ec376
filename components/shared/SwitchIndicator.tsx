import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS } from '@/constants/motion';

const THUMB_TRAVEL = 20;

/** The drawing of a switch. `SwitchRow` makes it a control. */
export default function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS.fade }) }],
  }));
  return (
    <View
      className={`h-7 w-12 items-start rounded-full p-0.5 ${isOn ? 'bg-primary' : 'bg-border-strong'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}
