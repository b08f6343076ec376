import { useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { AppText } from '@/components/shared';
import { GRADIENTS } from '@/constants/colors';
import { useColorTokens } from '@/hooks/shared/useColorTokens';
import { useFormatters } from '@/hooks/shared/useFormatters';

const WEEK_DAY_COUNT = 7;
const BAR_WIDTH_RATIO = 0.68;
const MIN_BAR_HEIGHT = 3;
/** The library leaves this much space above the tallest bar. */
const CHART_TOP_PADDING = 10;
/** Hexadecimal alpha of the bars that are not selected. */
const MUTED_ALPHA = '38';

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
  const colors = useColorTokens();
  const slotWidth = width / bars.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  // A day whose refunds exceed its sales is drawn as empty.
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const minValue = (maxValue * MIN_BAR_HEIGHT) / height;
  const mutedStyle = {
    frontColor: (isOnFeaturePanel ? colors.white : colors.secondary) + MUTED_ALPHA,
  };
  const [gradientColor, frontColor] = GRADIENTS[isOnFeaturePanel ? 'reward' : 'pay'];
  return (
    <View style={{ marginLeft: (slotWidth - barWidth) / 2 }}>
      <BarChart
        data={bars.map(({ value }, index) => ({
          value: Math.max(value, minValue),
          ...(index === selectedIndex
            ? { showGradient: true, gradientColor, frontColor }
            : mutedStyle),
        }))}
        width={width}
        height={height}
        maxValue={maxValue}
        barWidth={barWidth}
        barBorderRadius={Math.min(9, barWidth / 2)}
        spacing={slotWidth - barWidth}
        initialSpacing={0}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        hideYAxisText
        disablePress
        disableScroll
      />
    </View>
  );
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
        <View className="overflow-hidden" style={{ height: height + CHART_TOP_PADDING }}>
          {width > 0 && <Bars {...props} width={width} />}
        </View>
        <DayLabels {...props} />
      </View>
    </View>
  );
}
