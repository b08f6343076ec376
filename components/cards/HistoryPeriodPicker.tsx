import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionPickerSheet, TextButton } from '@/components/shared';
import { HISTORY_PERIODS, type HistoryPeriod } from '@/lib/cards/transactions';

interface HistoryPeriodPickerProps {
  value: HistoryPeriod;
  onChange: (period: HistoryPeriod) => void;
}

export default function HistoryPeriodPicker({ value, onChange }: HistoryPeriodPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = HISTORY_PERIODS.map((period) => ({
    value: period,
    label: t(`cards.history.periods.${period}`),
  }));
  return (
    <>
      <TextButton
        label={t(`cards.history.periods.${value}`)}
        color="textMuted"
        trailingIcon="chevron-down"
        className="-my-2"
        onPress={() => setIsOpen(true)}
      />
      <OptionPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('cards.history.periodTitle')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
