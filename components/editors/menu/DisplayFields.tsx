import { useTranslation } from 'react-i18next';

import type { MenuItemValues } from '@/lib/editors/menuItemValues';

import { EditorNumberField, EditorTextField } from '../editorFields';
import type { EditorForm } from '../useEditorForm';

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
        label={t('admin.audit.fields.description')}
        characterLimit={200}
        multiline
        isOptional
      />
      <EditorTextField
        form={form}
        name="descriptionEn"
        label={t('admin.audit.fields.descriptionEn')}
        characterLimit={300}
        multiline
        isOptional
      />
      <form.AppField name="badge">
        {(field) => (
          <field.ChoiceField
            label={t('admin.audit.fields.badge')}
            hint={t('editors.menu.badgeHint')}
            options={badges}
          />
        )}
      </form.AppField>
      <EditorNumberField
        form={form}
        name="sortOrder"
        label={t('admin.audit.fields.sortOrder')}
        hint={t('editors.menu.sortOrderHint')}
        max={1_000_000}
        isOptional
      />
    </>
  );
}
