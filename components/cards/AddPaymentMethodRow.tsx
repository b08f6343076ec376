import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/shared';
import type { PaymentMethodChoice } from '@/hooks/cards/usePaymentMethods';
import { useColorTokens } from '@/hooks/shared/useColorTokens';

export default function AddPaymentMethodRow({ choice }: { choice: PaymentMethodChoice }) {
  const { t } = useTranslation();
  const colors = useColorTokens();
  return (
    <ListRow
      icon="plus"
      title={t('cards.paymentMethods.add')}
      subtitle={t('cards.paymentMethods.addHint')}
      isDisabled={choice.isAdding}
      trailing={
        choice.isAdding && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        )
      }
      onPress={choice.add}
    />
  );
}
