import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AddCardSheet from '@/components/cards/AddCardSheet';
import AddCardTiles from '@/components/cards/AddCardTiles';
import CardSkeleton from '@/components/cards/CardSkeleton';
import CardWallet from '@/components/cards/CardWallet';
import {
  EmptyStateView,
  IconButton,
  QueryView,
  Screen,
  TabHeader,
  TextButton,
} from '@/components/shared';
import { useCards, useClosedCards } from '@/hooks/cards/useCards';

function NoCardsView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyStateView
      artwork="noCards"
      title={t('cards.list.emptyTitle')}
      message={t('cards.list.emptyMessage')}
      action={{ label: t('cards.buy.title'), onPress: () => navigation.navigate('BuyCard') }}
      secondaryAction={{
        label: t('cards.register.title'),
        onPress: () => navigation.navigate('RegisterCard'),
      }}
    />
  );
}

export default function CardListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardsQuery = useCards();
  const hasClosedCards = Boolean(useClosedCards().data?.length);
  const [isAdding, setIsAdding] = useState(false);
  const headerActions = (
    <>
      <IconButton
        icon="gift"
        label={t('cards.list.gifts')}
        onPress={() => navigation.navigate('GiftList')}
      />
      <IconButton icon="plus" label={t('cards.list.add')} onPress={() => setIsAdding(true)} />
    </>
  );
  return (
    <Screen
      header={<TabHeader title={t('cards.list.title')} actions={headerActions} />}
      onRefresh={cardsQuery.refetch}
    >
      <QueryView
        query={cardsQuery}
        skeleton={<CardSkeleton />}
        isEmpty={({ items }) => items.length === 0}
        empty={<NoCardsView />}
      >
        {({ items }) => (
          <>
            <CardWallet cards={items} />
            <AddCardTiles />
          </>
        )}
      </QueryView>
      {cardsQuery.data && hasClosedCards && (
        <TextButton
          label={t('cards.closed.title')}
          color="textMuted"
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('ClosedCards')}
        />
      )}
      <AddCardSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}
