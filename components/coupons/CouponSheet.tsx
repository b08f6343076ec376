import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import BarcodeDigits from '@/components/pay/BarcodeDigits';
import {
  AmountText,
  AppText,
  Artwork,
  Barcode,
  BottomSheet,
  Button,
  ColorSchemeScope,
  GradientView,
} from '@/components/shared';
import { COUPON_SOURCE_STYLES } from '@/constants/tones';
import { useCartStore } from '@/hooks/catalog/useCartStore';
import { useCouponTerms } from '@/hooks/coupons/useCouponTerms';
import { useMaximumBrightness } from '@/hooks/home/useMaximumBrightness';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useIsShortScreen } from '@/hooks/shared/useIsShortScreen';
import type { Coupon } from '@/lib/api/coupons';
import { showToast } from '@/stores/toastStore';

interface CouponSheetProps {
  coupon: Coupon | undefined;
  onClose: () => void;
}

function CouponFace({ coupon }: { coupon: Coupon }) {
  const { t } = useTranslation();
  const { formatDateTime, getLocalizedText } = useFormatters();
  const artworkSize = useIsShortScreen() ? 72 : 156;
  const terms = useCouponTerms(coupon);
  const { gradient, color } = COUPON_SOURCE_STYLES[coupon.source];
  return (
    <GradientView gradient={gradient} className="items-center rounded-t-card p-4">
      {coupon.kind === 'free_drink' ? (
        <View className="rounded-full bg-white/30">
          <Artwork name="latte" width={artworkSize} />
        </View>
      ) : (
        <AmountText amount={coupon.value} variant="numeralLg" color={color} className="my-2" />
      )}
      <AppText variant="heading2" color={color} className="mt-1 self-stretch text-center">
        {getLocalizedText(coupon, 'name')}
      </AppText>
      <AppText variant="bodySmallStrong" color={color} className="text-center">
        {t('coupons.validUntil', { date: formatDateTime(coupon.expiresAt) })} · {terms}
      </AppText>
    </GradientView>
  );
}

function CouponTicket({ coupon }: { coupon: Coupon }) {
  const { t } = useTranslation();
  useMaximumBrightness();
  return (
    <View className="overflow-hidden">
      <CouponFace coupon={coupon} />
      <View>
        <ColorSchemeScope scheme="light">
          <View className="gap-2 rounded-b-card border border-t-0 border-border bg-surface px-2 pb-3 pt-5">
            <Barcode digits={coupon.barcode} label={t('coupons.barcode')} height={70} />
            <BarcodeDigits digits={coupon.barcode} />
          </View>
        </ColorSchemeScope>
        <View className="absolute -left-3 -top-3 h-6 w-6 rounded-full bg-surface" />
        <View className="absolute -right-3 -top-3 h-6 w-6 rounded-full bg-surface" />
      </View>
    </View>
  );
}

export default function CouponSheet({ coupon, onClose }: CouponSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateCart = useCartStore((cart) => cart.updateCart);
  const hasCartLines = useCartStore((cart) => cart.lines.length > 0);

  function applyToOrder() {
    updateCart({ couponId: coupon?.id ?? null });
    onClose();
    if (hasCartLines) return navigation.navigate('Checkout');
    showToast(t('coupons.applied'));
    navigation.navigate('MemberTabs', { screen: 'Order' }, { pop: true });
  }

  return (
    <BottomSheet
      isOpen={coupon !== undefined}
      onClose={onClose}
      title={coupon ? t(`coupons.sheetTitle.${coupon.source}`) : ''}
      subtitle={t('coupons.showInStore')}
      footer={<Button label={t('coupons.useInOrder')} onPress={applyToOrder} />}
    >
      {coupon && <CouponTicket coupon={coupon} />}
    </BottomSheet>
  );
}
