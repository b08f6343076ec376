import { useTranslation } from 'react-i18next';

import { findPeriodError, MAX_PERIOD_DAY_COUNT, type Period } from '@/lib/admin/periods';

export function usePeriodValidators() {
  const { t } = useTranslation();
  return {
    onSubmit({ value }: { value: Period }) {
      const error = findPeriodError(value);
      return error && t(`admin.period.errors.${error}`, { dayCount: MAX_PERIOD_DAY_COUNT });
    },
  };
}
