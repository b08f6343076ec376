import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CardDesignChooser from '@/components/cards/CardDesignChooser';
import CardPicker from '@/components/cards/CardPicker';
import {
  FieldGroup,
  NetworkStatusBanner,
  Screen,
  ScreenHeader,
  useAppForm,
} from '@/components/shared';
import { useIsOnline } from '@/hooks/app/useConnection';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Card } from '@/lib/api/cards';
import type { GiftRequest } from '@/lib/api/gifts';
import { EMPTY_GIFT_DRAFT } from '@/lib/gifts/giftDraft';

import GiftCardFace from './GiftCardFace';
import GiftFields from './GiftFields';
import GiftRefusalSheet from './GiftRefusalSheet';
import GiftReviewSheet from './GiftReviewSheet';
import GiftSourceChooser from './GiftSourceChooser';

interface GiftComposerProps {
  giftableCards: Card[];
  initialCardId: string | null;
  isSending: boolean;
  error: Error | null;
  onSend: (request: GiftRequest) => void;
  onDismissError: () => void;
}

export default function GiftComposer(props: GiftComposerProps) {
  const { giftableCards, initialCardId, isSending, error, onSend, onDismissError } = props;
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const isOnline = useIsOnline();
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const form = useAppForm({
    defaultValues: { ...EMPTY_GIFT_DRAFT, cardId: initialCardId },
    onSubmit: () => setIsReviewOpen(true),
  });
  const values = useStore(form.store, (state) => state.values);
  const ownCard = giftableCards.find(({ id }) => id === values.cardId);
  const draft = ownCard
    ? { ...values, design: ownCard.design, amount: ownCard.balance }
    : { ...values, cardId: null };
  const selectCard = (cardId: string | null) => form.setFieldValue('cardId', cardId);

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={t('gifts.compose.title')} />}
        footer={
          <form.SubmitButton
            icon="gift"
            label={t('gifts.compose.review', { amount: formatWon(draft.amount) })}
            hasErrorSummary
          />
        }
      >
        {!isOnline && <NetworkStatusBanner />}
        <GiftSourceChooser
          giftableCards={giftableCards}
          cardId={values.cardId}
          onChange={selectCard}
        />
        <View className="w-full max-w-[310px] self-center">
          <GiftCardFace design={draft.design} amount={draft.amount} />
        </View>
        {ownCard ? (
          <FieldGroup hint={t('gifts.compose.ownCardHint')}>
            <CardPicker cards={giftableCards} selectedCard={ownCard} onChange={selectCard} />
          </FieldGroup>
        ) : (
          <CardDesignChooser
            value={values.design}
            onChange={(design) => form.setFieldValue('design', design)}
            isSingleRow
          />
        )}
        <GiftFields form={form} hasAmount={!ownCard} />
      </Screen>
      <GiftReviewSheet
        isOpen={isReviewOpen}
        draft={draft}
        isSending={isSending}
        onSend={onSend}
        onClose={() => setIsReviewOpen(false)}
      />
      <GiftRefusalSheet
        error={error}
        onClose={onDismissError}
        onChangeAmount={(amount) => form.setFieldValue('amount', amount)}
      />
      <form.LeaveGuard />
    </form.AppForm>
  );
}
