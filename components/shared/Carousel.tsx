import { Children, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SCREEN_MARGIN } from '@/constants/layout';

import ScalePressable from './ScalePressable';

const PAGE_GAP = 12;

interface CarouselProps {
  onIndexChange?: (index: number) => void;
  /** Advances at this interval, until the user drags it. */
  autoAdvanceMs?: number;
  /** Narrows the pages by this much, to show more of the next one. */
  peekWidth?: number;
  /** One page each. */
  children: ReactNode;
}

interface PageDotsProps {
  count: number;
  index: number;
  onSelect: (index: number) => void;
}

/** The dots are one button, which opens the next page: a single dot is too small to press. */
function PageDots({ count, index, onSelect }: PageDotsProps) {
  const { t } = useTranslation();
  const nextIndex = (index + 1) % count;
  return (
    <ScalePressable
      aria-label={t('common.page', { page: nextIndex + 1, total: count })}
      hitSlop={10}
      onPress={() => onSelect(nextIndex)}
      className="-mb-2 h-6 flex-row items-center gap-1.5 self-center px-2"
    >
      {Array.from({ length: count }, (_, dotIndex) => (
        <View
          key={dotIndex}
          className={`h-1.5 rounded-full ${dotIndex === index ? 'w-5 bg-primary' : 'w-1.5 bg-border-strong/50'}`}
        />
      ))}
    </ScalePressable>
  );
}

/** Pages that snap inside the screen margin, with dots below them. */
export default function Carousel({
  onIndexChange,
  autoAdvanceMs,
  peekWidth = 0,
  children,
}: CarouselProps) {
  const pages = Children.toArray(children);
  const pageCount = pages.length;
  const scrollView = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(0);
  const [hasBeenDragged, setHasBeenDragged] = useState(false);
  const peek = pageCount > 1 ? peekWidth : 0;
  const pageStride = width - peek + PAGE_GAP;

  useEffect(() => {
    if (!autoAdvanceMs || pageCount < 2 || isMotionReduced || hasBeenDragged) return;
    const x = ((index + 1) % pageCount) * pageStride;
    const timer = setTimeout(() => scrollView.current?.scrollTo({ x }), autoAdvanceMs);
    return () => clearTimeout(timer);
  }, [autoAdvanceMs, hasBeenDragged, index, isMotionReduced, pageCount, pageStride]);

  function updateIndex(offset: number) {
    const nextIndex = Math.min(pageCount - 1, Math.max(0, Math.round(offset / pageStride)));
    if (nextIndex === index) return;
    setIndex(nextIndex);
    onIndexChange?.(nextIndex);
  }

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollView}
        horizontal
        snapToInterval={pageStride}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => updateIndex(event.nativeEvent.contentOffset.x)}
        onScrollBeginDrag={() => setHasBeenDragged(true)}
        className="-mx-5 web:snap-x web:snap-mandatory web:scroll-px-5"
        contentContainerStyle={{
          gap: PAGE_GAP,
          paddingLeft: SCREEN_MARGIN,
          paddingRight: SCREEN_MARGIN + peek,
        }}
      >
        {pages.map((page, pageIndex) => (
          <View
            key={pageIndex}
            className="overflow-hidden rounded-card web:snap-start"
            style={{ width: Math.max(0, width - peek) }}
          >
            {page}
          </View>
        ))}
      </ScrollView>
      {pageCount > 1 && (
        <PageDots
          count={pageCount}
          index={index}
          onSelect={(page) => scrollView.current?.scrollTo({ x: page * pageStride })}
        />
      )}
    </View>
  );
}
