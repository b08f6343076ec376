import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { StoreState } from '@/lib/catalog/types';

interface StoreClosedNoticeProps {
  state: StoreState | undefined;
  onChangeStore?: () => void;
}

/** Draws nothing while the store takes orders. */
export default function StoreClosedNotice({ state, onChangeStore }: StoreClosedNoticeProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (!state || state.isTakingOrders) return null;
  const message = state.pausedUntil
    ? t('catalog.store.paused', { time: formatTime(state.pausedUntil) })
    : t('catalog.store.closed');
  const action = onChangeStore && { label: t('catalog.store.change'), onPress: onChangeStore };
  return <InlineNotice tone="reward" icon="clock" message={message} action={action} />;
}
