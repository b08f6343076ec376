import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AdminMenu from '@/components/admin/dashboard/AdminMenu';
import PeriodButton from '@/components/admin/dashboard/PeriodButton';
import SalesPanel from '@/components/admin/dashboard/SalesPanel';
import SetupChecklist from '@/components/admin/dashboard/SetupChecklist';
import FigureTiles from '@/components/admin/FigureTiles';
import { QueryView, Screen, Skeleton, TabHeader } from '@/components/shared';
import { useDashboard } from '@/hooks/admin/useReports';

const FIGURES = [
  { name: 'saleCount', unit: 'transactions' },
  { name: 'topupCount', unit: 'transactions' },
  { name: 'couponCount', unit: 'coupons' },
] as const;

function DashboardSkeleton() {
  return (
    <View className="gap-3.5">
      <Skeleton className="h-52 rounded-panel" />
      <View className="flex-row gap-2">
        {FIGURES.map(({ name }) => (
          <Skeleton key={name} className="h-[74px] flex-1 rounded-card" />
        ))}
      </View>
    </View>
  );
}

export default function AdminHomeScreen() {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(1);
  const dashboardQuery = useDashboard(dayCount);
  return (
    <Screen
      header={
        <TabHeader
          title={t('admin.home.title')}
          eyebrow={t('admin.home.eyebrow')}
          actions={<PeriodButton dayCount={dayCount} onChange={setDayCount} />}
        />
      }
      onRefresh={dashboardQuery.refetch}
    >
      <QueryView query={dashboardQuery} skeleton={<DashboardSkeleton />}>
        {(dashboard) => (
          <>
            <SetupChecklist counts={dashboard.counts} />
            <SalesPanel dashboard={dashboard} dayCount={dayCount} />
            <FigureTiles
              figures={FIGURES.map(({ name, unit }) => ({
                label: t(`admin.home.${name}`),
                value: dashboard.totals[name],
                unit: t(`admin.units.${unit}`),
              }))}
            />
          </>
        )}
      </QueryView>
      <AdminMenu counts={dashboardQuery.data?.counts} />
    </Screen>
  );
}
