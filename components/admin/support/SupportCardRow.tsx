import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, CardThumbnail, ListRow } from '@/components/shared';
import type { SupportCard } from '@/lib/api/admin';
import { formatLastFour } from '@/lib/format';

import CardStatusTag from './CardStatusTag';

export default function SupportCardRow({
  card,
  ownerName,
}: {
  card: SupportCard;
  ownerName?: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = [t(`cards.kinds.${card.kind}`), card.isMain && t('common.card.main'), ownerName];
  return (
    <ListRow
      title={formatLastFour(card.number)}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        <CardThumbnail design={card.design} width={56} isFrozen={card.status === 'frozen'} />
      }
      trailing={
        <View className="items-end gap-1">
          <AmountText amount={card.balance} />
          <CardStatusTag card={card} />
        </View>
      }
      onPress={() => navigation.navigate('AdminCardDetail', { cardId: card.id })}
    />
  );
}
