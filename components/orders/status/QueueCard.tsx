import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, NumeralText, SurfaceCard } from '@/components/shared';
import type { QueueEstimate } from '@/lib/api/orders';
import { getWaitMinutes } from '@/lib/orders/progress';

function QueueFigure({ label, value, unit }: { label: string; value: number; unit: string }) {
  return (
    <View accessible className="flex-1 items-center">
      <AppText variant="caption" color="textMuted" className="text-center">
        {label}
      </AppText>
      <NumeralText variant="numeralSm" value={value} unit={unit} />
    </View>
  );
}

export default function QueueCard({ queue }: { queue: QueueEstimate }) {
  const { t } = useTranslation();
  return (
    <SurfaceCard isPadded={false} className="flex-row gap-2 px-2 py-3">
      <QueueFigure
        label={t('orders.queue.position')}
        value={queue.ordersAheadCount + 1}
        unit={t('orders.queue.positionUnit')}
      />
      <View className="w-px bg-border" />
      <QueueFigure
        label={t('orders.queue.waitLabel')}
        value={getWaitMinutes(queue)}
        unit={t('orders.queue.minuteUnit')}
      />
    </SurfaceCard>
  );
}
