import { useTranslation } from 'react-i18next';

import { Button, ListRow, MenuImage, RowGroup, SectionHeader } from '@/components/shared';
import { useLineText } from '@/hooks/orders/useLineText';
import { useReorder } from '@/hooks/orders/useReorder';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { OrderSummary } from '@/lib/api/orders';

export default function LastOrderCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { getOrderTitle } = useLineText();
  const reorder = useReorder();
  const [firstLine] = order.items;
  const subtotal = order.items.reduce((sum, line) => sum + line.amount, 0);
  return (
    <>
      <SectionHeader title={t('home.lastOrder')} />
      <RowGroup>
        <ListRow
          leading={
            <MenuImage imageUrl={firstLine?.thumbnailUrl} tint={firstLine?.tint} size={56} />
          }
          title={getOrderTitle(order.items)}
          subtitle={`${order.storeName} · ${formatWon(subtotal)}`}
          trailing={
            <Button
              label={t('home.orderAgain')}
              variant="soft"
              size="small"
              onPress={() => reorder(order)}
            />
          }
        />
      </RowGroup>
    </>
  );
}
