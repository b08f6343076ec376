import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountEntry, FieldGroup, TextButton, useBoundField } from '@/components/shared';
import { MAX_TOPUP_AMOUNT, MIN_NEW_CARD_AMOUNT, PRESET_AMOUNTS } from '@/lib/cards/limits';

import AmountChips from './AmountChips';

/** The form field of a new card's or gift's amount: presets, and an entry for any other amount. */
export default function NewCardAmountField({ label }: { label: string }) {
  const { t } = useTranslation();
  const { value, error, onChange } = useBoundField<number>();
  const [isEntryRequested, setIsEntryRequested] = useState(false);
  const hasEntry = isEntryRequested || !PRESET_AMOUNTS.includes(value);

  function enterAmount(amount: number) {
    // Otherwise the entry would close when the typed digits happen to equal a preset.
    setIsEntryRequested(true);
    onChange(amount);
  }

  return (
    <FieldGroup
      label={label}
      labelAccessory={
        !hasEntry && (
          <TextButton
            label={t('cards.amount.custom')}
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
            label={label}
            value={value}
            onChange={enterAmount}
            error={error}
            min={MIN_NEW_CARD_AMOUNT}
            max={MAX_TOPUP_AMOUNT}
          />
        )}
      </View>
    </FieldGroup>
  );
}
