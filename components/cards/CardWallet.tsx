import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, AppText, CardFace, RowGroup, ScalePressable } from '@/components/shared';
import { useCardName } from '@/hooks/cards/useCardName';
import type { CardSummary } from '@/lib/api/cards';
import { formatLastFour } from '@/lib/format';

import CardListRow from './CardListRow';

function MainCard({ card }: { card: CardSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getCardName = useCardName();
  const autoTopupNote = card.autoTopup?.enabled ? ` · ${t('cards.list.autoTopupOn')}` : '';
  return (
    <ScalePressable onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}>
      <CardFace
        design={card.design}
        name={getCardName(card)}
        isMain
        amount={card.balance}
        caption={formatLastFour(card.number) + autoTopupNote}
      />
    </ScalePressable>
  );
}

/** The total balance, the main card at full size, and a row for each other card. */
export default function CardWallet({ cards }: { cards: CardSummary[] }) {
  const { t } = useTranslation();
  const mainCard = cards.find((card) => card.isMain);
  const otherCards = cards.filter((card) => !card.isMain);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <AppText color="textMuted" className="flex-1">
          {t('cards.list.summary', { count: cards.length })}
        </AppText>
        <AmountText
          amount={cards.reduce((total, card) => total + card.balance, 0)}
          variant="numeralSm"
        />
      </View>
      {mainCard && <MainCard card={mainCard} />}
      {otherCards.length > 0 && (
        <RowGroup>
          {otherCards.map((card) => (
            <CardListRow key={card.id} card={card} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
