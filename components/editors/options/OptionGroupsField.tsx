import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FieldGroup, RowGroup, TextButton, useBoundField } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
import type { MenuItemValues } from '@/lib/editors/menuItemValues';
import { hasInvalidCondition } from '@/lib/editors/optionGroups';
import type { OptionGroupValues } from '@/types/optionValues';

import type { EditorForm } from '../useEditorForm';
import CopyOptionsButton from './CopyOptionsButton';
import OptionGroupRow from './OptionGroupRow';
import OptionPreviewButton from './OptionPreviewButton';

const MAX_GROUP_COUNT = REQUEST_LIMITS.MenuItemRequest.options.max;

function OptionGroupList({ onMoveUp }: { onMoveUp: (index: number) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { value: groups, error, onChange } = useBoundField<OptionGroupValues[]>();
  const editGroup = (groupId?: string) =>
    navigation.navigate('AdminOptionGroupForm', { groups, groupId });
  const isFull = groups.length >= MAX_GROUP_COUNT;
  return (
    <FieldGroup
      error={error}
      hint={isFull ? t('editors.options.groupLimit', { max: MAX_GROUP_COUNT }) : undefined}
    >
      <RowGroup>
        {groups.map((group, index) => (
          <OptionGroupRow
            key={group.id}
            group={group}
            groups={groups}
            onPress={() => editGroup(group.id)}
            onMoveUp={index > 0 ? () => onMoveUp(index) : undefined}
          />
        ))}
        {!isFull && (
          <TextButton
            icon="plus"
            label={t('editors.options.create')}
            className="my-1"
            onPress={() => editGroup()}
          />
        )}
        {groups.length === 0 ? (
          <CopyOptionsButton onCopy={onChange} />
        ) : (
          <OptionPreviewButton groups={groups} />
        )}
      </RowGroup>
    </FieldGroup>
  );
}

export default function OptionGroupsField({ form }: { form: EditorForm<MenuItemValues> }) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();

  function validateConditions({ value: groups }: { value: OptionGroupValues[] }) {
    const group = groups.find((candidate) => hasInvalidCondition(groups, candidate));
    return (
      group && t('editors.options.invalidConditionOf', { name: getLocalizedText(group, 'name') })
    );
  }

  return (
    <form.AppField name="options" validators={{ onChange: validateConditions }}>
      {(field) => <OptionGroupList onMoveUp={(index) => field.swapValues(index, index - 1)} />}
    </form.AppField>
  );
}
