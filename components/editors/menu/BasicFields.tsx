import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { FilterPillBar, RowGroup } from '@/components/shared';
import { useMenu } from '@/hooks/catalog/useMenu';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import { groupByCategory } from '@/lib/catalog/menuSections';
import { isRewardKind, MENU_ITEM_KINDS, type MenuItemValues } from '@/lib/editors/menuItemValues';

import { EditorNumberField, EditorTextField } from '../editorFields';
import FieldRow from '../FieldRow';
import type { EditorForm } from '../useEditorForm';

const LIMITS = REQUEST_LIMITS.MenuItemRequest;

interface FieldsProps {
  form: EditorForm<MenuItemValues>;
}

/** An existing category fills in both names; typing other names starts a new one. */
function CategoryFields({ form }: FieldsProps) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  const categories = groupByCategory(useMenu().data ?? []);
  const categoryName = useStore(form.store, ({ values }) => values.category);

  function selectCategory(name: string) {
    form.setFieldValue('category', name);
    form.setFieldValue(
      'categoryEn',
      categories.find((category) => category.name === name)?.nameEn ?? '',
    );
  }

  return (
    <>
      <FieldRow>
        <EditorTextField
          form={form}
          name="category"
          label={t('admin.fields.category')}
          placeholder={t('editors.menu.categoryExample')}
          limits={LIMITS.category}
        />
        <EditorTextField
          form={form}
          name="categoryEn"
          label={t('admin.fields.categoryEn')}
          placeholder={t('editors.menu.categoryEnExample')}
          limits={LIMITS.categoryEn}
        />
      </FieldRow>
      {categories.length > 0 && (
        <FilterPillBar
          accessibilityLabel={t('editors.menu.existingCategories')}
          options={categories.map((category) => ({
            value: category.name,
            label: getLocalizedText(category, 'name'),
          }))}
          value={categoryName}
          onChange={selectCategory}
        />
      )}
    </>
  );
}

export default function BasicFields({ form }: FieldsProps) {
  const { t } = useTranslation();
  const kinds = MENU_ITEM_KINDS.map((kind) => ({
    value: kind,
    label: t(`admin.kinds.${kind}`),
  }));
  return (
    <>
      <EditorTextField
        form={form}
        name="name"
        label={t('admin.fields.name')}
        limits={LIMITS.name}
      />
      <EditorTextField
        form={form}
        name="nameEn"
        label={t('admin.fields.nameEn')}
        limits={LIMITS.nameEn}
      />
      <FieldRow>
        <EditorNumberField
          form={form}
          name="price"
          label={t('admin.fields.price')}
          suffix={t('editors.form.won')}
          limits={LIMITS.price}
        />
        <form.AppField
          name="kind"
          listeners={{
            onChange: ({ value }) => form.setFieldValue('earnsReward', isRewardKind(value)),
          }}
        >
          {(field) => <field.SelectField label={t('admin.fields.kind')} options={kinds} />}
        </form.AppField>
      </FieldRow>
      <CategoryFields form={form} />
      <RowGroup>
        <form.AppField name="earnsReward">
          {(field) => (
            <field.SwitchField
              icon="award"
              tone="reward"
              title={t('editors.menu.earnsReward')}
              subtitle={t('editors.menu.earnsRewardHint')}
            />
          )}
        </form.AppField>
      </RowGroup>
    </>
  );
}
