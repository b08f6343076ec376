import { useTranslation } from 'react-i18next';

import { BottomSheet, useAppForm } from '@/components/shared';
import { usePeriodValidators } from '@/hooks/admin/usePeriodValidators';
import { getPresetPeriod, type Period } from '@/lib/admin/periods';

import PeriodField from '../PeriodField';

interface AuditPeriodSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onApply: (period: Period) => void;
}

export default function AuditPeriodSheet({ onApply, ...sheetProps }: AuditPeriodSheetProps) {
  const { t } = useTranslation();
  const validators = usePeriodValidators();
  const form = useAppForm({
    defaultValues: { period: getPresetPeriod('lastWeek') },
    onSubmit({ value }) {
      onApply(value.period);
      sheetProps.onClose();
    },
  });
  return (
    <form.AppForm>
      <BottomSheet
        {...sheetProps}
        title={t('admin.audit.choosePeriod')}
        footer={<form.SubmitButton label={t('admin.audit.applyPeriod')} />}
      >
        <form.AppField name="period" validators={validators}>
          {() => <PeriodField />}
        </form.AppField>
      </BottomSheet>
    </form.AppForm>
  );
}
