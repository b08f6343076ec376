import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountText,
  AppText,
  Button,
  CardThumbnail,
  Icon,
  ScalePressable,
  SurfaceCard,
} from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Gift } from '@/lib/api/gifts';
import { formatPhoneNumber } from '@/lib/format';
import type { GiftListTab } from '@/types/navigation/gifts';

import GiftStateTag from './GiftStateTag';
import SenderActions from './SenderActions';

interface GiftListCardProps {
  gift: Gift;
  tab: GiftListTab;
  onCancel: (gift: Gift) => void;
}

export default function GiftListCard({ gift, tab, onCancel }: GiftListCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const isWaiting = gift.status === 'sent';
  const recipient = gift.recipientPhone
    ? formatPhoneNumber(gift.recipientPhone)
    : t('gifts.list.deletedRecipient');
  const party = tab === 'sent' ? recipient : t('gifts.list.from', { name: gift.senderNickname });
  const openGift = () => navigation.navigate('GiftClaim', { claimCode: gift.claimCode });

  return (
    <SurfaceCard className="gap-3">
      <ScalePressable onPress={openGift} className="gap-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <GiftStateTag gift={gift} />
          <AppText variant="caption" color="textMuted">
            {formatDate(gift.createdAt)}
          </AppText>
        </View>
        <View className="flex-row items-center gap-3.5">
          <CardThumbnail design={gift.design} width={92} />
          <View className="flex-1">
            <AmountText amount={gift.amount} variant="numeralSm" />
            <AppText variant="bodySmall" color="textMuted">
              {party}
            </AppText>
          </View>
          <Icon name="chevron-right" size={18} color="textMuted" />
        </View>
        {gift.message ? (
          <AppText variant="bodySmall" numberOfLines={2}>
            {gift.message}
          </AppText>
        ) : null}
      </ScalePressable>
      {isWaiting && tab === 'sent' && (
        <SenderActions gift={gift} size="small" onCancel={onCancel} />
      )}
      {isWaiting && tab === 'received' && (
        <Button
          variant="soft"
          size="small"
          icon="gift"
          label={t('gifts.list.open')}
          onPress={openGift}
        />
      )}
    </SurfaceCard>
  );
}
