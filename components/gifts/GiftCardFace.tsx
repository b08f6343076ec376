import { useTranslation } from 'react-i18next';

import { AmountText, CardFace } from '@/components/shared';
import { useIsNarrowScreen } from '@/hooks/shared/useIsNarrowScreen';
import type { CardDesign } from '@/lib/api/cards';

const SIX_DIGIT_AMOUNT = 100_000;

interface GiftCardFaceProps {
  design: CardDesign;
  /** Omitted for a viewer who may not see it. */
  amount?: number;
}

/** The amount shrinks where it would otherwise run into the drawing. */
export default function GiftCardFace({ design, amount }: GiftCardFaceProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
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
