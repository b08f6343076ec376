import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, type IconName, IconTile, ScalePressable } from '@/components/shared';
import type { Tone } from '@/constants/tones';
import { useMarkNotificationRead } from '@/hooks/account/useNotifications';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Schema } from '@/lib/api/types';

type InboxNotification = Schema<'Notification'>;
type Target = 'order' | 'card' | 'receivedGifts' | 'sentGifts' | 'coupon' | 'level' | 'devices';

const KINDS: Record<InboxNotification['kind'], { icon: IconName; tone: Tone; target: Target }> = {
  order_ready: { icon: 'coffee', tone: 'primary', target: 'order' },
  order_out_for_delivery: { icon: 'truck', tone: 'primary', target: 'order' },
  order_rejected: { icon: 'x-circle', tone: 'danger', target: 'order' },
  order_timed_out: { icon: 'clock', tone: 'danger', target: 'order' },
  order_refunded: { icon: 'corner-up-left', tone: 'secondary', target: 'order' },
  auto_topup_succeeded: { icon: 'refresh-cw', tone: 'success', target: 'card' },
  auto_topup_skipped: { icon: 'skip-forward', tone: 'secondary', target: 'card' },
  auto_topup_failed: { icon: 'alert-circle', tone: 'danger', target: 'card' },
  auto_topup_disabled: { icon: 'slash', tone: 'danger', target: 'card' },
  store_payment_refunded: { icon: 'corner-up-left', tone: 'secondary', target: 'card' },
  cash_out_paid: { icon: 'check-circle', tone: 'success', target: 'card' },
  cash_out_rejected: { icon: 'x-circle', tone: 'danger', target: 'card' },
  card_frozen_by_operator: { icon: 'lock', tone: 'danger', target: 'card' },
  gift_received: { icon: 'gift', tone: 'reward', target: 'receivedGifts' },
  gift_claimed: { icon: 'gift', tone: 'success', target: 'sentGifts' },
  gift_refunded: { icon: 'corner-up-left', tone: 'secondary', target: 'sentGifts' },
  coupon_issued: { icon: 'tag', tone: 'reward', target: 'coupon' },
  coupon_expiring: { icon: 'clock', tone: 'reward', target: 'coupon' },
  level_reached: { icon: 'award', tone: 'reward', target: 'level' },
  new_device_sign_in: { icon: 'smartphone', tone: 'secondary', target: 'devices' },
};

export default function NotificationRow({ notification }: { notification: InboxNotification }) {
  const { kind, targetId, amount, label, readAt, createdAt } = notification;
  const { icon, tone, target } = KINDS[kind];
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWon, formatRelativeAge } = useFormatters();
  const markRead = useMarkNotificationRead();

  function openTarget() {
    if (!readAt) markRead.mutate(notification.id);
    if (target === 'order' && targetId) navigation.navigate('OrderStatus', { orderId: targetId });
    else if (target === 'card' && targetId) navigation.navigate('CardDetail', { cardId: targetId });
    else if (target === 'coupon')
      navigation.navigate('Coupons', { couponId: targetId ?? undefined });
    else if (target === 'receivedGifts') navigation.navigate('GiftList', { tab: 'received' });
    else if (target === 'sentGifts') navigation.navigate('GiftList', { tab: 'sent' });
    else if (target === 'level') navigation.navigate('Membership');
    else if (target === 'devices') navigation.navigate('Devices');
    else navigation.navigate('MemberTabs', { screen: 'Cards' }, { pop: true });
  }

  return (
    <ScalePressable onPress={openTarget} className="flex-row gap-3 py-3.5">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <AppText variant="bodyStrong" color={readAt ? 'textMuted' : 'text'}>
          {t(`account.inbox.kinds.${kind}.title`)}
        </AppText>
        <AppText variant="bodySmall" color="textMuted">
          {t(`account.inbox.kinds.${kind}.body`, {
            amount: formatWon(amount ?? 0),
            label: label ?? t('account.devices.unnamed'),
          })}
        </AppText>
        <AppText variant="caption" color="textMuted" className="mt-0.5">
          {formatRelativeAge(createdAt)}
        </AppText>
      </View>
      {!readAt && (
        <View
          role="img"
          aria-label={t('account.inbox.unread')}
          className="mt-2 size-2 rounded-full bg-primary"
        />
      )}
    </ScalePressable>
  );
}
