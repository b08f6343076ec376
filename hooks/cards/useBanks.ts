import { useTranslation } from 'react-i18next';

const BANKS = [
  'kookmin',
  'shinhan',
  'woori',
  'hana',
  'nonghyup',
  'ibk',
  'kakao',
  'toss',
  'kbank',
  'sc',
  'citi',
  'im',
  'busan',
  'kyongnam',
  'kwangju',
  'jeonbuk',
  'jeju',
  'suhyup',
  'kdb',
  'post',
  'saemaul',
  'creditUnion',
] as const;

/** An option's `value` is the bank's Korean name, which an operator reads to make the payout. */
export function useBankOptions() {
  const { t } = useTranslation();
  return BANKS.map((bank) => ({
    value: t(`cards.banks.${bank}`, { lng: 'ko' }),
    label: t(`cards.banks.${bank}`),
  }));
}

/** Returns the function that translates a bank's Korean name to the member's language. */
export function useBankLabel(): (bankName: string) => string {
  const options = useBankOptions();
  return (bankName) => options.find(({ value }) => value === bankName)?.label ?? bankName;
}
