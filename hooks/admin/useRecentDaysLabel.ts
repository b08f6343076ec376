import { useTranslation } from 'react-i18next';

export function useRecentDaysLabel(): (dayCount: number) => string {
  const { t } = useTranslation();
  return (dayCount) =>
    dayCount === 1 ? t('admin.period.today') : t('admin.period.recentDays', { dayCount });
}
