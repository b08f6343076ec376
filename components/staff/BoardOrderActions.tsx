import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonVariant, type IconName } from '@/components/shared';
import { useOrderStatusChange } from '@/hooks/staff/useBoardOrders';
import type { BoardOrder } from '@/lib/api/staff';
import { playHaptic } from '@/lib/haptics';
import { listNextStatuses, type ForwardStatus } from '@/lib/staff/board';

/** Each step has its own colour, so that staff can tell the orders apart at a glance. */
const STEP_STYLES: Record<ForwardStatus, { icon: IconName; variant: ButtonVariant }> = {
  accepted: { icon: 'check', variant: 'primary' },
  ready: { icon: 'bell', variant: 'secondary' },
  out_for_delivery: { icon: 'truck', variant: 'soft' },
  completed: { icon: 'check-circle', variant: 'soft' },
  delivered: { icon: 'check-circle', variant: 'soft' },
};

export interface BoardOrderActionsProps {
  order: BoardOrder;
  onAdvance: () => void;
  onReject: (orderId: string) => void;
}

export default function BoardOrderActions({ order, onAdvance, onReject }: BoardOrderActionsProps) {
  const { t } = useTranslation();
  const { changeStatus, isPending } = useOrderStatusChange(order.id);

  function advanceOrder(status: ForwardStatus) {
    playHaptic('light');
    onAdvance();
    changeStatus({ status });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('staff.reject.open')}
        variant="neutral"
        size="small"
        isDisabled={isPending}
        onPress={() => onReject(order.id)}
        className={order.status === 'placed' ? 'min-w-[92px]' : ''}
      />
      {listNextStatuses(order).map((status) => (
        <Button
          key={status}
          {...STEP_STYLES[status]}
          label={t(`staff.board.action.${status}`)}
          size="small"
          isLoading={isPending}
          onPress={() => advanceOrder(status)}
          className="grow"
        />
      ))}
    </View>
  );
}
