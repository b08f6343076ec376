import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceChip, FieldGroup, useBoundField } from '@/components/shared';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import { type Allergen, ALLERGENS, type MenuItemValues } from '@/lib/editors/menuItemValues';

import { EditorNumberField } from '../editorFields';
import FieldRow from '../FieldRow';
import type { EditorForm } from '../useEditorForm';

const LIMITS = REQUEST_LIMITS.MenuItemRequest;

function AllergenField() {
  const { t } = useTranslation();
  const { value: allergens, onChange } = useBoundField<Allergen[]>();

  function toggleAllergen(allergen: Allergen) {
    const others = allergens.filter((candidate) => candidate !== allergen);
    onChange(allergens.includes(allergen) ? others : [...allergens, allergen]);
  }

  return (
    <FieldGroup label={t('admin.fields.allergens')}>
      <View className="flex-row flex-wrap gap-2">
        {ALLERGENS.map((allergen) => (
          <ChoiceChip
            key={allergen}
            role="checkbox"
            label={t(`catalog.allergen.${allergen}`)}
            isSelected={allergens.includes(allergen)}
            onPress={() => toggleAllergen(allergen)}
          />
        ))}
      </View>
    </FieldGroup>
  );
}

export default function NutritionFields({ form }: { form: EditorForm<MenuItemValues> }) {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        <EditorNumberField
          form={form}
          name="calories"
          label={t('editors.menu.calories')}
          suffix="kcal"
          limits={LIMITS.calories}
          isOptional
        />
        <EditorNumberField
          form={form}
          name="caffeineMg"
          label={t('editors.menu.caffeine')}
          suffix="mg"
          limits={LIMITS.caffeineMg}
          isOptional
        />
      </FieldRow>
      <form.AppField name="allergens">{() => <AllergenField />}</form.AppField>
    </>
  );
}
