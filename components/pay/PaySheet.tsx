import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomSheet, EmptyStateView, QueryView, Skeleton } from '@/components/shared';
import { useChangeListener } from '@/hooks/app/useChangeListener';
import { useCards } from '@/hooks/cards/useCards';
import { useHome } from '@/hooks/home/useHome';

import PayCards from './PayCards';

interface PaySheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Until the card list has loaded, Home's main card stands in for it, so paying never waits. */
function usePayableCards() {
  const cardsQuery = useCards();
  const homeQuery = useHome();
  const mainCard = homeQuery.data?.mainCard;
  const activeCards = cardsQuery.data?.items.filter((card) => card.status === 'active');
  return {
    data: activeCards ?? (mainCard ? [mainCard] : undefined),
    error: cardsQuery.error,
    refetch: cardsQuery.refetch,
    updatedAt: (activeCards ? cardsQuery : homeQuery).dataUpdatedAt,
  };
}

function PaySheetContent({ onClose }: Pick<PaySheetProps, 'onClose'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePayableCards();
  // The receipt's own sheet takes this one's place.
  useChangeListener('receipt', onClose);

  function openScreen(name: 'BuyCard' | 'RegisterCard') {
    onClose();
    navigation.navigate(name);
  }

  return (
    <QueryView
      query={query}
      isStaleNoticeHidden
      skeleton={<Skeleton className="h-80 rounded-card" />}
      empty={
        <EmptyStateView
          artwork="noCards"
          title={t('home.noCard.title')}
          message={t('home.noCard.message')}
          action={{ label: t('home.noCard.buy'), onPress: () => openScreen('BuyCard') }}
          secondaryAction={{
            label: t('home.noCard.register'),
            onPress: () => openScreen('RegisterCard'),
          }}
        />
      }
    >
      {(cards) => <PayCards cards={cards} updatedAt={query.updatedAt} onClose={onClose} />}
    </QueryView>
  );
}

export default function PaySheet({ isOpen, onClose }: PaySheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('home.pay.title')}
      subtitle={t('home.pay.subtitle')}
    >
      <PaySheetContent onClose={onClose} />
    </BottomSheet>
  );
}
