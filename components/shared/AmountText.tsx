import { useTranslation } from 'react-i18next';

import { useCountUp } from '@/hooks/shared/useCountUp';
import { formatNumber, getAmountSign } from '@/lib/format';

import NumeralText, { type NumeralTextProps } from './NumeralText';

interface AmountTextProps extends Omit<NumeralTextProps, 'value' | 'unit'> {
  amount: number;
  /** Prints a plus sign before a positive amount. */
  isSigned?: boolean;
  /** Counts to the new amount when it changes. */
  isAnimated?: boolean;
  /** Counts from this amount on the first render. */
  countFrom?: number;
}

type StaticAmountProps = Omit<AmountTextProps, 'isAnimated' | 'countFrom'>;

function StaticAmount({ amount, isSigned = false, ...numeralProps }: StaticAmountProps) {
  const { t } = useTranslation();
  const prefix = getAmountSign(amount, isSigned) + t('common.wonPrefix');
  return (
    <NumeralText
      {...numeralProps}
      value={prefix + formatNumber(Math.abs(amount))}
      unit={t('common.wonSuffix')}
    />
  );
}

function CountingAmount({ amount, countFrom, ...textProps }: Omit<AmountTextProps, 'isAnimated'>) {
  return <StaticAmount {...textProps} amount={useCountUp(amount, countFrom)} />;
}

/** A won amount in the numeral typeface: "32,400원" or "₩32,400". */
export default function AmountText({
  isAnimated = false,
  countFrom,
  ...textProps
}: AmountTextProps) {
  if (!isAnimated && countFrom === undefined) return <StaticAmount {...textProps} />;
  return <CountingAmount {...textProps} countFrom={countFrom} />;
}
