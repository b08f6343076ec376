import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_SPRING } from '@/constants/motion';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useBottomOffset } from '@/hooks/shared/useBottomPadding';

import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';
import OverlayScrollView from './OverlayScrollView';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Hides the title row, for content that has a heading and a close button of its own. */
  isHeaderHidden?: boolean;
  /** For a virtualized list: the sheet is as tall as it can be, and does not scroll its content. */
  isFullHeight?: boolean;
  /** For a sheet that the user did not open: it waits until the other overlays have closed. */
  isDeferred?: boolean;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

function useDismissGesture(onClose: () => void) {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withSpring(0, SHEET_SPRING));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) onClose();
    });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, dragStyle };
}

function SheetHeader({ title, subtitle, onClose }: BottomSheetProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-5 pb-2 pt-1">
      <View className="flex-1">
        <AppText variant="heading2" role="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="bodySmall" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButton icon="x" variant="neutral" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

function SheetPanel(props: BottomSheetProps) {
  const { onClose, isHeaderHidden, isFullHeight, footer, children } = props;
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const paddingBottom = useBottomOffset() + 4;
  const { gesture, dragStyle } = useDismissGesture(onClose);
  return (
    <Animated.View
      style={[styles.shrinkable, { marginTop: top + 16 }, isFullHeight && { height }, dragStyle]}
    >
      <View className="shrink grow rounded-t-sheet bg-surface" style={{ paddingBottom }}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <View className="my-2.5 h-[5px] w-10 self-center rounded-full bg-border" />
            {!isHeaderHidden && <SheetHeader {...props} />}
          </View>
        </GestureDetector>
        {isFullHeight ? (
          <View className="flex-1 gap-3 px-5 pt-2">{children}</View>
        ) : (
          <OverlayScrollView className="gap-3 px-5 pb-1 pt-2">{children}</OverlayScrollView>
        )}
        {footer ? <View className="gap-2.5 px-5 pt-3">{footer}</View> : null}
      </View>
    </Animated.View>
  );
}

/** Closes by its button, the scrim, a downward drag and Android's back button. */
export default function BottomSheet(props: BottomSheetProps) {
  return (
    <Overlay
      isOpen={props.isOpen}
      onClose={props.onClose}
      accessibilityLabel={props.title}
      placement="bottom"
      isDeferred={props.isDeferred}
    >
      <SheetPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
