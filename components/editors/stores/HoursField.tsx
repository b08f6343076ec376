import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, useBoundField } from '@/components/shared';
import { describeHours } from '@/lib/catalog/describeHours';
import { type DailyHours, type Weekday, WEEKDAYS } from '@/lib/catalog/hours';
import { createWeeklyHours, type WeeklyHours } from '@/lib/editors/storeValues';

import DailyHoursSheet from './DailyHoursSheet';

export default function HoursField() {
  const { t } = useTranslation();
  const { value: weeklyHours, onChange } = useBoundField<WeeklyHours>();
  const [editedWeekday, setEditedWeekday] = useState<Weekday>('mon');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The sheet's key, so that it starts from the current hours each time it opens.
  const [openCount, setOpenCount] = useState(0);

  function openSheet(weekday: Weekday) {
    setEditedWeekday(weekday);
    setOpenCount(openCount + 1);
    setIsSheetOpen(true);
  }

  function applyHours(hours: DailyHours | null, isEveryDay: boolean) {
    onChange(isEveryDay ? createWeeklyHours(hours) : { ...weeklyHours, [editedWeekday]: hours });
    setIsSheetOpen(false);
  }

  return (
    <>
      <RowGroup>
        {WEEKDAYS.map((weekday) => (
          <ListRow
            key={weekday}
            title={t(`catalog.weekday.${weekday}`)}
            value={describeHours(weeklyHours[weekday], t)}
            onPress={() => openSheet(weekday)}
          />
        ))}
      </RowGroup>
      <DailyHoursSheet
        key={openCount}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        weekday={editedWeekday}
        hours={weeklyHours[editedWeekday]}
        onApply={applyHours}
      />
    </>
  );
}
