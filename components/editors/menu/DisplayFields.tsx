import { useTranslation } from 'react-i18next';

import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import type { MenuItemValues } from '@/lib/editors/menuItemValues';

import { EditorNumberField, EditorTextField } from '../editorFields';
import type { EditorForm } from '../useEditorForm';

const LIMITS = REQUEST_LIMITS.MenuItemRequest;

export default function DisplayFields({ form }: { form: EditorForm<MenuItemValues> }) {
  const { t } = useTranslation();
  const badges = [
    { value: 'none', label: t('editors.form.none') },
    { value: 'best', label: t('common.badge.best') },
    { value: 'new', label: t('common.badge.new') },
  ];
  return (
    <>
      <EditorTextField
        form={form}
        name="description"
        label={t('admin.fields.description')}
        limits={LIMITS.description}
        multiline
      />
      <EditorTextField
        form={form}
        name="descriptionEn"
        label={t('admin.fields.descriptionEn')}
        limits={LIMITS.descriptionEn}
        multiline
      />
      <form.AppField name="badge">
        {(field) => (
          <field.ChoiceField
            label={t('admin.fields.badge')}
            hint={t('editors.menu.badgeHint')}
            options={badges}
          />
        )}
      </form.AppField>
      <EditorNumberField
        form={form}
        name="sortOrder"
        label={t('admin.fields.sortOrder')}
        hint={t('editors.menu.sortOrderHint')}
        limits={LIMITS.sortOrder}
        isOptional
      />
    </>
  );
}
