import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SalesBreakdown from '@/components/admin/dashboard/SalesBreakdown';
import TopStoreList from '@/components/admin/dashboard/TopStoreList';
import TrendCard from '@/components/admin/dashboard/TrendCard';
import {
  AmountText,
  AppText,
  Button,
  FilterPillBar,
  GradientView,
  QueryView,
  Screen,
  ScreenHeader,
  SectionHeader,
  Skeleton,
} from '@/components/shared';
import { useDashboard, useTopStores } from '@/hooks/admin/useReports';
import type { RootScreenProps } from '@/types/navigation';

const DAY_COUNTS = [7, 30, 90];

function OutstandingBalancePanel({ amount }: { amount: number }) {
  const { t } = useTranslation();
  return (
    <GradientView gradient="feature" className="gap-1 rounded-card p-4">
      <AppText variant="bodySmallStrong" color="featureLabel">
        {t('admin.reports.outstandingBalance')}
      </AppText>
      <AmountText amount={amount} variant="numeralSm" color="white" />
      <AppText variant="caption" color="white">
        {t('admin.reports.outstandingBalanceHint')}
      </AppText>
    </GradientView>
  );
}

export default function AdminReportsScreen({ navigation }: RootScreenProps<'AdminReports'>) {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(7);
  const dashboardQuery = useDashboard(dayCount);
  const topStoresQuery = useTopStores(dayCount);
  return (
    <Screen
      header={<ScreenHeader title={t('admin.menu.rows.AdminReports')} />}
      footer={
        <Button
          label={t('admin.settlement.title')}
          icon="download"
          onPress={() => navigation.navigate('AdminSettlement')}
        />
      }
      onRefresh={() => Promise.all([dashboardQuery.refetch(), topStoresQuery.refetch()])}
    >
      <FilterPillBar
        accessibilityLabel={t('admin.period.label')}
        options={DAY_COUNTS.map((count) => ({
          value: count,
          label: t('admin.period.recentDays', { dayCount: count }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <QueryView query={dashboardQuery} skeleton={<Skeleton className="h-96 rounded-card" />}>
        {(dashboard) => (
          <>
            <TrendCard key={dayCount} dashboard={dashboard} />
            <OutstandingBalancePanel amount={dashboard.outstandingBalance} />
            <SectionHeader title={t('admin.reports.breakdown')} />
            <SalesBreakdown totals={dashboard.totals} />
            <AppText variant="caption" color="textMuted" className="px-1">
              {t('admin.reports.netHint')}
            </AppText>
            <SectionHeader title={t('admin.reports.topStores')} />
            <TopStoreList query={topStoresQuery} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
