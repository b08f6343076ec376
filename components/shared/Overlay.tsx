import { memo, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';

import { useColorSchemeName } from '@/hooks/shared/useColorTokens';
import { ParentOverlayLeavingContext, useOverlayPresence } from '@/hooks/shared/useOverlayQueue';
import { useOverlayTransition } from '@/hooks/shared/useOverlayTransition';

import ColorSchemeScope from './ColorSchemeScope';
import OverlayScope from './OverlayScope';

interface OverlayProps {
  isOpen: boolean;
  /** Called by the scrim and by Android's back button. */
  onClose: () => void;
  accessibilityLabel: string;
  placement: 'bottom' | 'center';
  isDeferred?: boolean;
  children: ReactNode;
}

/** Keeps the last children while `isFrozen`, so a closing overlay can lose its data at once. */
const FreezableContent = memo(
  function FreezableContent({ children }: { isFrozen: boolean; children: ReactNode }) {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

function OverlayBody({
  isOpen,
  isLeaving,
  onClose,
  placement,
  children,
}: OverlayProps & { isLeaving: boolean }) {
  const { scrimStyle, panelStyle } = useOverlayTransition(isLeaving, placement === 'bottom');
  return (
    <OverlayScope toastEdge="top">
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <View className="flex-1 bg-scrim/[0.63]" />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles[placement], !isOpen && styles.inert]}>
        {/* Every overlay has a labelled button that closes it, so a screen reader skips this. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.scrimButton]}
        />
        <Animated.View style={[styles.panel, panelStyle]} onAccessibilityEscape={onClose}>
          <ParentOverlayLeavingContext value={isLeaving}>
            <FreezableContent isFrozen={!isOpen}>{children}</FreezableContent>
          </ParentOverlayLeavingContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </OverlayScope>
  );
}

/** The modal layer under `BottomSheet` and `ConfirmDialog`. Its children exist only while shown. */
export default function Overlay(props: OverlayProps) {
  const scheme = useColorSchemeName();
  const { isPresented, isLeaving, isSuspended } = useOverlayPresence(
    props.isOpen,
    props.isDeferred,
  );
  if (!isPresented) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.accessibilityLabel}
      onRequestClose={props.onClose}
    >
      {/* A modal is a separate root view, which inherits neither gestures nor CSS variables. */}
      <GestureHandlerRootView>
        <ColorSchemeScope scheme={scheme} className="flex-1 overflow-hidden">
          {/* The lock removes the content and any nested modal at once; this modal follows. */}
          {!isSuspended && <OverlayBody {...props} isLeaving={isLeaving} />}
        </ColorSchemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  bottom: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: { width: '100%', maxWidth: 430, flexShrink: 1, pointerEvents: 'box-none' },
  scrimButton: { outlineStyle: 'solid', outlineWidth: 0 },
  inert: { pointerEvents: 'none' },
});
