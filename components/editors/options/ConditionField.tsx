import { useTranslation } from 'react-i18next';

import { SelectField, useBoundField } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { listConditionCandidates } from '@/lib/editors/optionGroups';
import type { OptionGroupValues } from '@/types/optionValues';

type Condition = OptionGroupValues['condition'];

interface ConditionFieldProps {
  groups: OptionGroupValues[];
  groupId: string;
}

function getConditionKey(condition: Condition): string {
  return condition ? `${condition.groupId}/${condition.choiceId}` : 'always';
}

export default function ConditionField({ groups, groupId }: ConditionFieldProps) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  const { value, error, onChange } = useBoundField<Condition>();
  const options = [
    { condition: null, label: t('editors.options.always') },
    ...listConditionCandidates(groups, groupId).map(({ group, choice }) => ({
      condition: { groupId: group.id, choiceId: choice.id },
      label: t('editors.options.onlyWith', { choice: getLocalizedText(choice, 'name') }),
      description: getLocalizedText(group, 'name'),
    })),
  ].map((option) => ({ ...option, value: getConditionKey(option.condition) }));
  return (
    <SelectField
      label={t('editors.options.condition')}
      hint={t('editors.options.conditionHint')}
      error={error}
      options={options}
      value={getConditionKey(value)}
      onChange={(key) =>
        onChange(options.find((option) => option.value === key)?.condition ?? null)
      }
    />
  );
}
