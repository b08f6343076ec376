import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { AutoTopup, CardDetail } from '@/lib/api/cards';

function FrozenNotice({ card }: { card: CardDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unfreeze: unfreezeRefusal, transfer: transferRefusal } = card.refusals;
  const transferAction = {
    label: t('cards.transfer.title'),
    onPress: () => navigation.navigate('BalanceTransfer', { cardId: card.id }),
  };
  return (
    <InlineNotice
      tone="danger"
      icon="lock"
      message={unfreezeRefusal ? t(`apiErrors.${unfreezeRefusal}`) : t('cards.detail.frozenNotice')}
      action={transferRefusal ? undefined : transferAction}
    />
  );
}

function AutoTopupNotice({ autoTopup }: { autoTopup: AutoTopup }) {
  const { t } = useTranslation();
  const { formatDate, formatWon } = useFormatters();
  const { nextRunDate, threshold, failCount, enabled } = autoTopup;
  const amount = formatWon(autoTopup.amount);
  if (!enabled) return null;
  if (failCount > 0) {
    return (
      <InlineNotice tone="danger" message={t('cards.autoTopup.failures', { count: failCount })} />
    );
  }
  const summary = nextRunDate
    ? t('cards.autoTopup.monthlySummary', { amount, date: formatDate(nextRunDate) })
    : t('cards.autoTopup.thresholdSummary', { amount, threshold: formatWon(threshold ?? 0) });
  return <InlineNotice icon="repeat" message={summary} />;
}

/** What is out of the ordinary about a card: closed, frozen, topping itself up or being cashed out. */
export default function CardNotices({ card }: { card: CardDetail }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { status, autoTopup, pendingCashOutAmount } = card;
  return (
    <>
      {status === 'closed' && <InlineNotice icon="archive" message={t('cards.closed.notice')} />}
      {status === 'frozen' && <FrozenNotice card={card} />}
      {status === 'active' && autoTopup && <AutoTopupNotice autoTopup={autoTopup} />}
      {pendingCashOutAmount > 0 && (
        <InlineNotice
          icon="clock"
          tone="reward"
          message={t('cards.detail.pendingCashOut', { amount: formatWon(pendingCashOutAmount) })}
        />
      )}
    </>
  );
}
