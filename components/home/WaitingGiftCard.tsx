import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CardThumbnail, ListRow, RowGroup } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { HomeOverview } from '@/lib/api/home';

export default function WaitingGiftCard({ gifts }: { gifts: HomeOverview['waitingGifts'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWon, formatDate } = useFormatters();
  if (gifts.length === 0) return null;
  return (
    <RowGroup>
      {gifts.map((gift) => (
        <ListRow
          key={gift.id}
          leading={<CardThumbnail design={gift.design} width={64} />}
          title={t('home.gift.title', { nickname: gift.senderNickname })}
          subtitle={t('home.gift.terms', {
            amount: formatWon(gift.amount),
            date: formatDate(gift.expiresAt),
          })}
          onPress={() => navigation.navigate('GiftClaim', { claimCode: gift.claimCode })}
        />
      ))}
    </RowGroup>
  );
}
