import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountText,
  AppText,
  BottomFade,
  Icon,
  ScaleIn,
  ScalePressable,
} from '@/components/shared';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';
import { useCheckedCart } from '@/hooks/catalog/useCheckedCart';
import { useBottomOffset } from '@/hooks/shared/useBottomPadding';
import { useShadowStyle } from '@/hooks/shared/useColorTokens';
import { useFormatters } from '@/hooks/shared/useFormatters';

export const CART_BAR_HEIGHT = 58;
const FADE_MARGIN = 24;

/** Floats at the bottom of the screen while the cart has lines. */
export default function CartBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWon } = useFormatters();
  const { lines, unitCount, subtotal } = useCheckedCart();
  const bottom = useBottomOffset();
  const shadowStyle = useShadowStyle('floating');
  if (lines.length === 0) return null;
  return (
    <>
      <BottomFade height={bottom + CART_BAR_HEIGHT + FADE_MARGIN} />
      <View className="absolute inset-x-4" style={{ bottom }}>
        <ScalePressable
          aria-label={t('catalog.cart.summary', { count: unitCount, amount: formatWon(subtotal) })}
          onPress={() => navigation.navigate('Checkout', undefined, { pop: true })}
          className="flex-row items-center gap-2.5 rounded-button bg-inverse px-3.5 py-2"
          style={[shadowStyle, { minHeight: CART_BAR_HEIGHT }]}
        >
          <ScaleIn key={unitCount}>
            <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary px-1.5">
              <AppText
                variant="buttonSmall"
                maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
                color="onPrimary"
              >
                {unitCount}
              </AppText>
            </View>
          </ScaleIn>
          <AppText
            variant="button"
            maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
            color="onInverse"
            className="flex-1"
          >
            {t('catalog.cart.view')}
          </AppText>
          <AmountText
            amount={subtotal}
            maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
            color="onInverse"
          />
          <Icon name="chevron-right" size={18} color="onInverse" />
        </ScalePressable>
      </View>
    </>
  );
}
