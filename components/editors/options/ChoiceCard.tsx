import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconButton, MenuImage, RadioRow, SurfaceCard } from '@/components/shared';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import type { OptionChoiceValues, OptionGroupValues } from '@/types/optionValues';

import { EditorNumberField, EditorTextField } from '../editorFields';
import FieldRow from '../FieldRow';
import MenuPhotoSheet from '../menu/MenuPhotoSheet';
import type { EditorForm } from '../useEditorForm';

const LIMITS = REQUEST_LIMITS.OptionChoiceRequest;

interface ChoiceCardProps {
  form: EditorForm<OptionGroupValues>;
  choice: OptionChoiceValues;
  index: number;
  /** Undefined while the group has its minimum number of choices. */
  onRemove?: () => void;
}

function ChoicePhotoButton({ form, choice, index, title }: ChoiceCardProps & { title: string }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('editors.options.fieldOf', {
    choice: title,
    field: t('admin.fields.imageName'),
  });
  return (
    <>
      {choice.thumbnailUrl && <MenuImage imageUrl={choice.thumbnailUrl} size={36} />}
      <IconButton
        icon="camera"
        variant="neutral"
        size={36}
        label={label}
        onPress={() => setIsSheetOpen(true)}
      />
      <MenuPhotoSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        image={choice}
        onChange={(image) =>
          form.setFieldValue(`choices[${index}]`, (current) => ({ ...current, ...image }))
        }
      />
    </>
  );
}

export default function ChoiceCard(props: ChoiceCardProps) {
  const { form, choice, index, onRemove } = props;
  const { t } = useTranslation();
  const isCount = useStore(form.store, ({ values }) => values.control === 'stepper');
  const isDefault = useStore(form.store, ({ values }) => values.defaultChoiceId === choice.id);
  const title = isCount
    ? t('editors.options.quantity', { quantity: index })
    : t('editors.options.choice', { number: index + 1 });

  function createLabels(label: string) {
    return { label, 'aria-label': t('editors.options.fieldOf', { choice: title, field: label }) };
  }

  return (
    <SurfaceCard isPadded={false} className="gap-3 px-4 pt-4">
      <View className="flex-row items-center gap-2">
        <AppText variant="heading3" role="heading" className="flex-1">
          {title}
        </AppText>
        <ChoicePhotoButton {...props} title={title} />
        {onRemove && (
          <IconButton
            icon="trash-2"
            variant="neutral"
            size={36}
            label={t('common.removeItem', { label: title })}
            onPress={onRemove}
          />
        )}
      </View>
      <FieldRow>
        <EditorTextField
          form={form}
          name={`choices[${index}].name`}
          limits={LIMITS.name}
          {...createLabels(t('admin.fields.name'))}
        />
        <EditorTextField
          form={form}
          name={`choices[${index}].nameEn`}
          limits={LIMITS.nameEn}
          {...createLabels(t('admin.fields.nameEn'))}
        />
      </FieldRow>
      <EditorNumberField
        form={form}
        name={`choices[${index}].price`}
        placeholder="0"
        suffix={t('editors.form.won')}
        limits={LIMITS.price}
        isOptional
        {...createLabels(t('editors.options.surcharge'))}
      />
      <RadioRow
        title={t('editors.options.default')}
        accessibilityLabel={t('editors.options.fieldOf', {
          choice: title,
          field: t('editors.options.default'),
        })}
        isSelected={isDefault}
        onSelect={() => form.setFieldValue('defaultChoiceId', choice.id)}
      />
    </SurfaceCard>
  );
}
