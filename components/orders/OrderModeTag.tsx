import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/shared';
import { ORDER_MODE_STYLES } from '@/constants/orders';
import type { OrderMode } from '@/lib/api/orders';

export default function OrderModeTag({ mode }: { mode: OrderMode }) {
  const { t } = useTranslation();
  return <Tag label={t(`orders.mode.${mode}`)} {...ORDER_MODE_STYLES[mode]} />;
}
