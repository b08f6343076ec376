import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RefusalSheet } from '@/components/shared';
import type { Counter } from '@/hooks/counter/useCounter';
import { useCounterRefusal } from '@/hooks/counter/useCounterRefusal';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { getNumberDetail, hasErrorCode, isConnectionError } from '@/lib/api/errors';
import { getLargestAllowedAmount } from '@/lib/cards/limits';
import { getMinTopupAmount } from '@/lib/counter/saleDraft';

/** The button that resolves the refusal, where one can. */
function useRefusalAction({ refusal, draft, updateDraft, closeRefusal }: Counter) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const navigation = useNavigation();
  const allowedAmount = getLargestAllowedAmount(
    getNumberDetail(refusal, 'remainingAllowance') ?? 0,
  );

  function openReceipts() {
    closeRefusal();
    navigation.navigate('StoreReceipts');
  }

  function applyAllowedAmount() {
    closeRefusal();
    updateDraft({ topupAmount: allowedAmount });
  }

  if (hasErrorCode(refusal, 'PAYMENT_UNCONFIRMED', 'PREVIOUS_REQUEST_SUCCEEDED'))
    return { label: t('counter.history.title'), onPress: openReceipts };
  if (allowedAmount >= getMinTopupAmount(draft)) {
    const label = t('counter.refusal.changeAmount', { amount: formatWon(allowedAmount) });
    return { label, onPress: applyAllowedAmount };
  }
}

export default function CounterRefusalSheet({ counter }: { counter: Counter }) {
  const getRefusal = useCounterRefusal();
  const action = useRefusalAction(counter);
  return (
    <RefusalSheet
      {...getRefusal(counter.refusal)}
      isOpen={counter.refusal !== null}
      onClose={counter.closeRefusal}
      icon={isConnectionError(counter.refusal) ? 'wifi-off' : undefined}
      action={action}
    />
  );
}
