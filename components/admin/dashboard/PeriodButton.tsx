import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, OptionPickerSheet } from '@/components/shared';

const DAY_COUNTS = [1, 7, 30];

interface PeriodButtonProps {
  dayCount: number;
  onChange: (dayCount: number) => void;
}

export default function PeriodButton({ dayCount, onChange }: PeriodButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function getLabel(count: number): string {
    return t(count === 1 ? 'admin.period.today' : 'admin.period.recentDays', { dayCount: count });
  }

  return (
    <>
      <Button
        label={getLabel(dayCount)}
        variant="outline"
        size="pill"
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('admin.period.label')}
        options={DAY_COUNTS.map((count) => ({ value: count, label: getLabel(count) }))}
        value={dayCount}
        onChange={onChange}
      />
    </>
  );
}
