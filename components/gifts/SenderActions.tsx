import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared';
import { useShareGift } from '@/hooks/gifts/useShareGift';
import type { Gift } from '@/lib/api/gifts';

interface SenderActionsProps {
  gift: Gift;
  size: 'small' | 'large';
  onCancel: (gift: Gift) => void;
}

/** What the sender can do with an unclaimed gift. */
export default function SenderActions({ gift, size, onCancel }: SenderActionsProps) {
  const { t } = useTranslation();
  const shareGift = useShareGift();
  return (
    <View className="flex-row flex-wrap-reverse gap-2">
      <Button
        variant="neutral"
        size={size}
        label={t('gifts.cancel.action')}
        onPress={() => onCancel(gift)}
        className="grow"
      />
      <Button
        variant={size === 'large' ? 'primary' : 'soft'}
        size={size}
        icon="send"
        label={t('gifts.share.again')}
        onPress={() => shareGift(gift)}
        className="grow-[3]"
      />
    </View>
  );
}
