import { useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { AppText, GradientView } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';

const WEEK_DAY_COUNT = 7;
const BAR_WIDTH_RATIO = 0.68;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_RADIUS = 9;

interface DailyBarChartProps {
  bars: { day: string; value: number }[];
  selectedIndex: number;
  height: number;
  accessibilityLabel: string;
  /** For the indigo panel, which is the same in both colour schemes. */
  isOnFeaturePanel?: boolean;
  onSelect?: (index: number) => void;
}

function DayLabels({ bars, selectedIndex, isOnFeaturePanel }: DailyBarChartProps) {
  const { formatWeekday, formatDate } = useFormatters();
  const isWeek = bars.length <= WEEK_DAY_COUNT;
  const [color, selectedColor] = isOnFeaturePanel
    ? (['white', 'featureLabel'] as const)
    : (['textMuted', 'primary'] as const);
  const labeledIndexes = [0, Math.floor(bars.length / 2), bars.length - 1];
  return (
    <View className="flex-row justify-between">
      {bars.map(({ day }, index) =>
        isWeek || labeledIndexes.includes(index) ? (
          <AppText
            key={day}
            variant="caption"
            color={index === selectedIndex ? selectedColor : color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className={isWeek ? 'flex-1 text-center' : ''}
          >
            {isWeek ? formatWeekday(day) : formatDate(day)}
          </AppText>
        ) : null,
      )}
    </View>
  );
}

function Bars({
  bars,
  selectedIndex,
  height,
  isOnFeaturePanel,
  width,
}: DailyBarChartProps & { width: number }) {
  const barWidth = (width / bars.length) * BAR_WIDTH_RATIO;
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const mutedClassName = isOnFeaturePanel ? 'bg-white/20' : 'bg-secondary/20';
  return bars.map(({ day, value }, index) => {
    const style = {
      width: barWidth,
      // A day whose refunds exceed its sales is drawn as empty.
      height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height),
      borderRadius: Math.min(MAX_BAR_RADIUS, barWidth / 2),
    };
    return index === selectedIndex ? (
      <GradientView key={day} gradient={isOnFeaturePanel ? 'reward' : 'pay'} style={style} />
    ) : (
      <View key={day} className={mutedClassName} style={style} />
    );
  });
}

export default function DailyBarChart(props: DailyBarChartProps) {
  const { bars, height, accessibilityLabel, onSelect } = props;
  const [width, setWidth] = useState(0);

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent) {
    const index = Math.floor((nativeEvent.locationX / width) * bars.length);
    onSelect?.(Math.min(Math.max(index, 0), bars.length - 1));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => onSelect !== undefined}
      onResponderRelease={selectTouchedBar}
    >
      <View className="gap-2" style={{ pointerEvents: 'none' }}>
        <View className="mt-2.5 flex-row items-end justify-around" style={{ height }}>
          {width > 0 && <Bars {...props} width={width} />}
        </View>
        <DayLabels {...props} />
      </View>
    </View>
  );
}
