import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { FOCUSED_FIELD_MARGIN } from '@/constants/layout';

interface OverlayScrollViewProps {
  /** Classes of the content column. */
  className: string;
  children: ReactNode;
}

/** The content of a sheet or dialog. It keeps the focused field in view above the keyboard. */
export default function OverlayScrollView({ className, children }: OverlayScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  // The keyboard shortens the overlay after the field has taken the focus, so iOS does not scroll.
  // React Native's own keyboard events come from the activity's window, not from a modal's.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset = top + height + FOCUSED_FIELD_MARGIN - viewportHeight.current;
        scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(top, offset)) });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={(event) => (viewportHeight.current = event.nativeEvent.layout.height)}
    >
      <View ref={contentRef} className={className}>
        {children}
      </View>
    </ScrollView>
  );
}
