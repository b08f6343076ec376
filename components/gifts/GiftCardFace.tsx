import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AmountText, CardFace } from '@/components/shared';
import type { CardDesign } from '@/lib/api/cards';

const NARROW_SCREEN_WIDTH = 360;
const SIX_DIGIT_AMOUNT = 100_000;

interface GiftCardFaceProps {
  design: CardDesign;
  /** Omitted for a viewer who may not see it. */
  amount?: number;
}

/** The amount shrinks where it would otherwise run into the drawing. */
export default function GiftCardFace({ design, amount }: GiftCardFaceProps) {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return (
    <CardFace design={design} hasWordmark amountLabel={t(`gifts.greetings.${design}`, '')}>
      {amount !== undefined && (
        <AmountText
          amount={amount}
          variant={isNarrow || amount >= SIX_DIGIT_AMOUNT ? 'numeralSm' : 'numeralMd'}
          color="white"
          isAnimated
        />
      )}
    </CardFace>
  );
}
