import { useTranslation } from 'react-i18next';

import CardSkeleton from '@/components/cards/CardSkeleton';
import GiftComposer from '@/components/gifts/GiftComposer';
import GiftSentView from '@/components/gifts/GiftSentView';
import { QueryScreen } from '@/components/shared';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { useCards } from '@/hooks/cards/useCards';
import { useSendGift } from '@/hooks/gifts/useGifts';
import { usePreventBack } from '@/hooks/shared/usePreventBack';
import { getStringDetail } from '@/lib/api/errors';
import { showToast } from '@/stores/toastStore';
import type { RootScreenProps } from '@/types/navigation';

export default function GiftComposeScreen({ route, navigation }: RootScreenProps<'GiftCompose'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const cardsQuery = useCards();
  const sending = useSendGift();
  const cardId = route.params?.cardId ?? null;
  const openSentGifts = () => navigation.popTo('GiftList', { tab: 'sent' });

  // The screen of a gifted card is not returned to, because that card is now closed.
  const closeScreen = () => (cardId ? navigation.popToTop() : navigation.goBack());
  usePreventBack(sending.isSuccess && cardId !== null, closeScreen);

  /** An earlier attempt that got no answer may have sent the gift; its link is in the list. */
  function handleError(error: Error) {
    if (getStringDetail(error, 'operation') !== 'sendGift') return;
    showToast(getErrorMessage(error), 'info');
    openSentGifts();
  }

  if (sending.data) {
    return <GiftSentView gift={sending.data} onOpenList={openSentGifts} onClose={closeScreen} />;
  }
  return (
    <QueryScreen title={t('gifts.compose.title')} query={cardsQuery} skeleton={<CardSkeleton />}>
      {({ items }) => (
        <GiftComposer
          giftableCards={items.filter((card) => card.isGiftable)}
          initialCardId={cardId}
          isSending={sending.isPending}
          error={sending.error}
          onSend={(request) => sending.mutate(request, { onError: handleError })}
          onDismissError={sending.reset}
        />
      )}
    </QueryScreen>
  );
}
