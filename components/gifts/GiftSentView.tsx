import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  KeyValueRow,
  ResultView,
  Screen,
  ScreenHeader,
  SurfaceCard,
} from '@/components/shared';
import { useShareGift } from '@/hooks/gifts/useShareGift';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Gift } from '@/lib/api/gifts';
import { formatPhoneNumber } from '@/lib/format';

/** iOS cannot present the share sheet until the review sheet's modal has gone. */
const SHARE_DELAY_MS = 600;

interface GiftSentViewProps {
  gift: Gift;
  onOpenList: () => void;
  onClose: () => void;
}

/** Opens the share sheet once by itself. Its button opens it again, as after a dismissal. */
export default function GiftSentView({ gift, onOpenList, onClose }: GiftSentViewProps) {
  const { t } = useTranslation();
  const { formatWon, formatFullDate } = useFormatters();
  const shareGift = useShareGift();
  const shareOnArrival = useEffectEvent(() => void shareGift(gift));

  useEffect(() => {
    const timer = setTimeout(() => shareOnArrival(), SHARE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen
      header={<ScreenHeader isClose onBack={onClose} />}
      footer={
        <>
          <Button icon="send" label={t('gifts.share.action')} onPress={() => shareGift(gift)} />
          <Button variant="neutral" label={t('gifts.sent.openList')} onPress={onOpenList} />
        </>
      }
    >
      <ResultView
        title={t('gifts.sent.title')}
        message={t('gifts.sent.message')}
        cardDesign={gift.design}
      >
        <SurfaceCard>
          <KeyValueRow
            label={t('gifts.compose.recipient')}
            value={formatPhoneNumber(gift.recipientPhone ?? '')}
          />
          <KeyValueRow label={t('gifts.compose.amount')} value={formatWon(gift.amount)} />
          <KeyValueRow label={t('gifts.sent.deadline')} value={formatFullDate(gift.expiresAt)} />
        </SurfaceCard>
      </ResultView>
    </Screen>
  );
}
