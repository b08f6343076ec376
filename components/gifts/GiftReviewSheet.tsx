import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PaymentMethodGate from '@/components/cards/PaymentMethodGate';
import PaymentMethodPicker from '@/components/cards/PaymentMethodPicker';
import {
  AmountText,
  AppText,
  BottomSheet,
  Button,
  CardThumbnail,
  GradientView,
  ListRow,
  RowGroup,
} from '@/components/shared';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { usePaymentMethodChoice } from '@/hooks/cards/usePaymentMethods';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { GiftRequest } from '@/lib/api/gifts';
import type { GiftDraft } from '@/lib/gifts/giftDraft';

import GiftMessage from './GiftMessage';

interface GiftReviewSheetProps {
  isOpen: boolean;
  draft: GiftDraft;
  isSending: boolean;
  onSend: (request: GiftRequest) => void;
  onClose: () => void;
}

/** The gift as its recipient will see it, with the number to check before any money moves. */
export default function GiftReviewSheet(props: GiftReviewSheetProps) {
  const { isOpen, draft, isSending, onSend, onClose } = props;
  const { recipientName, recipientPhone, design, amount, cardId } = draft;
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { nickname } = useCurrentUser();
  const choice = usePaymentMethodChoice();
  const message = draft.message.trim();
  const paySource = cardId
    ? { cardId }
    : { design, amount, paymentMethodId: choice.paymentMethod?.id };

  const sendButton = (
    <Button
      icon="gift"
      label={t(`gifts.review.${cardId ? 'sendCard' : 'payAndSend'}`, { amount: formatWon(amount) })}
      isLoading={isSending}
      onPress={() => onSend({ recipientPhone, message, ...paySource })}
    />
  );

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={() => !isSending && onClose()}
      title={t('gifts.review.title')}
      footer={
        cardId ? sendButton : <PaymentMethodGate choice={choice}>{sendButton}</PaymentMethodGate>
      }
    >
      <GradientView gradient="feature" className="flex-row items-center gap-3 rounded-panel p-5">
        <View className="flex-1 gap-1.5">
          <AppText variant="bodyStrong" color="white">
            {t('gifts.claim.views.claimable.title', { name: nickname })}
          </AppText>
          <AmountText amount={amount} variant="numeralSm" color="featureLabel" />
        </View>
        <View className="w-[46%]" style={{ transform: [{ rotate: '-4deg' }] }}>
          <CardThumbnail design={design} width="100%" />
        </View>
      </GradientView>
      <GiftMessage message={message} />
      <RowGroup isPlain>
        <ListRow
          icon="smartphone"
          tone="primary"
          title={`${recipientName} ${recipientPhone}`.trim()}
          subtitle={t('gifts.review.phoneHint')}
        />
        {!cardId && <PaymentMethodPicker choice={choice} isPlain />}
      </RowGroup>
    </BottomSheet>
  );
}
