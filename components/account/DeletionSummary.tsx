import { useTranslation } from 'react-i18next';

import { AppText, ListRow, RowGroup } from '@/components/shared';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useFormatters } from '@/hooks/shared/useFormatters';

interface DeletionSummaryProps {
  balance: number;
  couponCount: number;
}

export default function DeletionSummary({ balance, couponCount }: DeletionSummaryProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { tamTotal, stampCount } = useCurrentUser();

  return (
    <>
      <AppText variant="heading2" role="heading">
        {t('account.deletion.heading')}
      </AppText>
      <RowGroup>
        {balance > 0 && (
          <ListRow
            icon="credit-card"
            tone="success"
            title={t('account.deletion.balance', { amount: formatWon(balance) })}
            subtitle={t('account.deletion.balanceHint')}
          />
        )}
        <ListRow
          icon="award"
          tone="reward"
          title={t('account.deletion.rewards')}
          subtitle={t('account.deletion.rewardsHint', { tamTotal, stampCount, couponCount })}
        />
        <ListRow
          icon="user-x"
          tone="secondary"
          title={t('account.deletion.personalData')}
          subtitle={t('account.deletion.personalDataHint')}
        />
      </RowGroup>
    </>
  );
}
