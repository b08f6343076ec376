import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, AppText, GradientView, Tag } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useIsNarrowScreen } from '@/hooks/shared/useIsNarrowScreen';
import type { Dashboard } from '@/lib/api/admin';
import { formatNumber } from '@/lib/format';

import DailyBarChart from './DailyBarChart';

const CHART_HEIGHT = 62;

interface SalesPanelProps {
  dashboard: Dashboard;
  dayCount: number;
}

function SalesChange({ dashboard: { totals, previousSalesAmount }, dayCount }: SalesPanelProps) {
  const { t } = useTranslation();
  if (previousSalesAmount <= 0) return null;
  const percentage = Math.round((totals.salesAmount / previousSalesAmount - 1) * 100);
  const change = `${percentage < 0 ? '−' : '+'}${formatNumber(Math.abs(percentage))}%`;
  return (
    <Tag
      label={t(
        dayCount === 1 ? 'admin.home.changeSinceYesterday' : 'admin.home.changeSincePrevious',
        { dayCount, change },
      )}
      icon={percentage < 0 ? 'trending-down' : 'trending-up'}
      tone={percentage < 0 ? 'secondary' : 'rewardSolid'}
    />
  );
}

export default function SalesPanel({ dashboard, dayCount }: SalesPanelProps) {
  const { t } = useTranslation();
  const { formatDate, formatWon } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const bars = dashboard.days.map(({ day, salesAmount }) => ({ day, value: salesAmount }));
  return (
    <GradientView gradient="feature" className="gap-1 rounded-panel p-5 pb-4">
      <View className="min-h-[22px] flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="bodySmall" color="white">
          {t(dayCount === 1 ? 'admin.home.todaySales' : 'admin.home.recentSales', { dayCount })}
        </AppText>
        <SalesChange dashboard={dashboard} dayCount={dayCount} />
      </View>
      <AmountText
        amount={dashboard.totals.salesAmount}
        variant={isNarrowScreen ? 'numeralSm' : 'numeralMd'}
        color="white"
        numberOfLines={1}
        adjustsFontSizeToFit
      />
      <DailyBarChart
        bars={bars}
        selectedIndex={bars.length - 1}
        height={CHART_HEIGHT}
        accessibilityLabel={bars
          .map(({ day, value }) => `${formatDate(day)} ${formatWon(value)}`)
          .join(', ')}
        isOnFeaturePanel
      />
    </GradientView>
  );
}
