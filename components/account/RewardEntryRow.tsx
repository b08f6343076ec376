import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ListRow } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Schema } from '@/lib/api/types';

const APPEARANCES = {
  earn: { icon: 'award', tone: 'reward' },
  reversal: { icon: 'corner-up-left', tone: 'neutral' },
  coupon_issued: { icon: 'tag', tone: 'primary' },
  coupon_revoked: { icon: 'corner-up-left', tone: 'neutral' },
  adjustment: { icon: 'edit-3', tone: 'secondary' },
} as const;

export default function RewardEntryRow({ entry }: { entry: Schema<'RewardEntry'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { type, createdAt, orderId, tamChange, stampChange } = entry;
  const changes = [
    { unit: 'tam', change: tamChange } as const,
    { unit: 'stamp', change: stampChange } as const,
  ].filter(({ change }) => change !== 0);

  return (
    <ListRow
      {...APPEARANCES[type]}
      title={t(`account.rewardEntry.${type}`)}
      subtitle={formatDateTime(createdAt)}
      onPress={orderId ? () => navigation.navigate('OrderStatus', { orderId }) : undefined}
      trailing={
        <View className="items-end">
          {changes.map(({ unit, change }) => (
            <AppText
              key={unit}
              variant="bodySmallStrong"
              color={change > 0 ? 'success' : 'textMuted'}
            >
              {t(`account.rewardEntry.${unit}`, {
                change: change > 0 ? `+${change}` : `−${-change}`,
              })}
            </AppText>
          ))}
        </View>
      }
    />
  );
}
