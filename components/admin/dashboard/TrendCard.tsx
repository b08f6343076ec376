import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconButton, SegmentedControl, SurfaceCard } from '@/components/shared';
import { useAnnouncement } from '@/hooks/shared/useAnnouncement';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Dashboard } from '@/lib/api/admin';

import SummaryBox from '../SummaryBox';
import DailyBarChart from './DailyBarChart';

const METRICS = ['salesAmount', 'topupAmount', 'couponCount'] as const;
const CHART_HEIGHT = 132;

type Metric = (typeof METRICS)[number];

export default function TrendCard({ dashboard: { days, totals } }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const { formatWon, formatDate, formatWeekday } = useFormatters();
  const [metric, setMetric] = useState<Metric>('salesAmount');
  const [chosenIndex, setChosenIndex] = useState<number>();
  const selectedIndex = chosenIndex ?? days.length - 1;
  const selectedDay = days[selectedIndex];
  const label = t(`admin.reports.metrics.${metric}`);

  function formatValue(value: number): string {
    return metric === 'couponCount'
      ? t('admin.reports.couponCount', { count: value })
      : formatWon(value);
  }

  useAnnouncement(
    selectedDay && chosenIndex !== undefined
      ? `${formatDate(selectedDay.day)} ${formatValue(selectedDay[metric])}`
      : undefined,
  );

  return (
    <SurfaceCard className="gap-3">
      <SegmentedControl
        accessibilityLabel={t('admin.reports.metricLabel')}
        options={METRICS.map((value) => ({ value, label: t(`admin.reports.metrics.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <View>
        <AppText variant="heading1">{formatValue(totals[metric])}</AppText>
        <AppText variant="bodySmall" color="textMuted">
          {t('admin.reports.dailyAverage', {
            value: formatValue(Math.round(totals[metric] / days.length)),
          })}
        </AppText>
      </View>
      <DailyBarChart
        bars={days.map((figures) => ({ day: figures.day, value: figures[metric] }))}
        selectedIndex={selectedIndex}
        height={CHART_HEIGHT}
        accessibilityLabel={t('admin.reports.chart', { metric: label })}
        onSelect={setChosenIndex}
      />
      {selectedDay && (
        <SummaryBox>
          <View className="flex-row items-center gap-2">
            <IconButton
              icon="chevron-left"
              label={t('admin.reports.previousDay')}
              isDisabled={selectedIndex === 0}
              onPress={() => setChosenIndex(selectedIndex - 1)}
            />
            <View className="flex-1 items-center">
              <AppText variant="caption" color="textMuted">
                {`${formatDate(selectedDay.day)} (${formatWeekday(selectedDay.day)})`}
              </AppText>
              <AppText variant="bodyStrong">{formatValue(selectedDay[metric])}</AppText>
            </View>
            <IconButton
              icon="chevron-right"
              label={t('admin.reports.nextDay')}
              isDisabled={selectedIndex === days.length - 1}
              onPress={() => setChosenIndex(selectedIndex + 1)}
            />
          </View>
        </SummaryBox>
      )}
    </SurfaceCard>
  );
}
