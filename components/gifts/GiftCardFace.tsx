import { useTranslation } from 'react-i18next';

import { CardFace } from '@/components/shared';
import type { CardDesign } from '@/lib/api/cards';

interface GiftCardFaceProps {
  design: CardDesign;
  /** Omitted for a viewer who may not see it. */
  amount?: number;
}

export default function GiftCardFace({ design, amount }: GiftCardFaceProps) {
  const { t } = useTranslation();
  const greeting = t(`gifts.greetings.${design}`, '');
  return <CardFace design={design} hasWordmark amountLabel={greeting} amount={amount} />;
}
