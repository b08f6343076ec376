import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, AppText, SurfaceCard } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { MAX_TOPUP_AMOUNT, MAX_TOTAL_BALANCE } from '@/lib/cards/limits';

import AllowanceBar from './AllowanceBar';

interface AllowanceMeterProps {
  remainingAllowance: number;
  /** The amount about to be paid. */
  amount: number;
}

export default function AllowanceMeter({ remainingAllowance, amount }: AllowanceMeterProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  return (
    <SurfaceCard className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <AppText variant="bodyStrong" className="flex-1">
          {t('cards.limit.meterTitle')}
        </AppText>
        <AmountText
          amount={remainingAllowance}
          color={amount > remainingAllowance ? 'danger' : 'text'}
        />
      </View>
      <AllowanceBar remainingAllowance={remainingAllowance} />
      <AppText variant="caption" color="textMuted">
        {t('cards.limit.rule', {
          maxAmount: formatWon(MAX_TOPUP_AMOUNT),
          maxBalance: formatWon(MAX_TOTAL_BALANCE),
        })}
      </AppText>
    </SurfaceCard>
  );
}
