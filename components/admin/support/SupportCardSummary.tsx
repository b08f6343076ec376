import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountText,
  AppText,
  CardThumbnail,
  Divider,
  KeyValueRow,
  RowGroup,
  SurfaceCard,
} from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { SupportCardDetail } from '@/lib/api/admin';
import { formatCardNumber } from '@/lib/format';

import CardStatusTag from './CardStatusTag';
import MemberRow from './MemberRow';

export default function SupportCardSummary({ detail }: { detail: SupportCardDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFullDate } = useFormatters();
  const { card, owner, batchName } = detail;
  return (
    <>
      <SurfaceCard>
        <View className="flex-row items-center gap-4">
          <CardThumbnail design={card.design} width={104} isFrozen={card.status === 'frozen'} />
          <View className="flex-1 gap-0.5">
            <AppText variant="bodySmall" color="textMuted">
              {t(`cards.kindNames.${card.kind}`)}
            </AppText>
            <AmountText amount={card.balance} variant="numeralSm" />
            <CardStatusTag card={card} />
          </View>
        </View>
        <Divider className="mb-2 mt-4" />
        <KeyValueRow label={t('admin.card.number')} value={formatCardNumber(card.number)} />
        {batchName ? <KeyValueRow label={t('admin.card.batch')} value={batchName} /> : null}
        {card.soldAt && (
          <KeyValueRow label={t('admin.card.soldAt')} value={formatFullDate(card.soldAt)} />
        )}
      </SurfaceCard>
      {owner && (
        <RowGroup>
          <MemberRow
            user={owner}
            onPress={() => navigation.navigate('AdminMemberDetail', { userId: owner.id })}
          />
        </RowGroup>
      )}
    </>
  );
}
