import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared';
import type { TopupEntry } from '@/hooks/counter/useTopupEntry';
import { useFormatters } from '@/hooks/shared/useFormatters';

interface TopupButtonProps {
  entry: TopupEntry;
  isLoading: boolean;
}

export default function TopupButton({ entry, isLoading }: TopupButtonProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { kind, scannedCard, amount, submitTopup } = entry;
  const label = scannedCard
    ? t(`counter.topup.submit.${kind}`, { amount: formatWon(amount) })
    : t('counter.sale.needsScan');
  return (
    <Button label={label} isDisabled={!scannedCard} isLoading={isLoading} onPress={submitTopup} />
  );
}
