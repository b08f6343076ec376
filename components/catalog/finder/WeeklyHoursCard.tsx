import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, SurfaceCard, Tag } from '@/components/shared';
import { describeHours } from '@/lib/catalog/describeHours';
import { getWeekday, WEEKDAYS } from '@/lib/catalog/hours';
import type { Store } from '@/lib/catalog/types';

export default function WeeklyHoursCard({ store, now }: { store: Store; now: number }) {
  const { t } = useTranslation();
  const today = getWeekday(now);
  return (
    <SurfaceCard className="gap-2.5">
      {WEEKDAYS.map((weekday) => {
        const isToday = weekday === today;
        const textProps = isToday
          ? ({ variant: 'bodyStrong' } as const)
          : ({ color: 'textMuted' } as const);
        return (
          <View key={weekday} accessible className="flex-row items-center gap-2">
            <AppText {...textProps}>{t(`catalog.weekday.${weekday}`)}</AppText>
            {isToday && <Tag label={t('catalog.hours.today')} tone="primary" />}
            <AppText {...textProps} className="flex-1 text-right">
              {describeHours(store.hours[weekday], t)}
            </AppText>
          </View>
        );
      })}
    </SurfaceCard>
  );
}
