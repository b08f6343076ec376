import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import CardBalanceRow from '@/components/cards/CardBalanceRow';
import { AppText, Icon, ListRow, RowGroup, SwitchRow } from '@/components/shared';
import type { PaySource } from '@/hooks/orders/usePaySource';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { OrderQuote } from '@/lib/api/orders';
import { formatLastFour } from '@/lib/format';

import type { CheckoutSheet } from './checkoutSheet';

interface PaySourceCardProps {
  paySource: PaySource;
  quote: OrderQuote | undefined;
  onOpenSheet: (sheet: CheckoutSheet) => void;
}

function ShareAmount({ amount }: { amount: number | undefined }) {
  const { formatWon } = useFormatters();
  return (
    <>
      {amount !== undefined && <AppText variant="bodyStrong">{formatWon(amount)}</AppText>}
      <Icon name="chevron-right" size={18} color="textMuted" />
    </>
  );
}

function PaymentMethodRow({ paySource, quote, onOpenSheet }: PaySourceCardProps) {
  const { t } = useTranslation();
  const { paymentMethod } = paySource.methodChoice;
  return (
    <ListRow
      icon="credit-card"
      tone="secondary"
      title={paymentMethod?.label ?? t('orders.paySource.chooseMethod')}
      subtitle={paymentMethod && formatLastFour(paymentMethod.last4)}
      trailing={<ShareAmount amount={paymentMethod && quote?.externalAmount} />}
      onPress={() => onOpenSheet('paymentMethod')}
    />
  );
}

/** Shown while a payment method pays alone: the way to a card, or why there is none. */
function CardOfferRow({ paySource }: Pick<PaySourceCardProps, 'paySource'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!paySource.isCardAccepted) {
    return (
      <ListRow icon="slash" title={t('apiErrors.STORE_CARD_EXCLUDED')} titleColor="textMuted" />
    );
  }
  const { hasAvailableCard, selectKind } = paySource;
  return (
    <ListRow
      icon="award"
      tone="reward"
      title={t(hasAvailableCard ? 'orders.paySource.useCard' : 'orders.paySource.buyCard')}
      onPress={() => (hasAvailableCard ? selectKind('card') : navigation.navigate('BuyCard'))}
    />
  );
}

export default function PaySourceCard(props: PaySourceCardProps) {
  const { t } = useTranslation();
  const { paySource, quote, onOpenSheet } = props;
  const { card, kind } = paySource;
  const isSplit = kind === 'split';

  function changeSplit(isOn: boolean) {
    paySource.selectKind(isOn ? 'split' : 'card');
    // A card that covers the total leaves nothing to split until the member names its share.
    if (isOn && quote?.shortfall === 0) onOpenSheet('cardAmount');
  }

  return (
    <RowGroup>
      {card && (
        <CardBalanceRow
          card={card}
          thumbnailWidth={40}
          trailing={<ShareAmount amount={quote?.cardAmount} />}
          onPress={() => onOpenSheet('card')}
        />
      )}
      {card && (
        <SwitchRow
          icon="pie-chart"
          title={t('orders.paySource.split')}
          subtitle={t('orders.paySource.splitHint')}
          isOn={isSplit}
          onChange={changeSplit}
        />
      )}
      {kind !== 'card' && <PaymentMethodRow {...props} />}
      {isSplit && quote && (
        <ListRow
          icon="sliders"
          title={t('orders.paySource.changeShare')}
          onPress={() => onOpenSheet('cardAmount')}
        />
      )}
      {kind === 'method' && <CardOfferRow paySource={paySource} />}
    </RowGroup>
  );
}
