import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, InlineNotice, useAppForm } from '@/components/shared';
import { describeHours } from '@/lib/catalog/describeHours';
import type { DailyHours, Weekday } from '@/lib/catalog/hours';
import { createDailyHoursValues, HOURS_MODES, parseDailyHours } from '@/lib/editors/storeValues';

import { EditorTimeField } from '../editorFields';
import FieldRow from '../FieldRow';

interface DailyHoursSheetProps {
  isOpen: boolean;
  onClose: () => void;
  weekday: Weekday;
  hours: DailyHours | null;
  onApply: (hours: DailyHours | null, isEveryDay: boolean) => void;
}

export default function DailyHoursSheet({
  weekday,
  hours,
  onApply,
  ...sheetProps
}: DailyHoursSheetProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: { ...createDailyHoursValues(hours), isEveryDay: false },
    onSubmit: ({ value }) => onApply(parseDailyHours(value) ?? null, value.isEveryDay),
  });
  const values = useStore(form.store, (state) => state.values);
  const typedHours = parseDailyHours(values);
  const modes = HOURS_MODES.map((mode) => ({
    value: mode,
    label: t(`editors.hours.modes.${mode}`),
  }));
  return (
    <form.AppForm>
      <BottomSheet
        {...sheetProps}
        title={t('editors.hours.title', { weekday: t(`catalog.weekday.${weekday}`) })}
        footer={<form.SubmitButton label={t('editors.form.apply')} />}
      >
        <form.AppField name="mode">
          {(field) => <field.ChoiceField label={t('editors.hours.mode')} options={modes} />}
        </form.AppField>
        {values.mode === 'timed' && (
          <>
            <FieldRow>
              <EditorTimeField form={form} name="open" label={t('editors.hours.open')} />
              <EditorTimeField form={form} name="close" label={t('editors.hours.close')} />
            </FieldRow>
            <InlineNotice
              icon="clock"
              title={typedHours ? describeHours(typedHours, t) : t('editors.hours.incomplete')}
              message={t('editors.hours.hint')}
            />
          </>
        )}
        <form.AppField name="isEveryDay">
          {(field) => <field.CheckboxField label={t('editors.hours.copyToAll')} />}
        </form.AppField>
      </BottomSheet>
    </form.AppForm>
  );
}
