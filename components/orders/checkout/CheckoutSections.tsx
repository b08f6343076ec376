import type { ReactNode } from 'react';

import type { Checkout } from '@/hooks/orders/useCheckout';

import CartCard from './CartCard';
import type { CheckoutSheet } from './checkoutSheet';
import CouponSelector from './CouponSelector';
import EarnPreview from './EarnPreview';
import PaySourceCard from './PaySourceCard';
import QuoteTotals from './QuoteTotals';

interface CheckoutSectionsProps {
  checkout: Checkout;
  onOpenSheet: (sheet: CheckoutSheet) => void;
  /** The form's text fields. */
  children: ReactNode;
}

export default function CheckoutSections({
  checkout,
  onOpenSheet,
  children,
}: CheckoutSectionsProps) {
  const { quote, paySource } = checkout;
  const { areSharesKnown } = paySource;
  return (
    <>
      <CartCard checkout={checkout} />
      {quote && <CouponSelector quote={quote} />}
      <PaySourceCard
        paySource={paySource}
        quote={areSharesKnown ? quote : undefined}
        onOpenSheet={onOpenSheet}
      />
      {quote && areSharesKnown && (
        <EarnPreview quote={quote} onTopup={() => onOpenSheet('topup')} />
      )}
      {children}
      {quote && <QuoteTotals quote={quote} />}
    </>
  );
}
