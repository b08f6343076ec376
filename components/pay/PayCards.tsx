import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  CardFace,
  CardThumbnail,
  Carousel,
  InlineNotice,
  ListRow,
} from '@/components/shared';
import { useIsOnline } from '@/hooks/app/useConnection';
import { useCardName } from '@/hooks/cards/useCardName';
import { useBalanceLabel } from '@/hooks/home/useBalanceLabel';
import { useHome } from '@/hooks/home/useHome';
import { useMaximumBrightness } from '@/hooks/home/useMaximumBrightness';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useIsLargeText } from '@/hooks/shared/useIsLargeText';
import { useIsShortScreen } from '@/hooks/shared/useIsShortScreen';
import type { Card } from '@/lib/api/cards';

import PayBarcodePanel from './PayBarcodePanel';

/** Shows the edge of the next card, and none of its text. */
const PEEK_WIDTH = 12;

interface PayCardsProps {
  /** Active cards, the main one first. */
  cards: Card[];
  updatedAt: number;
  onClose: () => void;
}

interface CardPageProps {
  card: Card;
  balanceLabel: string;
  isCompact: boolean;
}

function CardPage({ card, balanceLabel, isCompact }: CardPageProps) {
  const name = useCardName()(card);
  const { formatWon } = useFormatters();
  if (!isCompact) {
    return (
      <CardFace
        design={card.design}
        name={name}
        isMain={card.isMain}
        amountLabel={balanceLabel}
        amount={card.balance}
      />
    );
  }
  return (
    <View className="grow justify-center bg-surface-muted px-3">
      <ListRow
        leading={<CardThumbnail design={card.design} width={56} />}
        title={name}
        subtitle={`${balanceLabel} ${formatWon(card.balance)}`}
      />
    </View>
  );
}

export default function PayCards({ cards, updatedAt, onClose }: PayCardsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const isCompact = useIsLargeText() || isShortScreen;
  const isOnline = useIsOnline();
  const balanceLabel = useBalanceLabel(updatedAt, !isOnline);
  const couponCount = useHome().data?.couponCount;
  const [index, setIndex] = useState(0);
  useMaximumBrightness();

  const selectedCard = cards[index] ?? cards.at(-1);
  if (!selectedCard) return null;

  function openCoupons() {
    onClose();
    navigation.navigate('Coupons');
  }

  function openTopup(cardId: string) {
    onClose();
    navigation.navigate('Topup', { cardId });
  }

  return (
    <>
      <Carousel onIndexChange={setIndex} peekWidth={PEEK_WIDTH}>
        {cards.map((card) => (
          <CardPage key={card.id} card={card} balanceLabel={balanceLabel} isCompact={isCompact} />
        ))}
      </Carousel>
      <PayBarcodePanel cardId={selectedCard.id} isCompact={isCompact} />
      {!isCompact && <InlineNotice tone="reward" icon="award" message={t('home.pay.earnHint')} />}
      <View className="flex-row gap-2">
        <Button
          label={
            couponCount
              ? t('home.pay.coupons', { count: couponCount })
              : t('home.shortcuts.coupons')
          }
          icon="tag"
          variant="neutral"
          onPress={openCoupons}
          className="flex-1"
        />
        <Button
          label={t('home.topUp')}
          icon="plus"
          variant="soft"
          isDisabled={!isOnline}
          onPress={() => openTopup(selectedCard.id)}
          className="flex-1"
        />
      </View>
    </>
  );
}
