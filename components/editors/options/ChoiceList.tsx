import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { AppText, Button } from '@/components/shared';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import { createChoiceValues } from '@/lib/editors/optionGroups';
import type { OptionGroupValues } from '@/types/optionValues';

import type { EditorForm } from '../useEditorForm';
import ChoiceCard from './ChoiceCard';

const { min: MIN_CHOICE_COUNT, max: MAX_CHOICE_COUNT } = REQUEST_LIMITS.OptionGroupRequest.choices;

export default function ChoiceList({ form }: { form: EditorForm<OptionGroupValues> }) {
  const { t } = useTranslation();
  const { crypto } = useDeviceServices();
  const choices = useStore(form.store, ({ values }) => values.choices);
  const isCount = useStore(form.store, ({ values }) => values.control === 'stepper');

  function removeChoice(index: number) {
    const [firstRemainingChoice] = choices.filter((choice) => choice !== choices[index]);
    if (firstRemainingChoice && form.getFieldValue('defaultChoiceId') === choices[index]?.id)
      form.setFieldValue('defaultChoiceId', firstRemainingChoice.id);
    void form.removeFieldValue('choices', index);
  }

  return (
    <>
      <AppText variant="bodySmall" color="textMuted">
        {t(isCount ? 'editors.options.quantitiesHint' : 'editors.options.choicesHint')}
      </AppText>
      {choices.map((choice, index) => (
        <ChoiceCard
          // The form addresses a choice's fields by index, and shifts their state on a removal.
          key={index}
          form={form}
          choice={choice}
          index={index}
          onRemove={choices.length > MIN_CHOICE_COUNT ? () => removeChoice(index) : undefined}
        />
      ))}
      {choices.length < MAX_CHOICE_COUNT && (
        <Button
          icon="plus"
          variant="soft"
          size="small"
          label={t('editors.options.addChoice')}
          onPress={() => form.pushFieldValue('choices', createChoiceValues(crypto.createUuid()))}
        />
      )}
    </>
  );
}
