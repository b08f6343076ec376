import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import BarcodePlaceholder from '@/components/pay/BarcodePlaceholder';
import {
  AppText,
  Barcode,
  ColorSchemeScope,
  CountdownRing,
  ScalePressable,
  TextSpan,
} from '@/components/shared';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';
import { usePaymentBarcode } from '@/hooks/home/usePaymentBarcode';
import { useIsScreenVisible } from '@/hooks/shared/useOverlayQueue';
import { formatCardNumber } from '@/lib/format';

interface HomeBarcodeProps {
  cardId: string;
  onPress: () => void;
}

export default function HomeBarcode({ cardId, onPress }: HomeBarcodeProps) {
  const { t } = useTranslation();
  const state = usePaymentBarcode(cardId, useIsScreenVisible());
  const { barcode } = state;

  if (!barcode) {
    return (
      <View className="min-h-[84px] justify-center px-4">
        <BarcodePlaceholder state={state} skeletonClassName="h-10" />
      </View>
    );
  }
  return (
    <ColorSchemeScope scheme="light">
      <View className="min-h-[84px] flex-row items-center gap-1 rounded-b-card bg-surface py-2.5 pl-2 pr-4">
        <ScalePressable
          aria-label={t('home.barcode.enlarge')}
          haptic="light"
          onPress={onPress}
          className="flex-1 gap-1.5"
        >
          <Barcode digits={barcode.digits} label={t('home.barcode.label')} height={40} />
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
            className="text-center"
          >
            {formatCardNumber(barcode.cardNumber)} ·{' '}
            <TextSpan isBold color="text">
              {barcode.oneTimeCode}
            </TextSpan>
          </AppText>
        </ScalePressable>
        <CountdownRing deadline={barcode.expiresAt} totalSeconds={barcode.lifetimeSeconds} />
      </View>
    </ColorSchemeScope>
  );
}
