import { CardFace } from '@/components/shared';
import { useCardName } from '@/hooks/cards/useCardName';
import type { CardDesign } from '@/lib/api/cards';

interface GiftCardFaceProps {
  design: CardDesign;
  /** Omitted for a viewer who may not see it. */
  amount?: number;
}

export default function GiftCardFace({ design, amount }: GiftCardFaceProps) {
  const getCardName = useCardName();
  return (
    <CardFace design={design} hasWordmark amountLabel={getCardName({ design })} amount={amount} />
  );
}
