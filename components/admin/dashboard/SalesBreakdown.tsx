import { useTranslation } from 'react-i18next';

import { Divider, KeyValueRow, SurfaceCard } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Dashboard } from '@/lib/api/admin';

const SOURCES = ['cardAmount', 'paymentMethodAmount', 'tillAmount'] as const;
const COUNTS = ['orderCount', 'storePaymentCount'] as const;
const DEDUCTIONS = ['discountAmount', 'refundAmount'] as const;

export default function SalesBreakdown({ totals }: Pick<Dashboard, 'totals'>) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();

  function renderAmountRow(name: (typeof SOURCES | typeof DEDUCTIONS)[number]) {
    return (
      <KeyValueRow
        key={name}
        label={t(`admin.reports.figures.${name}`)}
        value={formatWon(totals[name])}
      />
    );
  }

  return (
    <SurfaceCard className="gap-0.5">
      {SOURCES.map(renderAmountRow)}
      <Divider className="my-2" />
      {COUNTS.map((name) => (
        <KeyValueRow
          key={name}
          label={t(`admin.reports.figures.${name}`)}
          value={t('admin.reports.saleCount', { count: totals[name] })}
        />
      ))}
      {DEDUCTIONS.map(renderAmountRow)}
    </SurfaceCard>
  );
}
