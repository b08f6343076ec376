import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS, SELECTION_FADE } from '@/constants/motion';
import { useColorTokens } from '@/hooks/shared/useColorTokens';

const THUMB_TRAVEL = 20;

/** The drawing of a switch. `SwitchRow` makes it a control. */
export default function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const colors = useColorTokens();
  const backgroundColor = isOn ? colors.primary : colors.borderStrong;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS.fade }) }],
  }));
  return (
    <Animated.View style={[styles.track, SELECTION_FADE, { backgroundColor }]}>
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 2, borderRadius: 14, alignItems: 'flex-start' },
});
