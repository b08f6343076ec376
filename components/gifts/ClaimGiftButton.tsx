import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, RefusalSheet } from '@/components/shared';
import { useClaimGift } from '@/hooks/gifts/useGifts';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { getNumberDetail } from '@/lib/api/errors';
import type { Gift } from '@/lib/api/gifts';
import { playHaptic } from '@/lib/haptics';

export default function ClaimGiftButton({ gift }: { gift: Gift }) {
  const { t } = useTranslation();
  const { formatWon, formatDate } = useFormatters();
  const claim = useClaimGift();
  const remainingAllowance = getNumberDetail(claim.error, 'remainingAllowance');
  const isOverLimit = remainingAllowance !== undefined;

  function claimGift() {
    // The failure is shown from `claim.error`.
    return claim.mutateAsync(gift.claimCode).then(
      () => playHaptic('success'),
      () => {},
    );
  }

  return (
    <>
      {!isOverLimit && <ErrorNotice error={claim.error} />}
      <Button icon="gift" label={t('gifts.claim.accept')} onPress={claimGift} />
      <RefusalSheet
        isOpen={isOverLimit}
        onClose={claim.reset}
        title={t('gifts.claim.limitTitle')}
        message={t('gifts.claim.limitMessage', {
          allowance: formatWon(remainingAllowance ?? 0),
          excess: formatWon(gift.amount - (remainingAllowance ?? 0)),
          date: formatDate(gift.expiresAt),
        })}
      />
    </>
  );
}
