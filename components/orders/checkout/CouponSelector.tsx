import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  InlineNotice,
  ListRow,
  OptionPickerSheet,
  SurfaceCard,
} from '@/components/shared';
import { useCartStore } from '@/hooks/catalog/useCartStore';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { OrderQuote } from '@/lib/api/orders';

type CouponOffer = OrderQuote['couponOffers'][number];

function useOfferOptions({ couponOffers, bestCouponId }: OrderQuote) {
  const { t } = useTranslation();
  const { formatWon, formatDate, getLocalizedText } = useFormatters();

  function describeOffer({ coupon, discount }: CouponOffer): string {
    if (discount === 0) return t('orders.coupon.notApplicable');
    const terms = t('orders.coupon.terms', {
      amount: formatWon(discount),
      date: formatDate(coupon.expiresAt),
    });
    return coupon.id === bestCouponId ? `${t('orders.coupon.best')} · ${terms}` : terms;
  }

  return couponOffers.map((offer) => ({
    value: offer.coupon.id,
    label: getLocalizedText(offer.coupon, 'name'),
    description: describeOffer(offer),
    icon: offer.coupon.kind === 'free_drink' ? ('coffee' as const) : ('tag' as const),
    isDisabled: offer.discount === 0,
  }));
}

/** The best coupon is suggested, never applied unasked: the member may be saving it. */
export default function CouponSelector({ quote }: { quote: OrderQuote }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const couponId = useCartStore((cart) => cart.couponId);
  const updateCart = useCartStore((cart) => cart.updateCart);
  const options = useOfferOptions(quote);
  const selectedOption = options.find(({ value }) => value === couponId);
  const bestOffer = quote.couponOffers.find(({ coupon }) => coupon.id === quote.bestCouponId);
  const count = options.length;
  if (count === 0) return null;

  function removeCoupon() {
    updateCart({ couponId: null });
    setIsOpen(false);
  }

  return (
    <SurfaceCard isPadded={false} className="px-4 py-0.5">
      <ListRow
        icon="tag"
        tone="reward"
        title={selectedOption?.label ?? t('orders.coupon.title')}
        subtitle={t(selectedOption ? 'orders.coupon.applied' : 'orders.coupon.owned', { count })}
        trailing={
          quote.discount > 0 && (
            <AppText variant="bodyStrong" color="primary">
              {formatWon(-quote.discount)}
            </AppText>
          )
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {!selectedOption && bestOffer && (
        <InlineNotice
          tone="primary"
          icon="thumbs-up"
          message={t('orders.coupon.suggestion', { amount: formatWon(bestOffer.discount) })}
          action={{
            label: t('orders.coupon.apply'),
            onPress: () => updateCart({ couponId: bestOffer.coupon.id }),
          }}
          className="mb-3.5"
        />
      )}
      <OptionPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('orders.coupon.choose')}
        subtitle={t('orders.coupon.onePerOrder')}
        options={options}
        value={couponId}
        onChange={(id) => updateCart({ couponId: id })}
        footer={
          selectedOption && (
            <Button label={t('orders.fix.removeCoupon')} variant="neutral" onPress={removeCoupon} />
          )
        }
      />
    </SurfaceCard>
  );
}
