import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListRow, RowGroup, useBoundField } from '@/components/shared';
import { describeHours } from '@/lib/catalog/describeHours';
import { type DailyHours, type Weekday, WEEKDAYS } from '@/lib/catalog/hours';
import { createWeeklyHours, type WeeklyHours } from '@/lib/editors/storeValues';

import DailyHoursForm from './DailyHoursForm';

export default function HoursField() {
  const { t } = useTranslation();
  const { value: weeklyHours, onChange } = useBoundField<WeeklyHours>();
  const [editedWeekday, setEditedWeekday] = useState<Weekday | null>(null);

  function applyHours(weekday: Weekday, hours: DailyHours | null, isEveryDay: boolean) {
    onChange(isEveryDay ? createWeeklyHours(hours) : { ...weeklyHours, [weekday]: hours });
    setEditedWeekday(null);
  }

  return (
    <>
      <RowGroup>
        {WEEKDAYS.map((weekday) => (
          <ListRow
            key={weekday}
            title={t(`catalog.weekday.${weekday}`)}
            value={describeHours(weeklyHours[weekday], t)}
            onPress={() => setEditedWeekday(weekday)}
          />
        ))}
      </RowGroup>
      <BottomSheet
        isOpen={editedWeekday !== null}
        onClose={() => setEditedWeekday(null)}
        title={t('editors.hours.title', {
          weekday: t(`catalog.weekday.${editedWeekday ?? 'mon'}`),
        })}
      >
        {editedWeekday && (
          <DailyHoursForm
            key={editedWeekday}
            hours={weeklyHours[editedWeekday]}
            onApply={(hours, isEveryDay) => applyHours(editedWeekday, hours, isEveryDay)}
          />
        )}
      </BottomSheet>
    </>
  );
}
