import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PaySheet from '@/components/pay/PaySheet';
import { Button, CardFace, SurfaceCard } from '@/components/shared';
import { useIsOnline } from '@/hooks/app/useConnection';
import { useCardName } from '@/hooks/cards/useCardName';
import { useBalanceLabel } from '@/hooks/home/useBalanceLabel';
import type { Card } from '@/lib/api/cards';

import HomeBarcode from './HomeBarcode';

interface MainCardPanelProps {
  card: Card;
  updatedAt: number;
  hasRefetchFailed: boolean;
}

export default function MainCardPanel({ card, updatedAt, hasRefetchFailed }: MainCardPanelProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getCardName = useCardName();
  const isOnline = useIsOnline();
  const balanceLabel = useBalanceLabel(updatedAt, hasRefetchFailed || !isOnline);
  const [isPaySheetOpen, setIsPaySheetOpen] = useState(false);
  return (
    <SurfaceCard isPadded={false}>
      <CardFace
        design={card.design}
        name={getCardName(card)}
        isMain
        amountLabel={balanceLabel}
        amount={card.balance}
        isAttached
      >
        <Button
          label={t('home.topUp')}
          icon={isOnline ? 'plus' : 'lock'}
          variant="glass"
          size="pill"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('Topup', { cardId: card.id })}
          className="mt-1"
        />
      </CardFace>
      <HomeBarcode cardId={card.id} onPress={() => setIsPaySheetOpen(true)} />
      <PaySheet isOpen={isPaySheetOpen} onClose={() => setIsPaySheetOpen(false)} />
    </SurfaceCard>
  );
}
