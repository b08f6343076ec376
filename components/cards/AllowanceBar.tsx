import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/shared';
import { MAX_TOTAL_BALANCE } from '@/lib/cards/limits';

export default function AllowanceBar({ remainingAllowance }: { remainingAllowance: number }) {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={t('cards.limit.used')}
      value={MAX_TOTAL_BALANCE - remainingAllowance}
      max={MAX_TOTAL_BALANCE}
    />
  );
}
