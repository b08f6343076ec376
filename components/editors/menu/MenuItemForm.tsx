import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/shared';
import { useMenuItemMutations } from '@/hooks/editors/useMenuItemRecords';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { AdminMenuItem } from '@/lib/api/editors';
import { createMenuItemRequest, createMenuItemValues } from '@/lib/editors/menuItemValues';
import type { OptionGroupValues } from '@/types/optionValues';

import OptionGroupsField from '../options/OptionGroupsField';
import RecordForm from '../RecordForm';
import { useEditorForm } from '../useEditorForm';
import AppearanceFields from './AppearanceFields';
import BasicFields from './BasicFields';
import DisplayFields from './DisplayFields';
import NutritionFields from './NutritionFields';

interface MenuItemFormProps {
  item: AdminMenuItem | null;
  /** The latest result of the option group form. */
  editedGroups?: OptionGroupValues[];
}

export default function MenuItemForm({ item, editedGroups }: MenuItemFormProps) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  const { saveMenuItem, archiveMenuItem, restoreMenuItem } = useMenuItemMutations();
  const form = useEditorForm({
    defaultValues: createMenuItemValues(item),
    saveValues: (values) => saveMenuItem({ id: item?.id, body: createMenuItemRequest(values) }),
  });

  const { setFieldValue } = form;
  useEffect(() => {
    if (editedGroups) setFieldValue('options', editedGroups);
  }, [editedGroups, setFieldValue]);

  return (
    <RecordForm
      form={form}
      resource="menu"
      record={item && { ...item, name: getLocalizedText(item, 'name') }}
      removeRecord={archiveMenuItem}
      restoreRecord={restoreMenuItem}
    >
      <AppearanceFields form={form} />
      <BasicFields form={form} />
      <SectionHeader title={t('admin.fields.options')} />
      <OptionGroupsField form={form} />
      <SectionHeader title={t('editors.menu.display')} />
      <DisplayFields form={form} />
      <SectionHeader title={t('editors.menu.nutrition')} />
      <NutritionFields form={form} />
    </RecordForm>
  );
}
