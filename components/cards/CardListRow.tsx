import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, CardThumbnail, ListRow, Tag } from '@/components/shared';
import { useCardName } from '@/hooks/cards/useCardName';
import { useIsNarrowScreen } from '@/hooks/shared/useIsNarrowScreen';
import type { Card, CardSummary } from '@/lib/api/cards';

type ListedCard = Card & Partial<CardSummary>;

function StatusTag({ card }: { card: ListedCard }) {
  const { t } = useTranslation();
  if (card.status === 'frozen') {
    return <Tag label={t('common.card.frozen')} icon="lock" tone="danger" />;
  }
  if (card.autoTopup?.enabled) return <Tag label={t('cards.list.autoTopupOn')} tone="success" />;
  return card.isGiftable ? <Tag label={t('cards.list.giftable')} tone="reward" /> : null;
}

export default function CardListRow({ card }: { card: ListedCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const getCardName = useCardName();
  return (
    <ListRow
      title={getCardName(card)}
      subtitle={`${t(`cards.kinds.${card.kind}`)} · ${card.number.slice(-4)}`}
      leading={
        <CardThumbnail
          design={card.design}
          width={isNarrowScreen ? 52 : 84}
          isFrozen={card.status !== 'active'}
        />
      }
      trailing={
        card.status !== 'closed' && (
          <View className="items-end gap-1">
            <AmountText amount={card.balance} />
            <StatusTag card={card} />
          </View>
        )
      }
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
    />
  );
}
