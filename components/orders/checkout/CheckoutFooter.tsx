import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PaymentMethodGate from '@/components/cards/PaymentMethodGate';
import { AmountText, AppText, Button, InlineNotice } from '@/components/shared';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { useCartFix } from '@/hooks/orders/useCartFix';
import type { Checkout } from '@/hooks/orders/useCheckout';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { OrderQuote } from '@/lib/api/orders';

interface CheckoutFooterProps {
  checkout: Checkout;
  isPaying: boolean;
  onTopup: () => void;
  /** The button that pays. */
  children: ReactNode;
}

function FooterTotal({ quote, areSharesKnown }: { quote: OrderQuote; areSharesKnown: boolean }) {
  const { t } = useTranslation();
  const isEarning = quote.noEarnReason === null;
  return (
    <View accessible className="flex-row items-center justify-between gap-4">
      <View className="shrink">
        <AppText variant="button">{t('orders.receipt.total')}</AppText>
        {areSharesKnown && (
          <AppText variant="captionStrong" color={isEarning ? 'onRewardSoft' : 'textMuted'}>
            {isEarning
              ? t('orders.earn.summary', { unitCount: quote.rewardUnitCount })
              : t('orders.earn.summaryNone')}
          </AppText>
        )}
      </View>
      <AmountText amount={quote.total} variant="numeralSm" />
    </View>
  );
}

function QuoteRefusal({ quoteQuery: { error, refetch } }: Pick<Checkout, 'quoteQuery'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const fix = useCartFix(error) ?? { label: t('common.retry'), onPress: refetch };
  return (
    <>
      <InlineNotice tone="danger" message={getErrorMessage(error)} />
      <Button {...fix} />
    </>
  );
}

interface ShortfallActionsProps {
  quote: OrderQuote;
  onSplit: () => void;
  onTopup: () => void;
}

function ShortfallActions({ quote: { shortfall, topupAmount }, ...props }: ShortfallActionsProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  return (
    <>
      <InlineNotice
        tone="primary"
        icon="alert-circle"
        message={t('orders.shortfall.notice', { amount: formatWon(shortfall) })}
      />
      <View className="flex-row flex-wrap-reverse gap-2">
        <Button
          label={t('orders.shortfall.split')}
          accessibilityLabel={t('orders.paySource.split')}
          variant={topupAmount ? 'neutral' : 'primary'}
          onPress={props.onSplit}
          className="grow"
        />
        {topupAmount !== null && (
          <Button
            label={t('orders.shortfall.action', { amount: formatWon(topupAmount) })}
            onPress={props.onTopup}
            className="grow"
          />
        )}
      </View>
    </>
  );
}

/** The total, and the member's next step: paying, or fixing what would refuse the payment. */
export default function CheckoutFooter(props: CheckoutFooterProps) {
  const { checkout, isPaying, onTopup, children: payButton } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { request, quote, quoteQuery, paySource } = checkout;

  if (!request) {
    const chooseStore = () => navigation.navigate('OrderSetup', { isChange: true });
    return <Button label={t('orders.checkout.chooseStore')} onPress={chooseStore} />;
  }
  // The order's own live messages can refetch the quote before its answer arrives.
  if (quoteQuery.error && !isPaying) return <QuoteRefusal quoteQuery={quoteQuery} />;

  function renderAction() {
    if (paySource.kind !== 'card') {
      return <PaymentMethodGate choice={paySource.methodChoice}>{payButton}</PaymentMethodGate>;
    }
    if (isPaying || !quote?.shortfall) return payButton;
    const selectSplit = () => paySource.selectKind('split');
    return <ShortfallActions quote={quote} onSplit={selectSplit} onTopup={onTopup} />;
  }

  return (
    <>
      {quote && <FooterTotal quote={quote} areSharesKnown={paySource.areSharesKnown} />}
      {renderAction()}
    </>
  );
}
