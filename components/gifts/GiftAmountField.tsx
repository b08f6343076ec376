import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AmountChips from '@/components/cards/AmountChips';
import { AmountEntry, FieldGroup, TextButton, useBoundField } from '@/components/shared';
import { MAX_TOPUP_AMOUNT, MIN_NEW_CARD_AMOUNT, PRESET_AMOUNTS } from '@/lib/cards/limits';

export default function GiftAmountField() {
  const { t } = useTranslation();
  const { value, error, onChange } = useBoundField<number>();
  const [isEntryRequested, setIsEntryRequested] = useState(false);
  const hasEntry = isEntryRequested || !PRESET_AMOUNTS.includes(value);
  const label = t('gifts.compose.amount');
  return (
    <FieldGroup
      label={label}
      labelAccessory={
        !hasEntry && (
          <TextButton
            label={t('gifts.compose.customAmount')}
            onPress={() => setIsEntryRequested(true)}
            className="-my-3"
          />
        )
      }
    >
      <View className="gap-3">
        <AmountChips label={label} value={value} onChange={onChange} />
        {hasEntry && (
          <AmountEntry
            label={t('gifts.compose.customAmount')}
            value={value}
            onChange={onChange}
            error={error}
            min={MIN_NEW_CARD_AMOUNT}
            max={MAX_TOPUP_AMOUNT}
          />
        )}
      </View>
    </FieldGroup>
  );
}
