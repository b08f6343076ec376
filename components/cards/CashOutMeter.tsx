import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, KeyValueRow, ProgressBar, SurfaceCard } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { CardDetail } from '@/lib/api/cards';

export default function CashOutMeter({ card }: { card: CardDetail }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { baseBalance, maxBalance, remainingSpend } = card.cashOutProgress;
  const spentAmount = Math.max(0, baseBalance - card.balance);
  return (
    <SurfaceCard className="gap-3">
      <AppText variant="heading3" role="heading">
        {remainingSpend > 0
          ? t('cards.cashOut.spendMore', { amount: formatWon(remainingSpend) })
          : t('cards.cashOut.eligible', { amount: formatWon(card.balance) })}
      </AppText>
      <ProgressBar
        label={t('cards.cashOut.meterLabel')}
        value={spentAmount}
        max={baseBalance - maxBalance}
        variant={remainingSpend > 0 ? 'primary' : 'success'}
      />
      <View>
        <KeyValueRow label={t('cards.cashOut.baseBalance')} value={formatWon(baseBalance)} />
        <KeyValueRow label={t('cards.cashOut.spent')} value={formatWon(spentAmount)} />
        <KeyValueRow
          label={t('cards.cashOut.maxBalance')}
          value={t('cards.cashOut.atMost', { amount: formatWon(maxBalance) })}
        />
      </View>
    </SurfaceCard>
  );
}
