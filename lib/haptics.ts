import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const HAPTIC_PLAYERS = {
  // On Android, `selectionAsync` is a 50 ms vibration that ignores the touch feedback setting.
  selection: () =>
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
      : Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticName = keyof typeof HAPTIC_PLAYERS;

export function playHaptic(name: HapticName): void {
  void HAPTIC_PLAYERS[name]();
}
