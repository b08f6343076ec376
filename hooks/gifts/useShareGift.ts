import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Gift } from '@/lib/api/gifts';
import { showToast } from '@/stores/toastStore';

/**
 * Returns the function that opens the share sheet with a gift's link. Android does not report a
 * dismissed sheet, so nothing depends on the outcome: the link can always be shared again.
 */
export function useShareGift(): (gift: Gift) => Promise<void> {
  const { t } = useTranslation();
  const { formatWon, formatDate } = useFormatters();
  const { sharing } = useDeviceServices();
  return async (gift) => {
    const text = t('gifts.share.text', {
      sender: gift.senderNickname,
      amount: formatWon(gift.amount),
      date: formatDate(gift.expiresAt),
    });
    await sharing
      .shareText(`${text}\n${gift.claimUrl}`)
      .catch(() => showToast(t('gifts.share.failed'), 'error'));
  };
}
