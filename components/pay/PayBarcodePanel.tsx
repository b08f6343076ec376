import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Barcode,
  ColorSchemeScope,
  CountdownRing,
  Divider,
  IconButton,
  NumeralText,
} from '@/components/shared';
import { usePaymentBarcode } from '@/hooks/home/usePaymentBarcode';

import BarcodeDigits from './BarcodeDigits';
import BarcodePlaceholder from './BarcodePlaceholder';

interface PayBarcodePanelProps {
  cardId: string;
  isCompact: boolean;
}

export default function PayBarcodePanel({ cardId, isCompact }: PayBarcodePanelProps) {
  const { t } = useTranslation();
  const state = usePaymentBarcode(cardId, true);
  const { barcode } = state;
  const heightClassName = isCompact ? 'min-h-[184px]' : 'min-h-[228px]';

  return (
    <ColorSchemeScope scheme="light">
      <View
        className={`justify-center rounded-card border border-border bg-surface ${heightClassName}`}
      >
        {barcode ? (
          <>
            <View className="grow justify-center gap-2 px-1 py-3">
              <Barcode
                digits={barcode.digits}
                label={t('home.barcode.label')}
                height={isCompact ? 64 : 96}
              />
              <BarcodeDigits digits={barcode.cardNumber} />
            </View>
            <Divider />
            <View className="flex-row items-center gap-3 px-4 py-2.5">
              <CountdownRing deadline={barcode.expiresAt} totalSeconds={barcode.lifetimeSeconds} />
              <View className="flex-1">
                <AppText variant="caption" color="textMuted">
                  {t('home.pay.oneTimeCode')}
                </AppText>
                <NumeralText
                  variant="numeralSm"
                  value={barcode.oneTimeCode.replace(/^\d{3}/, '$& ')}
                />
              </View>
              <IconButton
                icon="refresh-cw"
                variant="neutral"
                label={t('home.pay.renew')}
                onPress={state.renewBarcode}
              />
            </View>
          </>
        ) : (
          <View className="px-4">
            <BarcodePlaceholder state={state} skeletonClassName="h-24" />
          </View>
        )}
      </View>
    </ColorSchemeScope>
  );
}
