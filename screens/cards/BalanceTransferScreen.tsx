import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CardBalanceRow from '@/components/cards/CardBalanceRow';
import {
  AppText,
  Button,
  CardThumbnail,
  ErrorNotice,
  FieldGroup,
  InlineNotice,
  QueryScreen,
  RadioRow,
  RowGroup,
  Screen,
  ScreenHeader,
  StaleDataNotice,
} from '@/components/shared';
import { usePreventBackWhilePaying } from '@/hooks/app/useMoneyMutation';
import { useTransferBalance } from '@/hooks/cards/useCardMutations';
import { useCardCaption, useCardName } from '@/hooks/cards/useCardName';
import { useCard, useCards } from '@/hooks/cards/useCards';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Card } from '@/lib/api/cards';
import { showToast } from '@/stores/toastStore';
import type { RootScreenProps } from '@/types/navigation';

interface TargetOptionsProps {
  sourceCard: Card;
  /** Null is a new mobile card. */
  value: string | null;
  onChange: (targetCardId: string | null) => void;
}

function TargetOptions({ sourceCard, value, onChange }: TargetOptionsProps) {
  const { t } = useTranslation();
  const getCardCaption = useCardCaption();
  const getCardName = useCardName();
  const { data: cardList, error, refetch } = useCards();
  const activeCards = cardList?.items.filter((card) => card.status === 'active') ?? [];
  return (
    <>
      <StaleDataNotice error={error} onRetry={refetch} />
      <FieldGroup label={t('cards.transfer.targetLabel')}>
        <View role="radiogroup" aria-label={t('cards.transfer.targetLabel')}>
          <RowGroup>
            <RadioRow
              title={t('cards.transfer.newCard')}
              subtitle={t('cards.transfer.newCardHint')}
              leading={<CardThumbnail design={sourceCard.design} width={56} />}
              isSelected={value === null}
              onSelect={() => onChange(null)}
            />
            {activeCards.map((card) => (
              <RadioRow
                key={card.id}
                title={getCardName(card)}
                subtitle={getCardCaption(card)}
                leading={<CardThumbnail design={card.design} width={56} />}
                isSelected={value === card.id}
                onSelect={() => onChange(card.id)}
              />
            ))}
          </RowGroup>
        </View>
      </FieldGroup>
    </>
  );
}

export default function BalanceTransferScreen({
  route,
  navigation,
}: RootScreenProps<'BalanceTransfer'>) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const cardQuery = useCard(route.params.cardId);
  const transfer = useTransferBalance(route.params.cardId);
  const [targetCardId, setTargetCardId] = useState<string | null>(null);
  const title = t('cards.transfer.title');
  usePreventBackWhilePaying();

  function showTargetCard(targetCard: Card) {
    showToast(t('cards.transfer.done'));
    navigation.popTo('CardDetail', { cardId: targetCard.id });
  }

  return (
    <QueryScreen title={title} query={cardQuery}>
      {(card) => (
        <Screen
          header={<ScreenHeader title={title} />}
          footer={
            <>
              <ErrorNotice error={transfer.error} />
              <Button
                label={t('cards.transfer.submit', { amount: formatWon(card.balance) })}
                isLoading={transfer.isPending}
                onPress={() => transfer.mutate(targetCardId, { onSuccess: showTargetCard })}
              />
            </>
          }
        >
          <RowGroup>
            <CardBalanceRow card={card} />
          </RowGroup>
          <AppText variant="heading1" role="heading" className="my-2">
            {t('cards.transfer.question', { amount: formatWon(card.balance) })}
          </AppText>
          <TargetOptions sourceCard={card} value={targetCardId} onChange={setTargetCardId} />
          <InlineNotice message={t('cards.transfer.notice')} />
        </Screen>
      )}
    </QueryScreen>
  );
}
