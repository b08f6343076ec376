import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/shared';
import type { SupportCard } from '@/lib/api/admin';

const TONES = {
  active: 'success',
  frozen: 'danger',
  frozenByOperator: 'danger',
  unsold: 'neutral',
  unregistered: 'secondary',
  gifted_pending: 'reward',
  closed: 'neutral',
} as const;

function getCardState({ status, isFrozenByOperator, soldAt }: SupportCard): keyof typeof TONES {
  if (status === 'frozen' && isFrozenByOperator) return 'frozenByOperator';
  return status === 'unregistered' && soldAt === null ? 'unsold' : status;
}

export default function CardStatusTag({ card }: { card: SupportCard }) {
  const { t } = useTranslation();
  const state = getCardState(card);
  return <Tag label={t(`admin.card.states.${state}`)} tone={TONES[state]} />;
}
