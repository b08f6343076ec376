import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Avatar, Button, InlineNotice, ListRow } from '@/components/shared';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Gift, GiftPreview } from '@/lib/api/gifts';
import { formatPhoneNumber } from '@/lib/format';
import { type ClaimView, getClaimView } from '@/lib/gifts/giftState';

import CancelGiftDialog from './CancelGiftDialog';
import ClaimGiftButton from './ClaimGiftButton';
import GiftCreditRow from './GiftCreditRow';
import GiftHeroLayout from './GiftHeroLayout';
import GiftMessage from './GiftMessage';
import GiftStateTag from './GiftStateTag';
import SenderActions from './SenderActions';

const FESTIVE_VIEWS: ClaimView[] = ['claimable', 'received', 'awaited', 'phoneMissing'];

function GiftDetails({ gift }: { gift: Gift }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      <ListRow
        leading={<Avatar name={gift.senderNickname} />}
        title={gift.senderNickname}
        subtitle={t('gifts.claim.sentOn', { date: formatDate(gift.createdAt) })}
        trailing={<GiftStateTag gift={gift} />}
      />
      <GiftMessage message={gift.message} />
    </>
  );
}

interface ClaimActionsProps {
  view: ClaimView;
  gift: Gift | null;
  onCancel: (gift: Gift) => void;
}

function ClaimActions({ view, gift, onCancel }: ClaimActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPhoneForm = () => navigation.navigate('ChangeIdentifier', { kind: 'phone' });

  if (gift && view === 'claimable') return <ClaimGiftButton gift={gift} />;
  if (gift && view === 'awaited')
    return <SenderActions gift={gift} size="large" onCancel={onCancel} />;
  if (gift && view === 'received') {
    const openCard = () => navigation.navigate('CardDetail', { cardId: gift.cardId });
    return <Button icon="credit-card" label={t('gifts.claim.openCard')} onPress={openCard} />;
  }
  if (view === 'phoneMissing')
    return <Button label={t('gifts.claim.addPhone')} onPress={openPhoneForm} />;
  if (view === 'wrongRecipient')
    return <Button variant="soft" label={t('gifts.claim.changePhone')} onPress={openPhoneForm} />;
  return (
    <Button variant="neutral" label={t('common.confirm')} onPress={() => navigation.goBack()} />
  );
}

export default function GiftClaimView({ preview }: { preview: GiftPreview }) {
  const { t } = useTranslation();
  const { phone } = useCurrentUser();
  const [giftToCancel, setGiftToCancel] = useState<Gift | null>(null);
  const { gift } = preview;
  const view = getClaimView(preview, phone !== null);
  const hint = t(`gifts.claim.views.${view}.hint`, {
    last4: preview.recipientPhoneLast4,
    phone: formatPhoneNumber(gift?.recipientPhone ?? ''),
  });
  const footer = (
    <>
      <ClaimActions view={view} gift={gift} onCancel={setGiftToCancel} />
      {gift && (
        <AppText variant="caption" color="textMuted" className="text-center">
          {hint}
        </AppText>
      )}
    </>
  );

  return (
    <>
      <GiftHeroLayout
        title={t(`gifts.claim.views.${view}.title`, { name: gift?.senderNickname })}
        design={preview.design}
        amount={gift?.amount}
        isFestive={FESTIVE_VIEWS.includes(view)}
        footer={footer}
      >
        {gift ? <GiftDetails gift={gift} /> : <InlineNotice message={hint} className="mt-2" />}
        {gift && view === 'received' && <GiftCreditRow amount={gift.amount} />}
      </GiftHeroLayout>
      <CancelGiftDialog gift={giftToCancel} onClose={() => setGiftToCancel(null)} />
    </>
  );
}
