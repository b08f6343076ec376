import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListRow, RowGroup } from '@/components/shared';
import type { PaymentMethodChoice } from '@/hooks/cards/usePaymentMethods';
import { formatLastFour } from '@/lib/format';

import PaymentMethodOptions from './PaymentMethodOptions';

interface PaymentMethodPickerProps {
  choice: PaymentMethodChoice;
  /** Omits the card, for a row that is already on a surface. */
  isPlain?: boolean;
}

/** One row with the chosen payment method, which opens a sheet with the others. */
export default function PaymentMethodPicker({ choice, isPlain }: PaymentMethodPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { paymentMethod } = choice;

  return (
    <>
      <RowGroup isPlain={isPlain}>
        {paymentMethod ? (
          <ListRow
            icon="credit-card"
            tone="secondary"
            title={paymentMethod.label}
            subtitle={formatLastFour(paymentMethod.last4)}
            onPress={() => setIsOpen(true)}
          />
        ) : (
          <PaymentMethodOptions choice={choice} />
        )}
      </RowGroup>
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('cards.paymentMethods.title')}
      >
        <PaymentMethodOptions choice={choice} onSelect={() => setIsOpen(false)} />
      </BottomSheet>
    </>
  );
}
