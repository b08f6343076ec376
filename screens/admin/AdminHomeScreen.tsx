import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AdminMenu from '@/components/admin/dashboard/AdminMenu';
import SalesPanel from '@/components/admin/dashboard/SalesPanel';
import FigureTiles from '@/components/admin/FigureTiles';
import {
  Button,
  OptionPickerSheet,
  QueryView,
  Screen,
  Skeleton,
  TabHeader,
} from '@/components/shared';
import { useRecentDaysLabel } from '@/hooks/admin/useRecentDaysLabel';
import { useDashboard } from '@/hooks/admin/useReports';

const DAY_COUNTS = [1, 7, 30];

function DashboardSkeleton() {
  return (
    <View className="gap-3.5">
      <Skeleton className="h-52 rounded-panel" />
      <View className="flex-row gap-2">
        {DAY_COUNTS.map((key) => (
          <Skeleton key={key} className="h-[74px] flex-1 rounded-card" />
        ))}
      </View>
    </View>
  );
}

function PeriodButton({
  value,
  onChange,
}: {
  value: number;
  onChange: (dayCount: number) => void;
}) {
  const { t } = useTranslation();
  const getLabel = useRecentDaysLabel();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={getLabel(value)}
        variant="outline"
        size="pill"
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('admin.period.label')}
        options={DAY_COUNTS.map((count) => ({ value: count, label: getLabel(count) }))}
        value={value}
        onChange={onChange}
      />
    </>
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
          actions={<PeriodButton value={dayCount} onChange={setDayCount} />}
        />
      }
      onRefresh={dashboardQuery.refetch}
    >
      <QueryView query={dashboardQuery} skeleton={<DashboardSkeleton />}>
        {(dashboard) => (
          <>
            <SalesPanel dashboard={dashboard} dayCount={dayCount} />
            <FigureTiles
              figures={(['saleCount', 'topupCount', 'couponCount'] as const).map((name) => ({
                label: t(`admin.home.${name}`),
                value: dashboard.totals[name],
                unit: t(
                  name === 'couponCount' ? 'admin.units.coupons' : 'admin.units.transactions',
                ),
              }))}
            />
          </>
        )}
      </QueryView>
      <AdminMenu counts={dashboardQuery.data?.counts} />
    </Screen>
  );
}
