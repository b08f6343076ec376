import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_SPRING } from '@/constants/motion';
import { useAnnouncement } from '@/hooks/shared/useAnnouncement';
import { useTabBarClearance } from '@/hooks/shared/useBottomPadding';
import { useShadowStyle } from '@/hooks/shared/useColorTokens';
import { useEntranceProgress } from '@/hooks/shared/useEntranceProgress';
import { useIsCoveredByOverlay } from '@/hooks/shared/useOverlayQueue';
import { hideToast, useToastStore, type Toast } from '@/stores/toastStore';

import AppText from './AppText';
import Icon from './Icon';

const ICONS = { success: 'check-circle', error: 'alert-circle', info: 'bell' } as const;

interface ToastHostProps {
  /** Over a sheet, the toast is at the top, clear of its buttons; so it is over a keyboard. */
  edge: 'top' | 'bottom';
}

function ToastView({ toast, edge }: ToastHostProps & { toast: Toast }) {
  const { top } = useSafeAreaInsets();
  const bottom = useTabBarClearance();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isAtTop = edge === 'top' || isKeyboardVisible;
  const shadowStyle = useShadowStyle('floating');
  const { progress, isMotionReduced } = useEntranceProgress(() => withSpring(1, SHEET_SPRING));
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: isMotionReduced ? 0 : (1 - progress.get()) * 16 }],
  }));

  useAnnouncement(toast.message);
  useEffect(() => {
    const timer = setTimeout(hideToast, toast.expiresAt - Date.now());
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View style={[styles.toast, isAtTop ? { top: top + 12 } : { bottom }, entranceStyle]}>
      <View
        role="status"
        className="min-h-12 flex-row items-center gap-2.5 rounded-button bg-inverse px-4 py-3"
        style={shadowStyle}
      >
        <Icon name={ICONS[toast.kind]} size={18} color="onInverse" />
        <AppText variant="buttonSmall" color="onInverse" className="flex-1">
          {toast.message}
        </AppText>
      </View>
    </Animated.View>
  );
}

/** Draws the current toast, unless an overlay, which has a host of its own, covers this one. */
export default function ToastHost({ edge }: ToastHostProps) {
  const toast = useToastStore((state) => state.toast);
  const isCovered = useIsCoveredByOverlay();
  return toast && !isCovered ? <ToastView toast={toast} edge={edge} /> : null;
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: 20, right: 20, pointerEvents: 'none' },
});
