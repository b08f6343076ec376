import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon } from '@/components/shared';
import { useCurrentTime } from '@/hooks/shared/useCurrentTime';
import type { BoardOrder } from '@/lib/api/staff';

const CLOCK_INTERVAL_MS = 10_000;
/** The server cancels an order that is not accepted in 10 minutes. */
const ACCEPTANCE_WARNING_MINUTES = 5;

export default function OrderAge({ order }: { order: BoardOrder }) {
  const { t } = useTranslation();
  const minutes = Math.floor(
    (useCurrentTime(CLOCK_INTERVAL_MS) - Date.parse(order.createdAt)) / 60_000,
  );
  const placedColor = minutes >= ACCEPTANCE_WARNING_MINUTES ? 'danger' : 'primary';
  const color = order.status === 'placed' ? placedColor : 'textMuted';
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="clock" size={13} color={color} />
      <AppText variant="bodySmallStrong" color={color}>
        {minutes < 1 ? t('staff.board.justNow') : t('staff.board.age', { minutes })}
      </AppText>
    </View>
  );
}
