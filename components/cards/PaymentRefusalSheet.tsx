import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeyValueRow, RefusalSheet, TextSpan } from '@/components/shared';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { useFormatters } from '@/hooks/shared/useFormatters';
import {
  getNumberDetail,
  hasErrorCode,
  isConnectionError,
  isRefusedAfterCharge,
} from '@/lib/api/errors';
import { getLargestAllowedAmount, MAX_TOTAL_BALANCE } from '@/lib/cards/limits';

import AllowanceBar from './AllowanceBar';

interface PaymentRefusalSheetProps {
  /** The sheet is closed while it is null. */
  error: Error | null;
  onClose: () => void;
  minAmount: number;
  /** Applies the largest amount that the limits allow. */
  onChangeAmount: (amount: number) => void;
}

function AllowanceFigures({ remainingAllowance }: { remainingAllowance: number }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  return (
    <>
      <View className="pb-2 pt-1">
        <AllowanceBar remainingAllowance={remainingAllowance} />
      </View>
      <KeyValueRow label={t('cards.limit.account')} value={formatWon(MAX_TOTAL_BALANCE)} />
      <KeyValueRow
        label={t('cards.limit.used')}
        value={formatWon(MAX_TOTAL_BALANCE - remainingAllowance)}
      />
      <KeyValueRow
        label={t('cards.limit.remaining')}
        value={formatWon(remainingAllowance)}
        valueColor="primary"
      />
    </>
  );
}

function useRefusalProps({ error, onClose, minAmount, onChangeAmount }: PaymentRefusalSheetProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const remainingAllowance = getNumberDetail(error, 'remainingAllowance');

  if (isConnectionError(error)) {
    const title = t('cards.refusal.connectionTitle');
    return { title, message: getErrorMessage(error), icon: 'wifi-off' as const };
  }
  if (remainingAllowance === undefined) {
    const isUndecided = hasErrorCode(error, 'PREVIOUS_REQUEST_SUCCEEDED', 'REQUEST_IN_PROGRESS');
    const title = isUndecided ? t('cards.refusal.previousTitle') : t('cards.refusal.title');
    const chargeNote = isRefusedAfterCharge(error) ? `\n${t('cards.refusal.chargeCancelled')}` : '';
    return { title, message: getErrorMessage(error) + chargeNote };
  }

  const allowedAmount = getLargestAllowedAmount(remainingAllowance);
  const isFixable = allowedAmount >= minAmount;
  const reason = hasErrorCode(error, 'TOPUP_LIMIT_EXCEEDED') ? 'perTopup' : 'perAccount';

  function applyAllowedAmount() {
    onChangeAmount(allowedAmount);
    onClose();
  }

  return {
    title: t('cards.refusal.limitTitle'),
    message: (
      <Trans
        i18nKey={`cards.refusal.${isFixable ? reason : 'noAllowance'}`}
        values={{ allowedAmount, remainingAllowance }}
        components={{ emphasis: <TextSpan color="text" isBold /> }}
      />
    ),
    action: isFixable
      ? {
          label: t('cards.refusal.changeAmount', { amount: formatWon(allowedAmount) }),
          onPress: applyAllowedAmount,
        }
      : undefined,
    children: <AllowanceFigures remainingAllowance={remainingAllowance} />,
  };
}

/** Why a top-up or purchase did not go through. A limit comes with its figures and a fix. */
export default function PaymentRefusalSheet(props: PaymentRefusalSheetProps) {
  const refusalProps = useRefusalProps(props);
  return <RefusalSheet {...refusalProps} isOpen={props.error !== null} onClose={props.onClose} />;
}
