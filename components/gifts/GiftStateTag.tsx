import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Gift } from '@/lib/api/gifts';
import { getGiftState, type GiftState } from '@/lib/gifts/giftState';

const TAG_PROPS: Record<GiftState, Pick<ComponentProps<typeof Tag>, 'tone' | 'icon'>> = {
  waiting: { tone: 'reward', icon: 'clock' },
  claimed: { tone: 'success', icon: 'check' },
  cancelled: { tone: 'neutral' },
  expired: { tone: 'neutral' },
  refunded: { tone: 'neutral' },
};

export default function GiftStateTag({ gift }: { gift: Gift }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const state = getGiftState(gift);
  const label = t(`gifts.state.${state}`, { date: formatDate(gift.expiresAt) });
  return <Tag label={label} {...TAG_PROPS[state]} />;
}
