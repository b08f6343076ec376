import { useTranslation } from 'react-i18next';

import { CardThumbnail, IconButton, ListRow, RowGroup } from '@/components/shared';
import type { Counter } from '@/hooks/counter/useCounter';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { ScannedCard } from '@/lib/counter/saleDraft';
import { formatLastFour } from '@/lib/format';

function ScannedCardRow({ scanned, onRemove }: { scanned: ScannedCard; onRemove: () => void }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { card, member, isUnsoldCard } = scanned;
  const title = member
    ? `${member.nickname} · ${member.level}`
    : t(`counter.scanned.${isUnsoldCard ? 'unsold' : 'unregistered'}`);
  const balance = t('counter.scanned.balance', { amount: formatWon(card.balance) });
  return (
    <ListRow
      leading={<CardThumbnail design={card.design} width={64} />}
      title={title}
      subtitle={isUnsoldCard ? formatLastFour(card.last4) : balance}
      trailing={<RemoveButton label={t('counter.scanned.removeCard')} onPress={onRemove} />}
    />
  );
}

function RemoveButton(props: { label: string; onPress: () => void }) {
  return <IconButton icon="x" variant="neutral" size={34} {...props} />;
}

/** The card and the coupon that the server has verified for this sale. */
export default function ScannedRows({ counter: { draft, updateDraft } }: { counter: Counter }) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  const { scannedCard, scannedCoupon } = draft;
  if (!scannedCard && !scannedCoupon) return null;
  return (
    <RowGroup>
      {scannedCard && (
        <ScannedCardRow scanned={scannedCard} onRemove={() => updateDraft({ scannedCard: null })} />
      )}
      {scannedCoupon && (
        <ListRow
          icon="tag"
          tone="reward"
          title={getLocalizedText(scannedCoupon.coupon, 'name')}
          subtitle={t('counter.scanned.couponOwner', { name: scannedCoupon.member?.nickname })}
          trailing={
            <RemoveButton
              label={t('counter.scanned.removeCoupon')}
              onPress={() => updateDraft({ scannedCoupon: null })}
            />
          }
        />
      )}
    </RowGroup>
  );
}
