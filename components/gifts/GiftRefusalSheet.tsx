import { useTranslation } from 'react-i18next';

import PaymentRefusalSheet from '@/components/cards/PaymentRefusalSheet';
import { RefusalSheet } from '@/components/shared';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { hasErrorCode } from '@/lib/api/errors';
import { MIN_NEW_CARD_AMOUNT } from '@/lib/cards/limits';

interface GiftRefusalSheetProps {
  error: Error | null;
  onClose: () => void;
  onChangeAmount: (amount: number) => void;
}

export default function GiftRefusalSheet({ error, ...handlers }: GiftRefusalSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOverDailyLimit = hasErrorCode(error, 'DAILY_GIFT_LIMIT_EXCEEDED');
  return (
    <>
      <RefusalSheet
        isOpen={isOverDailyLimit}
        onClose={handlers.onClose}
        title={t('gifts.review.dailyLimitTitle')}
        message={getErrorMessage(error)}
      />
      <PaymentRefusalSheet
        {...handlers}
        error={isOverDailyLimit ? null : error}
        minAmount={MIN_NEW_CARD_AMOUNT}
      />
    </>
  );
}
