import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconTile, ListRow, type IconName } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useIsNarrowScreen } from '@/hooks/shared/useIsNarrowScreen';
import type { CardTransaction } from '@/lib/api/cards';
import { getTransactionLabelKey } from '@/lib/cards/transactions';

const ICONS: Record<CardTransaction['type'], IconName> = {
  topup: 'plus',
  autotopup: 'repeat',
  topup_cancel: 'rotate-ccw',
  pay: 'coffee',
  refund: 'corner-up-left',
  gift_in: 'gift',
  gift_out: 'gift',
  transfer_in: 'log-in',
  transfer_out: 'log-out',
  cash_out: 'send',
};

interface CardTransactionRowProps {
  transaction: CardTransaction;
  onPress?: () => void;
}

export default function CardTransactionRow({ transaction, onPress }: CardTransactionRowProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatSignedWon, formatWon } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const { type, amount, balanceAfter, storeName, createdAt } = transaction;
  const label = t(getTransactionLabelKey(transaction));
  const time = formatDateTime(createdAt);
  return (
    <ListRow
      title={storeName ?? label}
      subtitle={storeName ? `${time} · ${label}` : time}
      leading={
        !isNarrowScreen && (
          <IconTile icon={ICONS[type]} tone={amount > 0 ? 'success' : 'neutral'} isRound />
        )
      }
      trailing={
        <View className="items-end">
          <AppText variant="bodyStrong" color={amount > 0 ? 'success' : 'text'}>
            {formatSignedWon(amount)}
          </AppText>
          <AppText variant="bodySmall" color="textMuted">
            {formatWon(balanceAfter)}
          </AppText>
        </View>
      }
      onPress={onPress}
    />
  );
}
