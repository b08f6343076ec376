import { useTranslation } from 'react-i18next';

import { AmountText, IconTile, ListRow, ScaleIn } from '@/components/shared';

/** The amount that an accepted gift added to the member's cards. */
export default function GiftCreditRow({ amount }: { amount: number }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        <ScaleIn>
          <IconTile icon="check" tone="primarySolid" isRound />
        </ScaleIn>
      }
      title={t('gifts.claim.credited')}
      trailing={
        <AmountText amount={amount} countFrom={0} isSigned variant="numeralSm" color="primary" />
      }
    />
  );
}
