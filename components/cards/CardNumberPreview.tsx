import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CardFace } from '@/components/shared';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';
import { CARD_NUMBER_LENGTH } from '@/lib/cards/cardNumbers';
import { extractDigits } from '@/lib/format';

/** A card that shows the digits as they are typed. The field below is what a screen reader reads. */
export default function CardNumberPreview({ number }: { number: string }) {
  const { t } = useTranslation();
  const digits = extractDigits(number).padEnd(CARD_NUMBER_LENGTH, '•');
  const formatLine = (start: number) =>
    `${digits.slice(start, start + 4)} ${digits.slice(start + 4, start + 8)}`;
  return (
    <View aria-hidden>
      <CardFace design="mountains" hasWordmark amountLabel={t('cards.register.faceLabel')}>
        <AppText
          variant="heading2"
          color="white"
          maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
          style={{ letterSpacing: 1.6 }}
        >
          {`${formatLine(0)}\n${formatLine(8)}`}
        </AppText>
      </CardFace>
    </View>
  );
}
